import { IFT_BEEP_LINES, LEGER_SHUTTLE_COUNTS, YOYO_LEVELS } from './protocolTables';

// Signal times written out from the protocols, independently of the app's timeline builders.

const GET_READY_SEC = 5;

const listCountdownAndStart = (startSec) => [startSec - 3, startSec - 2, startSec - 1, startSec];

const listLegerSecs = () => {
  const times = listCountdownAndStart(GET_READY_SEC);
  LEGER_SHUTTLE_COUNTS.forEach((shuttleCount, stageIndex) => {
    for (let shuttle = 0; shuttle < shuttleCount; shuttle += 1)
      times.push(times.at(-1) + 72 / (8.5 + 0.5 * stageIndex));
  });
  return times;
};

const listIftSecs = () =>
  IFT_BEEP_LINES.flatMap((lines, stageIndex) => {
    const startSec = GET_READY_SEC + 45 * stageIndex;
    const lineBeepSecs = [...lines].map((_, index) => {
      const turnCount = lines.slice(0, index).replaceAll('B', '').length;
      return startSec + ((index + 1) * 72) / (8 + 0.5 * stageIndex) + 0.7 * turnCount;
    });
    return [...listCountdownAndStart(startSec), ...lineBeepSecs, startSec + 30];
  });

const listGaconSecs = () =>
  Array.from({ length: 35 }, (_, stageIndex) => GET_READY_SEC + 60 * stageIndex).flatMap(
    (startSec) => [...listCountdownAndStart(startSec), startSec + 45],
  );

const listYoYoSecs = (levels) => {
  const times = [];
  for (const speedKmh of levels.flatMap(([speed, boutCount]) => Array(boutCount).fill(speed))) {
    const startSec = times.length === 0 ? GET_READY_SEC : times.at(-1) + 10;
    times.push(
      ...listCountdownAndStart(startSec),
      startSec + 72 / speedKmh,
      startSec + 144 / speedKmh,
    );
  }
  return times;
};

export const EXPECTED_SIGNAL_SECS = {
  leger: listLegerSecs(),
  'ift-30-15': listIftSecs(),
  gacon: listGaconSecs(),
  'yoyo-ir1': listYoYoSecs(YOYO_LEVELS['yoyo-ir1']),
  'yoyo-ir2': listYoYoSecs(YOYO_LEVELS['yoyo-ir2']),
};
