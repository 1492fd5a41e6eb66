import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTrainingPaces } from '@/core/paces';
import { formatNumber } from '@/i18n/format';
import { formatMetres } from '@/i18n/workoutText';
import { layout } from '@/theme/layoutStyles';

import { TableRow } from '../ui/TableRow';
import { Caption, Text } from '../ui/Text';

const styles = StyleSheet.create({
  header: { marginBottom: 6 },
  timeCell: { minWidth: '27%', textAlign: 'right' },
});

export const PacesTable = ({ masKmh }: { masKmh: number }) => {
  const { t } = useTranslation();
  return (
    <View testID="paces">
      <View style={[layout.row, styles.header]}>
        <Caption style={layout.fill}>{t('results.paces')}</Caption>
        <Text variant="caption" tone="muted">
          {t('unit.kmh')}
        </Text>
        <Text variant="caption" tone="muted" style={styles.timeCell}>
          {formatMetres(100)}
        </Text>
      </View>
      {getTrainingPaces(masKmh).map(({ percent, speedKmh, secPer100M }) => (
        <TableRow key={percent}>
          <Text style={layout.fill}>{t('quantity.percent', { value: percent })}</Text>
          <Text variant="figure">{formatNumber(speedKmh, 1)}</Text>
          <Text variant="figure" style={styles.timeCell}>
            {t('quantity.s', { value: formatNumber(secPer100M, 1) })}
          </Text>
        </TableRow>
      ))}
    </View>
  );
};
