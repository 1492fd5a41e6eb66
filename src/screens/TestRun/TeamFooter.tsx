import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuItems } from '@/components/modals/MenuItems';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { blockSecondTap } from '@/components/ui/DoubleTapGuard';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { countRunning, findUndoableStop, type BeepRun } from '@/core/fieldTests/beeps/beepRun';
import { usePlayback } from '@/state/run/playback';
import { reinstateAthlete, requestTestStop, resumeTestRun } from '@/state/run/testRun';
import { layout } from '@/theme/layoutStyles';
import { usePalette } from '@/theme/useTheme';
import { useIsCompactHeight } from '@/theme/useWindowSize';

import { useTestRunStyles } from './TestRunScreen.styles';
import { usePause } from './testRunView';

export const TeamFooter = ({ run, labels }: { run: BeepRun; labels: string[] }) => {
  const { t } = useTranslation();
  const styles = useTestRunStyles();
  const palette = usePalette();
  const pause = usePause();
  const undoableStop = usePlayback(({ positionSec }) => findUndoableStop(run, positionSec));
  const [isListOpen, setIsListOpen] = useState(false);

  const isCompact = useIsCompactHeight();
  const stopProps = {
    icon: 'stop',
    label: t('run.stop'),
    testID: 'stop',
    onPress: requestTestStop,
  } as const;
  const actionProps = { numberOfLines: 1, style: styles.footerAction };

  const undoStop = (participantIndex: number) => {
    reinstateAthlete(participantIndex);
    // The same button now offers the stop before it.
    blockSecondTap();
  };

  return (
    <View style={layout.spreadRow}>
      {isCompact ? (
        <RoundButton size={48} backgroundColor={palette.overlay} {...stopProps} />
      ) : (
        <Button variant="overlay" {...stopProps} />
      )}
      {!(pause && isCompact) && (
        <Text
          variant="small"
          tone="muted"
          numberOfLines={2}
          testID="running-count"
          style={styles.runningCount}
        >
          {t('testRun.running', { count: countRunning(run) })}
        </Text>
      )}
      {undoableStop && !pause ? (
        <Button
          icon="arrow-undo"
          label={t('testRun.undo', { name: labels[undoableStop.participantIndex] })}
          onPress={() => undoStop(undoableStop.participantIndex)}
          {...actionProps}
        />
      ) : (
        // The visible alternative to holding a tile.
        <RoundButton
          icon="person-add-outline"
          label={t('testRun.putBack')}
          size={48}
          backgroundColor={palette.overlay}
          disabled={run.stops.length === 0}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {pause && <Button label={pause.actionLabel} onPress={resumeTestRun} {...actionProps} />}
      {isListOpen && (
        <Sheet title={t('testRun.putBack')} onClose={() => setIsListOpen(false)}>
          <MenuItems
            items={[...run.stops].reverse().map(({ participantIndex }) => ({
              icon: 'arrow-undo',
              label: run.setup.people[participantIndex]?.name ?? '',
              onSelect: () => reinstateAthlete(participantIndex),
            }))}
            onClose={() => setIsListOpen(false)}
          />
        </Sheet>
      )}
    </View>
  );
};
