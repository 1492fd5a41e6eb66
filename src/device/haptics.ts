import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { SoundName } from '@/core/audio/sounds';

import { ignoreRejection } from './ignoreRejection';

export const vibrateForSound = (sound: SoundName): void =>
  ignoreRejection(
    sound === 'finish'
      ? notificationAsync(NotificationFeedbackType.Success)
      : impactAsync(sound === 'tick' ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Heavy),
  );

export const vibrateForSelection = (): void => ignoreRejection(selectionAsync());
