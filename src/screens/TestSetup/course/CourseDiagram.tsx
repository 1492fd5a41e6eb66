import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { SvgLabel } from '@/components/ui/SvgLabel';
import { createRange } from '@/core/arrays';
import type { Course } from '@/core/fieldTests/courses';
import { formatExactMetres } from '@/i18n/workoutText';
import { usePalette } from '@/theme/useTheme';

import { Cone, Dimension, RunArrow, Surface, VIEW_HEIGHT, VIEW_WIDTH } from './courseParts';

const MARGIN = 16;
const CENTRE_X = VIEW_WIDTH / 2;

type CourseOf<Shape> = Extract<Course, { shape: Shape }>;

const LinesCourse = ({ lines, zones, run }: CourseOf<'lines'>) => {
  const palette = usePalette();
  const lengthM = Math.max(...lines.map((line) => line.positionM));
  const getX = (positionM: number) => MARGIN + (positionM / lengthM) * (VIEW_WIDTH - 2 * MARGIN);
  return (
    <>
      <Surface
        x={MARGIN}
        y={28}
        width={VIEW_WIDTH - 2 * MARGIN}
        height={66}
        fill={palette.phases.work.tint}
      />
      {zones.map(({ fromM, toM }) => (
        <Surface
          key={fromM}
          x={getX(fromM)}
          y={28}
          width={getX(toM) - getX(fromM)}
          height={66}
          fill={palette.phases.rest.fill}
          opacity={0.4}
        />
      ))}
      {lines.map(({ positionM, name }, index) => {
        const x = getX(positionM);
        const previousM = lines[index - 1]?.positionM;
        return (
          <G key={positionM}>
            <Line x1={x} x2={x} y1={28} y2={94} stroke={palette.text} strokeWidth={2} />
            {name ? (
              <SvgLabel x={x} y={20} fontSize={20}>
                {name}
              </SvgLabel>
            ) : (
              <Cone x={x} y={16} />
            )}
            {previousM !== undefined && (
              <Dimension fromX={getX(previousM)} toX={x} distanceM={positionM - previousM} />
            )}
          </G>
        );
      })}
      <RunArrow x={getX(run.fromM) + 8} y={61} length={getX(run.toM) - getX(run.fromM) - 16} />
    </>
  );
};

/** Not to scale: the markers are spread out so that their spacing can be labelled. */
const MarkersCourse = ({ firstM, stepM }: CourseOf<'markers'>) => {
  const palette = usePalette();
  const getMarkerX = (index: number) => 166 + index * 46;
  return (
    <>
      <Surface
        x={MARGIN}
        y={48}
        width={VIEW_WIDTH - 2 * MARGIN}
        height={46}
        fill={palette.phases.work.tint}
      />
      <Line x1={MARGIN} x2={MARGIN} y1={48} y2={94} stroke={palette.text} strokeWidth={2} />
      {createRange(4).map((index) => (
        <G key={index}>
          <SvgLabel x={getMarkerX(index)} y={22}>
            {index + 1}
          </SvgLabel>
          <Cone x={getMarkerX(index)} y={38} />
        </G>
      ))}
      <RunArrow x={MARGIN + 8} y={71} length={getMarkerX(0) - MARGIN - 8} isOneWay />
      <Dimension fromX={MARGIN} toX={getMarkerX(0)} distanceM={firstM} />
      <Dimension fromX={getMarkerX(0)} toX={getMarkerX(1)} distanceM={stepM} />
    </>
  );
};

const TeeCourse = ({ stemM, armM }: CourseOf<'tee'>) => (
  <>
    {[-70, 0, 70].map((offsetX) => (
      <Cone key={offsetX} x={CENTRE_X + offsetX} y={22} />
    ))}
    {[-35, 35].map((offsetX) => (
      <SvgLabel key={offsetX} x={CENTRE_X + offsetX} y={24}>
        {formatExactMetres(armM)}
      </SvgLabel>
    ))}
    <RunArrow x={CENTRE_X - 70} y={40} length={140} />
    <RunArrow x={CENTRE_X} y={50} length={66} angle={90} />
    <SvgLabel x={CENTRE_X + 36} y={89}>
      {formatExactMetres(stemM)}
    </SvgLabel>
    <Cone x={CENTRE_X} y={128} />
  </>
);

const TrackCourse = ({ lapM }: CourseOf<'track'>) => {
  const palette = usePalette();
  return (
    <>
      <Surface
        x={46}
        y={16}
        width={228}
        height={104}
        rx={52}
        fill="none"
        stroke={palette.phases.work.tint}
        strokeWidth={24}
      />
      <Line x1={214} x2={214} y1={108} y2={132} stroke={palette.text} strokeWidth={2} />
      <Cone x={214} y={96} />
      <RunArrow x={110} y={120} length={92} isOneWay />
      <RunArrow x={206} y={16} length={92} angle={180} isOneWay />
      <SvgLabel x={CENTRE_X} y={77} fontSize={26}>
        {formatExactMetres(lapM)}
      </SvgLabel>
    </>
  );
};

const renderCourse = (course: Course) => {
  switch (course.shape) {
    case 'lines':
      return <LinesCourse {...course} />;
    case 'markers':
      return <MarkersCourse {...course} />;
    case 'tee':
      return <TeeCourse {...course} />;
    case 'track':
      return <TrackCourse {...course} />;
  }
};

const styles = StyleSheet.create({ diagram: { aspectRatio: VIEW_WIDTH / VIEW_HEIGHT } });

export const CourseDiagram = ({ course }: { course: Course }) => {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('setup.diagram')} style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        {renderCourse(course)}
      </Svg>
    </View>
  );
};
