import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Polyline } from 'react-native-svg';

import type { Size } from '@/components/layout/MeasuredView';
import { useShowDialog } from '@/components/modals/DialogHost';
import { SvgLabel } from '@/components/ui/SvgLabel';
import { Touchable } from '@/components/ui/Touchable';
import type { SpeedPoint } from '@/core/fieldTests/progress';
import { layOutSpeedChart } from '@/core/history/speedChart';
import { formatDate, formatNumber, joinParts } from '@/i18n/format';
import { getTestName } from '@/i18n/testText';
import { formatSpeed } from '@/i18n/workoutText';
import { useAppNavigation } from '@/navigation/routes';
import { TOUCH_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/useTheme';

import { useHistoryStyles } from './HistoryScreen.styles';
import { getSeriesColor, SeriesMarker } from './SeriesMarker';

const MAX_LABELLED_POINTS = 16;
const MAX_DAYS_WITH_DAY_LABELS = 180;
const TIME_LABEL_ANCHORS = ['start', 'middle', 'end'] as const;

const describePoint = ({ protocol, masKmh, date }: SpeedPoint) =>
  joinParts(getTestName(protocol), formatSpeed(masKmh), formatDate(date));

export const SpeedChart = ({ points, width, height }: Size & { points: SpeedPoint[] }) => {
  const { t } = useTranslation();
  const styles = useHistoryStyles();
  const palette = usePalette();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const area = { left: 40, right: width - 16, top: 16, bottom: height - 28 };
  const { series, clusters, speedTicks, timeTicks, spanDays } = layOutSpeedChart(
    points,
    area,
    TOUCH_SIZE,
  );
  const isDense = points.length > MAX_LABELLED_POINTS;
  const axisLabelProps = { fill: palette.muted, fontSize: 14 };

  const textAlternative = series
    .flatMap(([, seriesPoints]) =>
      seriesPoints.filter((_, index) => index === 0 || index === seriesPoints.length - 1),
    )
    .map(describePoint)
    .join('; ');

  const openPoint = ({ resultId }: SpeedPoint) => navigation.navigate('TestResult', { resultId });
  const choosePoint = (cluster: SpeedPoint[]) =>
    showDialog({
      title: t('count.results', { count: cluster.length }),
      items: cluster.map((point) => ({
        label: describePoint(point),
        onSelect: () => openPoint(point),
      })),
    });

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('history.chart.description', { points: textAlternative })}
      >
        <Svg width={width} height={height}>
          {speedTicks.map(({ speedKmh, y }) => (
            <G key={speedKmh}>
              <Line x1={22} x2={width} y1={y} y2={y} stroke={palette.border} />
              <SvgLabel x={0} y={y + 5} textAnchor="start" {...axisLabelProps}>
                {speedKmh}
              </SvgLabel>
            </G>
          ))}
          {timeTicks.map(({ timeMs, x }, index) => (
            <G key={timeMs}>
              <Line x1={x} x2={x} y1={area.bottom} y2={area.bottom + 5} stroke={palette.muted} />
              <SvgLabel
                x={x + (index - 1) * 16}
                y={height - 5}
                textAnchor={TIME_LABEL_ANCHORS[index]}
                {...axisLabelProps}
              >
                {formatDate(
                  timeMs,
                  spanDays > MAX_DAYS_WITH_DAY_LABELS ? 'shortMonth' : 'dayMonth',
                )}
              </SvgLabel>
            </G>
          ))}
          {series.map(([protocol, seriesPoints], seriesIndex) => (
            <G key={protocol}>
              <Polyline
                points={seriesPoints.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                stroke={getSeriesColor(palette, seriesIndex)}
                strokeWidth={isDense ? 1.5 : 3}
                strokeLinejoin="round"
              />
              {seriesPoints.map(({ resultId, x, y }) => (
                <SeriesMarker
                  key={resultId}
                  seriesIndex={seriesIndex}
                  x={x}
                  y={y}
                  scale={isDense ? 0.35 : 1}
                />
              ))}
            </G>
          ))}
          {!isDense &&
            clusters.map(([{ resultId, masKmh, x, y }]) => (
              <SvgLabel key={resultId} x={x} y={y - 11} fontSize={15}>
                {formatNumber(masKmh, 1)}
              </SvgLabel>
            ))}
        </Svg>
      </View>
      {clusters.map(([newest, ...others]) => (
        <Touchable
          key={newest.resultId}
          aria-label={joinParts(
            describePoint(newest),
            others.length > 0 && t('count.results', { count: others.length + 1 }),
          )}
          testID="chart-point"
          style={[styles.pointTarget, { left: newest.x, top: newest.y }]}
          onPress={() =>
            others.length === 0 ? openPoint(newest) : choosePoint([newest, ...others])
          }
        />
      ))}
    </>
  );
};
