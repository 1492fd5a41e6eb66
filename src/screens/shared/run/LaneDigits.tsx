import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getDisplaySize, SPACE } from '@/theme/metrics';

import { LANE_STROKE_WIDTH } from './ProgressLane';

// Metrics of the display font's tabular figures.
const DIGIT_WIDTH_EM = 0.5;
const SEPARATOR_WIDTH_EM = 0.27;
const DIGIT_HEIGHT_EM = 0.7;
const DIGIT_CENTRE_FROM_TOP_EM = 0.65;

const MAX_SHARE_OF_LANE_HEIGHT = 0.62;

const styles = StyleSheet.create({
  // The line box is taller than the lane, so it must not be measured against it.
  lineBox: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  digits: { textAlign: 'center' },
});

/** Digits centred in a lane of the given size, as large as fits. */
export const LaneDigits = ({
  text,
  width,
  height,
}: {
  text: string;
  width: number;
  height: number;
}) => {
  const digitCount = text.replace(/\D/g, '').length;
  const widthEm = digitCount * DIGIT_WIDTH_EM + (text.length - digitCount) * SEPARATOR_WIDTH_EM;
  const innerWidth = width - 2 * LANE_STROKE_WIDTH - SPACE.md;
  const fontSize = Math.floor(
    Math.min(innerWidth / widthEm, (height * MAX_SHARE_OF_LANE_HEIGHT) / DIGIT_HEIGHT_EM),
  );
  const size = getDisplaySize(fontSize);
  return (
    <View
      style={[
        styles.lineBox,
        { top: height / 2 - fontSize * DIGIT_CENTRE_FROM_TOP_EM, height: size.lineHeight },
      ]}
    >
      <Text
        role="timer"
        variant="title"
        testID="countdown"
        allowFontScaling={false}
        style={[styles.digits, size]}
      >
        {text}
      </Text>
    </View>
  );
};
