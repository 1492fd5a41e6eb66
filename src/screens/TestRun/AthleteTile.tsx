import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/components/layout/MeasuredView';
import { getKeyboardProps } from '@/components/ui/keyboardProps';
import { Text } from '@/components/ui/Text';
import { getScoreForCount } from '@/core/fieldTests/beeps/beepProtocol';
import { findStop } from '@/core/fieldTests/beeps/beepRun';
import { fitFontSize } from '@/core/text/fitFontSize';
import { vibrateForSelection } from '@/device/haptics';
import { formatLevel } from '@/i18n/testText';
import { isAthleteStopped, reinstateAthlete, stopAthlete, useTestRun } from '@/state/run/testRun';
import { getDisplaySize } from '@/theme/metrics';

import { useTestRunStyles } from './TestRunScreen.styles';

const HOLD_DURATION_MS = 500;
const TEXT_INSET = 6;

interface AthleteTileProps extends Size {
  participantIndex: number;
  name: string;
  label: string;
}

/** Kept out of the gesture chain, where Babel would make them worklets and copy their state. */
const createTouchHandlers = (participantIndex: number) => {
  let wasStoppedAtTouchDown = false;
  return {
    handleTouchDown: () => {
      wasStoppedAtTouchDown = isAthleteStopped(participantIndex);
      if (wasStoppedAtTouchDown) return;
      stopAthlete(participantIndex);
      vibrateForSelection();
    },
    handleHold: () => {
      if (!wasStoppedAtTouchDown) return;
      reinstateAthlete(participantIndex);
      vibrateForSelection();
    },
  };
};

/**
 * Pressable tracks one finger at a time and fires on release. A gesture per tile lets several
 * fingers count at once, each at touch-down.
 */
const createTileGesture = (participantIndex: number) => {
  const handlers = createTouchHandlers(participantIndex);
  return Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .onTouchesDown(handlers.handleTouchDown)
    .onStart(handlers.handleHold);
};

export const AthleteTile = ({ participantIndex, name, label, width, height }: AthleteTileProps) => {
  const { t } = useTranslation();
  const styles = useTestRunStyles();
  const gesture = useMemo(() => createTileGesture(participantIndex), [participantIndex]);
  const score = useTestRun(({ run }) => {
    const stop = run && findStop(run, participantIndex);
    return stop && formatLevel(run.beeps, getScoreForCount(run.beeps, stop.finishedCount));
  });
  const isStopped = score !== undefined;
  const recordStop = () => stopAthlete(participantIndex);

  const renderText = (text: string, heightShare: number, tone: 'text' | 'muted') => {
    const box = { width: width - TEXT_INSET, height: (height - TEXT_INSET) * heightShare };
    const fontSize = fitFontSize(text, { ...box, maxFontSize: Math.min(40, 12 + height / 6) });
    return (
      <Text
        variant="figure"
        tone={tone}
        allowFontScaling={false}
        style={[styles.tileText, getDisplaySize(fontSize)]}
      >
        {text}
      </Text>
    );
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={isStopped ? t('testRun.stoppedAt', { name, score }) : name}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={recordStop}
        testID="athlete-tile"
        style={[styles.tile, isStopped && styles.stoppedTile, { width, height }]}
        {...getKeyboardProps({ Enter: recordStop, ' ': recordStop })}
      >
        {isStopped ? renderText(label, 0.42, 'muted') : renderText(label, 1, 'text')}
        {isStopped && renderText(score, 0.58, 'text')}
      </View>
    </GestureDetector>
  );
};
