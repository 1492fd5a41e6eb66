import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { MaxTextScaleContext } from '@/components/ui/Text';
import { formatClock } from '@/core/duration';
import type { PhaseKind } from '@/core/timeline/timeline';
import { layout } from '@/theme/layoutStyles';
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/useTheme';

import { WHEEL_PADDING, WHEEL_ROW_HEIGHT, WheelColumn, type WheelHandle } from './WheelColumn';

const WORK_PRESETS_SEC = [10, 20, 30, 45, 60, 120, 180, 300, 1200, 2400];
const REST_PRESETS_SEC = [0, 10, 15, 20, 30, 45, 60, 90, 120, 180];
const EASY_PRESETS_SEC = [0, 30, 60, 120, 180, 300, 600, 900, 1200, 2400];
const PRESETS_SEC: Partial<Record<PhaseKind, number[]>> = {
  work: WORK_PRESETS_SEC,
  rest: REST_PRESETS_SEC,
};

export interface DurationProps {
  kind: PhaseKind;
  valueSec: number;
  onChange: (valueSec: number) => void;
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    top: WHEEL_PADDING,
    left: GUTTER,
    right: GUTTER,
    height: WHEEL_ROW_HEIGHT,
    borderRadius: RADIUS.tile,
  },
  presets: { gap: 6, padding: GUTTER, paddingTop: SPACE.sm },
  preset: { flexBasis: '17%', flexGrow: 1, paddingHorizontal: 0 },
});

/** The content of the sheet that sets a duration. */
export const DurationPicker = ({
  kind,
  valueSec,
  onChange,
  onClose,
}: DurationProps & { onClose: () => void }) => {
  const { t } = useTranslation();
  const { text: color, tint } = usePalette().phases[kind];
  const [minutes, setMinutes] = useState(Math.floor(valueSec / 60));
  const [seconds, setSeconds] = useState(valueSec % 60);
  const minutesRef = useRef<WheelHandle>(null);
  const secondsRef = useRef<WheelHandle>(null);

  const selectPreset = (presetSec: number) => {
    minutesRef.current?.selectValue(Math.floor(presetSec / 60));
    secondsRef.current?.selectValue(presetSec % 60);
  };

  const confirmValue = () => {
    onChange(minutes * 60 + seconds);
    onClose();
  };

  return (
    <>
      <View style={styles.wheels}>
        <View style={[styles.selection, { backgroundColor: tint }]} />
        <WheelColumn
          ref={minutesRef}
          label={t('field.minutes')}
          unit={t('unit.min')}
          color={color}
          value={minutes}
          onChange={setMinutes}
        />
        <WheelColumn
          ref={secondsRef}
          label={t('field.seconds')}
          unit={t('unit.s')}
          color={color}
          value={seconds}
          onChange={setSeconds}
        />
      </View>
      <MaxTextScaleContext value={1.3}>
        <View style={[layout.wrappingRow, styles.presets]}>
          {(PRESETS_SEC[kind] ?? EASY_PRESETS_SEC).map((presetSec) => (
            <Chip
              key={presetSec}
              label={formatClock(presetSec)}
              style={styles.preset}
              onPress={() => selectPreset(presetSec)}
            />
          ))}
        </View>
      </MaxTextScaleContext>
      <View style={layout.gutter}>
        <Button label={t('common.done')} testID="confirm" onPress={confirmValue} />
      </View>
    </>
  );
};
