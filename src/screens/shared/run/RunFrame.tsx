import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxTextScaleContext } from '@/components/ui/Text';
import { keepScreenAwake } from '@/device/keepAwake';
import { MAX_CONTENT_WIDTH, SPACE } from '@/theme/metrics';

const COMPACT_HEIGHT = 680;

interface RunFrameProps {
  backgroundColor: string;
  isActive: boolean;
  /** Called instead of leaving, for the back gesture and Android's back key. */
  onBack: () => void;
  children: ReactNode;
}

const styles = StyleSheet.create({ frame: { flex: 1, paddingHorizontal: SPACE.md } });

export const useIsCompactHeight = (): boolean => useWindowDimensions().height < COMPACT_HEIGHT;

export const useContentWidth = (): number =>
  Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);

/** The full-screen frame of both Run screens. It keeps the screen awake while it is mounted. */
export const RunFrame = ({ backgroundColor, isActive, onBack, children }: RunFrameProps) => {
  const insets = useSafeAreaInsets();
  const gap = useIsCompactHeight() ? SPACE.xs : 10;
  usePreventRemove(isActive, onBack);
  useEffect(() => keepScreenAwake(), []);
  return (
    <MaxTextScaleContext value={1.2}>
      <View
        style={[
          styles.frame,
          {
            backgroundColor,
            gap,
            paddingTop: insets.top + gap,
            paddingBottom: insets.bottom + gap + SPACE.xs,
          },
        ]}
      >
        {children}
      </View>
    </MaxTextScaleContext>
  );
};
