import { memo } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { MeasuredView } from '@/components/layout/MeasuredView';
import type { TestSetup } from '@/core/fieldTests/scoring';
import { layOutTiles } from '@/core/roster/layOutTiles';
import { layout } from '@/theme/layoutStyles';
import { TOUCH_SIZE } from '@/theme/metrics';
import { useIsCompactHeight } from '@/theme/useWindowSize';

import { AthleteTile } from './AthleteTile';
import { useTestRunStyles } from './TestRunScreen.styles';

interface AthleteGridProps {
  people: TestSetup['people'];
  labels: string[];
}

/** Renders once per test. Each tile subscribes to its own athlete's state. */
export const AthleteGrid = memo(({ people, labels }: AthleteGridProps) => {
  const styles = useTestRunStyles();
  const gap = useIsCompactHeight() ? 3 : 6;

  return (
    <GestureHandlerRootView>
      <MeasuredView style={layout.fill}>
        {({ width, height }) => {
          const tileSize = layOutTiles(people.length, {
            width,
            height,
            gap,
            minTileSize: TOUCH_SIZE,
          });
          return (
            <View style={[styles.grid, { gap }]}>
              {labels.map((label, index) => (
                <AthleteTile
                  key={index}
                  participantIndex={index}
                  label={label}
                  name={people[index]?.name ?? label}
                  {...tileSize}
                />
              ))}
            </View>
          );
        }}
      </MeasuredView>
    </GestureHandlerRootView>
  );
});
AthleteGrid.displayName = 'AthleteGrid';
