import { useEffect, useState } from 'react';

import { hasSpeechVoice } from '@/device/speech';
import { profileStore, updateProfile } from '@/state/profile';

const NOTICE_DURATION_MS = 10_000;

/** The "Speak exercise names" switch. Switching it on checks, once, that a voice is installed. */
export const useSpeechSetting = () => {
  const isSpeechEnabled = profileStore.useSelector((profile) => profile.isSpeechEnabled);
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);

  useEffect(() => {
    if (!isVoiceMissing) return undefined;
    const timer = setTimeout(() => setIsVoiceMissing(false), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVoiceMissing]);

  const setSpeechEnabled = (isEnabled: boolean) => {
    updateProfile({ isSpeechEnabled: isEnabled });
    if (isEnabled) void hasSpeechVoice().then((hasVoice) => setIsVoiceMissing(!hasVoice));
  };

  return { isSpeechEnabled, setSpeechEnabled, hasVoiceNotice: isSpeechEnabled && isVoiceMissing };
};
