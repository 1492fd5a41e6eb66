import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { MeasuredView } from '@/components/layout/MeasuredView';
import { Card } from '@/components/ui/Card';
import { Caption, Text } from '@/components/ui/Text';
import { formatNumber } from '@/i18n/format';
import { getFigureLabel, getTestName } from '@/i18n/testText';
import { useSpeedPoints } from '@/state/results';
import { layout } from '@/theme/layoutStyles';

import { useHistoryStyles } from './HistoryScreen.styles';
import { SeriesMarker } from './SeriesMarker';
import { SpeedChart } from './SpeedChart';

export const SpeedCard = memo(() => {
  const { t } = useTranslation();
  const styles = useHistoryStyles();
  const points = useSpeedPoints();
  const current = points.at(-1);
  if (!current) return null;

  return (
    <Card>
      <View accessible style={layout.spreadRow}>
        <View style={layout.fill}>
          <Caption>{getFigureLabel(current.protocol, 'mas')}</Caption>
          <Text variant="small" tone="muted">
            {getTestName(current.protocol)}
          </Text>
        </View>
        <View style={layout.baselineRow}>
          <Text variant="title">{formatNumber(current.masKmh, 1)}</Text>
          <Text variant="small" tone="muted">
            {t('unit.kmh')}
          </Text>
        </View>
      </View>
      <MeasuredView style={styles.chart}>
        {({ width, height }) => <SpeedChart points={points} width={width} height={height} />}
      </MeasuredView>
      <View aria-hidden style={[layout.wrappingRow, styles.legend]}>
        {[...new Set(points.map((point) => point.protocol))].map((protocol, seriesIndex) => (
          <View key={protocol} style={[layout.row, styles.legendItem]}>
            <Svg width={16} height={16}>
              <SeriesMarker seriesIndex={seriesIndex} x={8} y={8} />
            </Svg>
            <Text variant="tiny" tone="muted">
              {getTestName(protocol)}
            </Text>
          </View>
        ))}
      </View>
      {points.some((point) => point.protocol !== current.protocol) && (
        <Text variant="tiny" tone="muted">
          {t('history.chart.separateTests')}
        </Text>
      )}
    </Card>
  );
});
SpeedCard.displayName = 'SpeedCard';
