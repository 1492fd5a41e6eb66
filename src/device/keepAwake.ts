import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { ignoreRejection } from './ignoreRejection';

const LOCK_TAG = 'run';

/** Keeps the screen on until the returned function is called. */
export const keepScreenAwake = (): (() => void) => {
  let activation = activateKeepAwakeAsync(LOCK_TAG);
  ignoreRejection(activation);
  // A browser drops the lock whenever its tab is hidden.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    activation = activateKeepAwakeAsync(LOCK_TAG);
    ignoreRejection(activation);
  });
  return () => {
    subscription.remove();
    ignoreRejection(activation.then(() => deactivateKeepAwake(LOCK_TAG)));
  };
};
