import { readFileSync } from 'node:fs';

import { serializeBackup } from '@/core/backup/backupFile';

import { createSampleData } from '../../../dev/sampleData';

const LONG_NAME = 'Single-arm overhead walk lunge';
const CLASS_LIST = `Class 8a\nAlumno;Sexo;Nacimiento;E-mail\nDe Brival, Léa;M;09/04/2014;a@example.org\n${LONG_NAME} Vornay;M;2013;`;

const visitEmptyScreens = async (app, visit) => {
  await app.openApp();
  await visit('timer-empty');
  await app.openTab('History');
  await visit('history-empty');
  await app.openTab('Profile');
  await visit('profile-empty');
  await app.tapId('roster');
  await visit('roster-empty');
  await app.openTab('Tests');
  await app.tapId('test-ift-30-15', 'start');
  await visit('setup-errors');
  await app.tapId('mode-team');
  await visit('setup-team-empty');
  await app.writeStorage({ 'chalklap:workouts': 'not a pointer' });
  await app.page.goto('/');
  await app.page.getByRole('alert').waitFor();
  await visit('storage-notice');
};

const visitEditor = async (app, visit, strings) => {
  await visit('timer');
  await app.tapButton(strings.common.optionsFor.replace('{{name}}', 'Garage circuit'));
  await visit('workout-menu');
  await app.tapButton(strings.common.edit);
  await app.getById('exercise-4').fill('swing');
  await visit('editor');
  await app.tapButton(
    strings.common.optionsFor.replace(
      '{{name}}',
      strings.workout.roundNumber.replace('{{number}}', '2'),
    ),
  );
  await visit('round-menu');
  await app.tapButton(strings.common.close);
  await app.tapButton(`${strings.phase.work} · ${strings.editor.allRounds}, 0:40`);
  await visit('wheel');
  await app.page.getByRole('spinbutton').last().press('Home');
  await app.tapId('confirm', 'save');
  await visit('editor-error');
  await app.pasteList(`Leg day:\n1. Squat\n2. 400 m run\n3. ${LONG_NAME} and more`);
  await visit('editor-paste');
  await app.tapButton(strings.common.close);
  await app.tapId('format-pyramid');
  await visit('editor-pyramid');
  await app.tapId('format-distance');
  await visit('editor-distance');
  await app.page.getByText(`${strings.field.distance} · ${strings.editor.allRounds}`).click();
  await visit('distance-sheet');
  await app.tapId('confirm');
  await app.chooseOption(strings.cues.intensity.high);
  await visit('editor-cues');
  await app.tapButton(strings.common.back);
  await visit('discard-dialog');
  await app.tapId('confirm');
};

const visitRun = async (app, visit, strings) => {
  await app.tapId('workout-card', 'pause');
  await visit('run-ready');
  await app.tapId('pause');
  for (const [name, elapsedSec] of [
    ['warmup', 100],
    ['work', 431.5],
    ['rest', 463],
  ]) {
    await app.fastForward(elapsedSec);
    await visit(`run-${name}`);
  }
  await app.tapId('stop');
  await visit('run-stop');
  await app.tapId('confirm');
  await app.chooseOption('7');
  await visit('feel');
  await app.tapId('save');
  await app.openTab('Timer');
  await app.getText('Track 400s').click();
  await app.fastForward(630);
  await visit('run-distance');
  await app.fastForward(1800);
  await app.page.evaluate(() => window.trackElement.dispatchEvent(new Event('error')));
  await visit('run-sound-failed');
  await app.tapId('skip');
  await app.tapButton(strings.feel.skip);
};

const visitLibrary = async (app, visit, strings) => {
  await app.openTab('Library');
  await visit('library');
  await app.tapId('library-card');
  await visit('library-session');
  await app.tapButton(strings.common.back);
  await app.getControl('switch', strings.library.favorites).click();
  await visit('library-favorites');
  await app.getById('library-search').fill('zzqqxx');
  await visit('library-no-match');
};

