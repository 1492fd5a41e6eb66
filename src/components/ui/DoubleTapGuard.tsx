import { StyleSheet, View, type NativeTouchEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;
const GUARD_SIZE = 72;

type Point = Pick<NativeTouchEvent, 'pageX' | 'pageY'>;

let lastPress: (Point & { timeMs: number }) | undefined;
let releaseTimer: ReturnType<typeof setTimeout> | undefined;
const useGuardedPoint = create<{ point?: Point }>(() => ({}));

export const recordPress = ({ pageX, pageY }: Point): void => {
  // A press from a keyboard or a screen reader has no position.
  lastPress = pageX ? { pageX, pageY, timeMs: performance.now() } : undefined;
};

/** Call when a press has put another control under the finger, which a double tap would hit. */
export const blockSecondTap = (): void => {
  if (!lastPress || performance.now() - lastPress.timeMs > 2 * DOUBLE_TAP_MS) return;
  useGuardedPoint.setState({ point: lastPress });
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(() => useGuardedPoint.setState({ point: undefined }), DOUBLE_TAP_MS);
};

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: GUARD_SIZE, height: GUARD_SIZE, margin: -GUARD_SIZE / 2 },
});

/** Absorbs touches around the blocked point. It must be the last child of a window-sized view. */
export const DoubleTapGuard = () => {
  const { point } = useGuardedPoint();
  return (
    point && (
      <View collapsable={false} style={[styles.guard, { left: point.pageX, top: point.pageY }]} />
    )
  );
};
