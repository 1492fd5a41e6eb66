import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '@/core/profile';

import { ignoreRejection } from './ignoreRejection';

/** The voice query never settles if the browser has no voice, or Android no speech engine. */
const VOICE_QUERY_TIMEOUT_MS = 3000;

export const hasSpeechVoice = async (): Promise<boolean> => {
  const timeout = new Promise<[]>((resolve) =>
    setTimeout(() => resolve([]), VOICE_QUERY_TIMEOUT_MS),
  );
  const voices = await Promise.race([getAvailableVoicesAsync().catch(() => []), timeout]);
  return voices.length > 0;
};

/** Android reads `language` as a bare language code, so it never gets a region. */
export const speakText = (text: string, language: Language, volume: number): void => {
  const isBrazilian = language === 'pt' && Platform.OS !== 'android';
  speak(text, { language: isBrazilian ? 'pt-BR' : language, volume });
};

export const stopSpeech = (): void => ignoreRejection(stop());