const visitSoloTests = async (app, visit, strings) => {
  await app.openTab('Tests');
  await visit('tests');
  for (const protocol of ['gacon', 'yoyo-ir1', 't-test', 'cooper']) {
    await app.tapId(`test-${protocol}`);
    await visit(`setup-${protocol}`);
    await app.tapButton(strings.common.back);
  }
  await app.tapId('test-repeated-sprints', 'enter-result', 'calculate');
  await visit('form-error');
  for (const number of [1, 2, 3, 4, 5, 6])
    await app.getById(`field-sprint-${number}`).fill(`7.${number}`);
  await app.tapId('calculate');
  await visit('result-sprints');
  await app.tapId('save');
  await app.openTab('Tests');
  await app.tapId('test-ift-30-15');
  await visit('setup-30-15');
  await app.tapId('start');
  await app.fastForward(841);
  await visit('test-run-recovery');
  await app.simulateCall();
  await visit('test-run-interrupted');
  await app.tapId('stop', 'confirm');
  await visit('result-interrupted');
  await app.tapId('save');
  await app.openTab('Tests');
  await app.tapId('test-leger', 'start');
  await app.fastForward(688);
  await visit('test-run-solo');
  await app.tapId('stop', 'confirm');
  await visit('result');
  await app.tapButton(strings.results.correct);
  await visit('result-correction');
  await app.tapId('confirm');
  await app.tapButton(strings.date.label);
  await visit('result-date');
  await app.tapId('confirm', 'save');
};

const visitTeamTest = async (app, visit, strings) => {
  await app.openTab('Tests');
  await app.tapId('test-leger', 'mode-team', 'select-all');
  await visit('setup-team');
  await app.tapId('enter-result');
  await visit('form-team');
  await app.tapButton(strings.common.back);
  await app.tapId('start');
  for (const [order, tileIndex] of [1, 4, 7, 12, 13, 18, 21, 26, 33, 37].entries()) {
    await app.fastForward(150 + order * 20);
    await app.getById('athlete-tile').nth(tileIndex).click();
  }
  await visit('test-run-team');
  await app.fastForward(1020);
  await visit('test-run-team-late');
  await app.simulateCall();
  await visit('test-run-team-interrupted');
  await app.tapId('stop');
  await visit('test-run-stop');
  await app.tapId('confirm');
  await visit('ranking');
  await app.tapId('ranking-row');
  await visit('ranking-athlete');
  await app.tapButton(strings.common.close);
  await app.tapId('save');
};

const visitHistory = async (app, visit) => {
  await visit('history');
  await app.getById('history-entry').filter({ hasText: 'Garage circuit' }).first().click();
  await visit('session');
  await app.getById('numbered-row').last().scrollIntoViewIfNeeded();
  await visit('session-rounds');
};

const visitProfile = async (app, visit, strings) => {
  await app.openTab('Profile');
  await visit('profile');
  await app.getText(strings.profile.language).click();
  await visit('language-menu');
  await app.tapButton(strings.common.close);
  const restoreButton = `${strings.backup.restore} ${strings.backup.restoreHint}`;
  await app.uploadFile(restoreButton, serializeBackup(createSampleData(), new Date()));
  await visit('restore-dialog');
  await app.tapButton(strings.common.cancel);
  await app.uploadFile(restoreButton, '{}');
  await visit('profile-settings');
  await app.tapButton(strings.profile.deleteAll);
  await visit('delete-all-dialog');
  await app.tapButton(strings.common.cancel);
  await app.getText(strings.about.summary).click();
  await visit('about');
  await app.tapButton(strings.common.back);
  await app.tapId('roster');
  await visit('roster');
  await app.tapId('athlete-row');
  await visit('athlete');
  await app.tapButton(strings.common.delete);
  await visit('athlete-delete');
  await app.tapId('confirm');
  await app.pasteList(CLASS_LIST);
  await visit('class-list');
};

/** Opens every screen, dialog and state in `language`, and calls `visit(name)` on each. */
export const tourScreens = async (app, language, onScreen) => {
  const strings = JSON.parse(readFileSync(`assets/locales/${language}.json`, 'utf8'));
  const visit = async (name) => {
    // Measured layouts and scrolling settle within a few frames.
    await app.page.waitForTimeout(150);
    await onScreen(name);
  };
  await visitEmptyScreens(app, visit);
  await app.openApp(createSampleData());
  for (const visitSection of [
    visitEditor,
    visitRun,
    visitLibrary,
    visitSoloTests,
    visitTeamTest,
    visitHistory,
    visitProfile,
  ]) {
    await visitSection(app, visit, strings);
  }
};
