import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { profileStore, updateProfile } from '@/state/profile';

import { useSpeechSetting } from '../shared/useSpeechSetting';
import { VolumeCard } from './VolumeCard';

export const SoundSettings = () => {
  const { t } = useTranslation();
  const { isSpeechEnabled, setSpeechEnabled, hasVoiceNotice } = useSpeechSetting();
  const isMusicMixed = profileStore.useSelector((profile) => profile.isMusicMixed);
  return (
    <Section title={t('profile.sound')}>
      <VolumeCard />
      <SwitchRow
        title={t('profile.speech')}
        subtitle={t('profile.speechHint')}
        isOn={isSpeechEnabled}
        onChange={setSpeechEnabled}
      />
      {hasVoiceNotice && <Notice isError message={t('profile.noVoice')} />}
      {Platform.OS === 'android' && (
        <SwitchRow
          title={t('profile.music')}
          subtitle={t('profile.musicHint')}
          isOn={isMusicMixed}
          onChange={(isOn) => updateProfile({ isMusicMixed: isOn })}
        />
      )}
    </Section>
  );
};
