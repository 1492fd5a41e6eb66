import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { rateEntry } from '@/core/fieldTests/scoring';
import type { ProtocolId, TestEntry } from '@/core/fieldTests/testResult';
import { formatNumber } from '@/i18n/format';
import { describeBand, describePopulation } from '@/i18n/testText';
import { layout } from '@/theme/layoutStyles';

import { useResultStyles } from './TestResultScreen.styles';

const ReferenceMeans = ({ protocol }: { protocol: ProtocolId }) => {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="small" tone="muted">
        {t('results.referenceMeans')}
      </Text>
      <View style={layout.statRow}>
        {FIELD_TESTS[protocol].referenceMeans?.map(({ id, value }) => (
          <Stat
            key={id}
            label={t(`results.reference.${id}`)}
            value={formatNumber(value, 2)}
            unit={t('unit.s')}
          />
        ))}
      </View>
    </>
  );
};

/** The benchmark band on its scale, or the reason that there is none. */
export const BandScale = ({ protocol, entry }: { protocol: ProtocolId; entry: TestEntry }) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const rating = rateEntry(protocol, entry);
  if (!rating) return <ReferenceMeans protocol={protocol} />;

  const bandText = (
    <Text variant={rating.status === 'rated' ? 'subheading' : 'body'} testID="result-band">
      {describeBand(protocol, entry)}
    </Text>
  );
  if (rating.status !== 'rated') return bandText;

  return (
    <>
      <View accessible style={layout.spreadRow}>
        {bandText}
        <Text variant="small" tone="muted" style={layout.shrink}>
          {describePopulation(rating.population)}
        </Text>
      </View>
      <View aria-hidden style={styles.scale}>
        {rating.scale.map((band) => (
          <View key={band} style={styles.scaleBand}>
            <View style={[styles.scaleBar, band === rating.band && styles.currentBar]}>
              {band === rating.band && (
                <View style={[styles.marker, { left: `${rating.bandProgress * 100}%` }]} />
              )}
            </View>
            <Text
              variant="tiny"
              tone={band === rating.band ? 'text' : 'muted'}
              allowFontScaling={false}
              style={styles.scaleLabel}
            >
              {t(`band.${band}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
};
