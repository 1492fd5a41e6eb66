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
  fontSize: number;
  color?: string;
  isLast?: boolean;
  isLive?: boolean;
  testID: string;
  children: ReactNode;
}

export const Readout = ({
  label,
  fontSize,
  color,
  isLast,
  isLive,
  testID,
  children,
}: ReadoutProps) => {
  const styles = useTestRunStyles();
  return (
    <View accessible aria-live={isLive ? 'polite' : undefined} style={isLast && styles.lastReadout}>
      <Caption allowFontScaling={false}>{label}</Caption>
      <Text
        variant="title"
        testID={testID}
        allowFontScaling={false}
        style={[
          getDisplaySize(fontSize),
          { marginTop: -0.2 * fontSize, marginBottom: -0.12 * fontSize },
          color !== undefined && { color },
        ]}
      >
        {children}
      </Text>
    </View>
  );
};

/** Level, shuttle and target speed. `children` is a further readout at the end of the row. */
export const Readouts = ({
  run: { beeps },
  phase,
  repetition,
  fontSize,
  children,
}: TestRunViewProps & { fontSize: number; children?: ReactNode }) => {
  const { t } = useTranslation();
  const styles = useTestRunStyles();
  const levelLabel = t(`field.${beeps.levelName}`);
  useVoiceOverAnnouncement(joinParts(getPhaseLabel(phase), `${levelLabel} ${repetition.level}`));
  return (
    <View style={styles.readouts}>
      <Readout label={levelLabel} fontSize={fontSize} isLive testID="level">
        {repetition.level}
      </Readout>
      {beeps.repetitionName && (
        <Readout
          label={t(`testRun.repetition.${beeps.repetitionName}`)}
          fontSize={fontSize}
          testID="shuttle"
        >
          {repetition.ordinal}
          <Text
            variant="title"
            tone="muted"
            allowFontScaling={false}
            style={[getDisplaySize(fontSize), { fontSize: fontSize * 0.4 }]}
          >
            {`/${repetition.countInLevel}`}
          </Text>
        </Readout>
      )}
      <Readout label={t('unit.kmh')} fontSize={fontSize} isLast={!children} testID="speed">
        <Text
          variant="title"
          allowFontScaling={false}
          style={[getDisplaySize(fontSize), beeps.repetitionName && { fontSize: fontSize * 0.56 }]}
        >
          {formatNumber(repetition.speedKmh, 1)}
        </Text>
      </Readout>
      {children}
    </View>
  );
};
