import { useMemo } from 'react';

import { listSpeedPoints, type SpeedPoint } from '@/core/fieldTests/progress';
import type { TestResult } from '@/core/fieldTests/testResult';
import { shareFile } from '@/device/files/shareFile';
import { getRegionDecimalMark } from '@/device/locale';
import { createRankingCsv, createSoloSummary, formatIsoDay } from '@/i18n/resultExport';

import { commitToHistory, saveCheckpoint } from './checkpoints';
import { checkpointStore, resultStore } from './collections';

/** An unsaved result lives in a checkpoint, so that a kill before Save does not lose it. */
export const useTestResult = (resultId: string) => {
  const savedResult = resultStore.useItem(resultId);
  const checkpoint = checkpointStore.useItem(resultId);
  const unsavedResult = checkpoint?.kind === 'result' ? checkpoint.record : undefined;
  return { result: savedResult ?? unsavedResult, isSaved: savedResult !== undefined };
};

/** Stores a new or corrected result, without changing whether it is saved. */
export const updateResult = (result: TestResult): void => {
  if (resultStore.getItem(result.id)) resultStore.putItems([result]);
  else saveCheckpoint({ kind: 'result', record: result });
};

export const saveResult = (result: TestResult): void =>
  commitToHistory({ kind: 'result', record: result });

export const deleteResult = (resultId: string): void => {
  checkpointStore.removeItem(resultId);
  if (resultStore.getItem(resultId)) resultStore.removeItem(resultId);
};

export const useSpeedPoints = (): SpeedPoint[] => {
  const results = resultStore.useItems();
  return useMemo(() => listSpeedPoints(results), [results]);
};

export const useCurrentSpeed = (): SpeedPoint | undefined => useSpeedPoints().at(-1);

export const shareResult = (result: TestResult): Promise<void> => {
  const groupSlug = result.group.replace(/[^\p{L}\p{N}]+/gu, '');
  const baseName = ['chalklap', result.protocol, groupSlug, formatIsoDay(result.date)]
    .filter(Boolean)
    .join('-');
  return shareFile(
    result.mode === 'team'
      ? { baseName, extension: 'csv', text: createRankingCsv(result, getRegionDecimalMark()) }
      : { baseName, extension: 'txt', text: createSoloSummary(result) },
  );
};
