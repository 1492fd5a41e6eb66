import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption, Text } from '@/components/ui/Text';
import { useVoiceOverAnnouncement } from '@/components/ui/useVoiceOverAnnouncement';
import { formatNumber, joinParts } from '@/i18n/format';
import { getDisplaySize } from '@/theme/metrics';

import { useTestRunStyles } from './TestRunScreen.styles';
import { getPhaseLabel, type TestRunViewProps } from './testRunView';

interface ReadoutProps {
  label: string;
  value: string;
  suffix?: string;
  /** The size of the row's largest digits. */
  fontSize: number;
  valueScale?: number;
  color?: string;
  isLast?: boolean;
  isLive?: boolean;
  testID: string;
}

/** Trims the line box to the digits, so that different sizes stand on one baseline. */
const getDigitStyle = (fontSize: number) => ({
  ...getDisplaySize(fontSize),
  marginTop: -0.22 * fontSize,
  marginBottom: -0.2 * fontSize,
});

export const Readout = (props: ReadoutProps) => {
  const { label, value, suffix, fontSize, valueScale = 1, color, isLast, isLive, testID } = props;
  const styles = useTestRunStyles();
  return (
    <View
      accessible
      aria-live={isLive ? 'polite' : undefined}
      style={isLast && [styles.lastReadout, { minWidth: fontSize * valueScale * 1.25 }]}
    >
      <Caption allowFontScaling={false}>{label}</Caption>
      <View
        testID={testID}
        style={[styles.readoutValue, { height: fontSize * 0.9, paddingBottom: fontSize * 0.08 }]}
      >
        <Text
          variant="title"
          allowFontScaling={false}
          style={[getDigitStyle(fontSize * valueScale), color !== undefined && { color }]}
        >
          {value}
        </Text>
        {suffix !== undefined && (
          <Text
            variant="title"
            tone="muted"
            allowFontScaling={false}
            style={getDigitStyle(fontSize * 0.32)}
          >
            {suffix}
          </Text>
        )}
      </View>
    </View>
  );
};

interface ReadoutsProps extends TestRunViewProps {
  fontSize: number;
  /** A further readout at the end of the row. */
  children?: ReactNode;
}

/** Level, shuttle and target speed. */
export const Readouts = ({
  run: { beeps },
  phase,
  repetition,
  fontSize,
  children,
}: ReadoutsProps) => {
  const { t } = useTranslation();
  const styles = useTestRunStyles();
  const levelLabel = t(`field.${beeps.levelName}`);
  useVoiceOverAnnouncement(joinParts(getPhaseLabel(phase), `${levelLabel} ${repetition.level}`));
  return (
    <View style={styles.readouts}>
      <Readout
        label={levelLabel}
        value={String(repetition.level)}
        fontSize={fontSize}
        isLive
        testID="level"
      />
      {beeps.repetitionName && (
        <Readout
          label={t(`testRun.repetition.${beeps.repetitionName}`)}
          value={String(repetition.ordinal)}
          suffix={`/${repetition.countInLevel}`}
          fontSize={fontSize}
          valueScale={0.72}
          testID="shuttle"
        />
      )}
      <Readout
        label={t('unit.kmh')}
        value={formatNumber(repetition.speedKmh, 1)}
        fontSize={fontSize}
        valueScale={beeps.repetitionName ? 0.56 : 1}
        isLast={!children}
        testID="speed"
      />
      {children}
    </View>
  );
};
