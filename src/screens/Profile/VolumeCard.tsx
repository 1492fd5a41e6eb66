import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { getKeyboardProps } from '@/components/ui/keyboardProps';
import { Text } from '@/components/ui/Text';
import { clampValue } from '@/core/math';
import { profileStore, updateProfile } from '@/state/profile';
import { playSoundSample } from '@/state/run/soundSample';
import { layout } from '@/theme/layoutStyles';
import { TOUCH_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/useTheme';

import { useReportFailure } from '../shared/useReportFailure';

const STEP_PERCENT = 5;

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 4 },
  slider: { height: TOUCH_SIZE },
});

export const VolumeCard = () => {
  const { t } = useTranslation();
  const palette = usePalette();
  const reportFailure = useReportFailure();
  const percent = profileStore.useSelector(({ volume }) => Math.round(volume * 100));

  const setPercent = (newPercent: number) =>
    updateProfile({ volume: clampValue(newPercent, 0, 100) / 100 });
  const commitPercent = (newPercent: number) => {
    setPercent(newPercent);
    reportFailure(playSoundSample(['work']), t('profile.sampleFailed'));
  };
  const raiseVolume = () => commitPercent(percent + STEP_PERCENT);
  const lowerVolume = () => commitPercent(percent - STEP_PERCENT);

  return (
    <Card style={styles.card}>
      <View style={layout.spreadRow}>
        <Text variant="strong">{t('profile.volume')}</Text>
        <Text variant="figure">
          {percent === 0 ? t('run.soundOff') : t('quantity.percent', { value: percent })}
        </Text>
      </View>
      <Slider
        aria-label={t('profile.volume')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        maximumValue={100}
        step={STEP_PERCENT}
        value={percent}
        tapToSeek
        minimumTrackTintColor={palette.accentText}
        maximumTrackTintColor={palette.border}
        thumbTintColor={palette.accentText}
        style={styles.slider}
        onValueChange={setPercent}
        onSlidingComplete={commitPercent}
        {...getKeyboardProps({
          ArrowRight: raiseVolume,
          ArrowUp: raiseVolume,
          ArrowLeft: lowerVolume,
          ArrowDown: lowerVolume,
          Home: () => commitPercent(0),
          End: () => commitPercent(100),
        })}
      />
    </Card>
  );
};
