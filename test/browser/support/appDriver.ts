import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { decodeCollection, encodeUserData } from '../../support/storageEntries';

const TAB_NAMES = ['Timer', 'Library', 'Tests', 'History', 'Profile'];
const GET_READY_SEC = 5;

/** expo-audio's element is never in the DOM, so the constructor is wrapped to reach it. */
const TRACK_AUDIO_SCRIPT = `window.Audio = new Proxy(window.Audio, {
  construct(NativeAudio, args) {
    window.trackElement = new NativeAudio(...args);
    window.onTrackCreated?.(window.trackElement);
    return window.trackElement;
  },
});`;

/** Drives the web export as a user would. Locators match only what is on the visible screen. */
export class AppDriver {
  constructor(readonly page) {}

  /** `userData` is stored once, before the first load, so that a reload keeps later changes. */
  async openApp(userData = {}) {
    await this.page.addInitScript(TRACK_AUDIO_SCRIPT);
    if (Object.keys(userData).length > 0) await this.writeStorage(encodeUserData(userData));
    await this.page.goto('/');
    await expect(this.getById('new-workout')).toBeVisible();
  }

  /** Leaves the app first, so that it cannot write at the same time. */
  async writeStorage(entries) {
    await this.page.goto('/metadata.json');
    await this.page.evaluate((items) => void Object.assign(localStorage, items), entries);
  }

  readStorage() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  async readCollection(name) {
    return decodeCollection(await this.readStorage(), name);
  }

  getById(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  async tapId(...testIds) {
    for (const testId of testIds) await this.getById(testId).first().click();
  }

  tapButton(name) {
    return this.getControl('button', name).last().click();
  }

  chooseOption(name) {
    return this.getControl('radio', name).click();
  }

  /** Takes the English name, and works in every language. */
  openTab(name) {
    return this.page.getByRole('tab').nth(TAB_NAMES.indexOf(name)).click();
  }

  async pasteList(text) {
    await this.tapId('paste-list');
    // A paste is one input event. `fill` inserts line by line, which takes seconds for a long list.
    await this.getById('paste-text').evaluate((textarea, pastedText) => {
      textarea.focus();
      textarea.setRangeText(pastedText, 0, textarea.value.length);
      textarea.dispatchEvent(
        new InputEvent('input', { bubbles: true, inputType: 'insertFromPaste' }),
      );
    }, text);
  }

  /** Sets a duration on the wheel with the keyboard. */
  async setDuration(buttonName, minutes, seconds) {
    await this.tapButton(buttonName);
    for (const [name, value] of [
      ['Minutes', minutes],
      ['Seconds', seconds],
    ]) {
      const wheel = this.getControl('spinbutton', name);
      const keys = [
        'Home',
        ...Array(Math.floor(value / 10)).fill('PageUp'),
        ...Array(value % 10).fill('ArrowUp'),
      ];
      for (const key of keys) await wheel.press(key);
    }
    await this.tapId('confirm');
  }

  getTrackPosition() {
    return this.page.evaluate(() => window.trackElement.currentTime);
  }

  async waitUntilPlaying() {
    await expect(this.getById('countdown')).toBeVisible();
    await this.page.waitForFunction(
      () => window.trackElement?.currentTime > 0 && !window.trackElement.paused,
    );
  }

  /** Fast-forwards the sound to `elapsedSec` after the get-ready. */
  async fastForward(elapsedSec) {
    await this.waitUntilPlaying();
    await this.page.evaluate(
      (positionSec) =>
        new Promise((resolve) => {
          for (const type of ['seeked', 'emptied'])
            window.trackElement.addEventListener(type, () => resolve(undefined));
          window.trackElement.currentTime = positionSec;
        }),
      GET_READY_SEC + elapsedSec,
    );
  }

  /** Pauses the sound from outside the app, as a phone call does. */
  async simulateCall() {
    await this.waitUntilPlaying();
    await this.page.evaluate(() => window.trackElement.pause());
  }

  /** Breaks date formatting, which a History with entries needs in order to render. */
  async causeRenderError() {
    await this.page.evaluate('Intl.DateTimeFormat = undefined');
    await this.openTab('History');
  }

  blockMainThread(durationMs) {
    return this.page.evaluate((blockMs) => {
      const endMs = performance.now() + blockMs;
      while (performance.now() < endMs);
    }, durationMs);
  }

  async downloadFile(triggerDownload) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), triggerDownload()]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  async uploadFile(buttonName, content) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonName),
    ]);
    await chooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    });
  }
}
