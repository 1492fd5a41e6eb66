import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { usePlayback } from '@/state/run/playback';

/** Follows the playback position on every frame without rendering. `getValue` must be stable. */
export const usePositionValue = (getValue: (positionSec: number) => number) => {
  const sharedValue = useSharedValue(getValue(usePlayback.getState().positionSec));
  useEffect(() => {
    const updateValue = () => sharedValue.set(getValue(usePlayback.getState().positionSec));
    updateValue();
    return usePlayback.subscribe(updateValue);
  }, [getValue, sharedValue]);
  return sharedValue;
};
