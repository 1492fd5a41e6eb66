import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/core/duration';
import type { WorkoutRun } from '@/core/history/sessionLog';
import { GET_READY_SEC, getWholeSecUntil } from '@/core/timeline/timeline';
import { joinParts } from '@/i18n/format';
import { profileStore } from '@/state/profile';
import { usePlayback } from '@/state/run/playback';
import { layout } from '@/theme/layoutStyles';
import { usePalette } from '@/theme/useTheme';

import { useSpeechSetting } from '../shared/useSpeechSetting';

const TimeLeft = ({ endSec }: { endSec: number }) => {
  const { t } = useTranslation();
  const remainingSec = usePlayback(({ positionSec }) =>
    getWholeSecUntil(endSec, Math.max(positionSec, GET_READY_SEC)),
  );
  return (
    <View accessible style={layout.baselineRow}>
      <Text variant="small" tone="muted">
        {t('run.left')}
      </Text>
      <Text variant="heading">{formatClock(remainingSec)}</Text>
    </View>
  );
};

interface RunHeaderProps {
  run: WorkoutRun;
  hasSpeech: boolean;
  onStop: () => void;
}

export const RunHeader = ({ run, hasSpeech, onStop }: RunHeaderProps) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isSpeechEnabled, setSpeechEnabled, hasVoiceNotice } = useSpeechSetting();
  const isPaused = usePlayback(({ status }) => status !== 'playing' && status !== 'finished');
  const isSoundOff = profileStore.useSelector(({ volume }) => volume === 0);
  const statusText = joinParts(isPaused && t('run.paused'), isSoundOff && t('run.soundOff'));

  return (
    <>
      <View style={layout.row}>
        <RoundButton
          icon="stop"
          label={t('run.stop')}
          testID="stop"
          backgroundColor={palette.overlay}
          onPress={onStop}
        />
        <View collapsable={false} aria-live="polite" style={layout.fill}>
          <Text role="heading" variant="strong" numberOfLines={1}>
            {run.plan.name}
          </Text>
          {statusText !== '' && (
            <Text variant="label" tone="accentText" numberOfLines={1}>
              {statusText}
            </Text>
          )}
        </View>
        <TimeLeft endSec={run.timeline.endSec} />
        {hasSpeech && (
          <RoundButton
            role="switch"
            aria-checked={isSpeechEnabled}
            icon={isSpeechEnabled ? 'megaphone' : 'megaphone-outline'}
            label={t('profile.speech')}
            tone={isSpeechEnabled ? 'page' : 'text'}
            backgroundColor={isSpeechEnabled ? palette.text : palette.overlay}
            onPress={() => setSpeechEnabled(!isSpeechEnabled)}
          />
        )}
      </View>
      {hasVoiceNotice && <Notice isError message={t('profile.noVoice')} />}
    </>
  );
};
