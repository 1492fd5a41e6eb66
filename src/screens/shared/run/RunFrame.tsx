import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxTextScaleContext } from '@/components/ui/Text';
import { keepScreenAwake } from '@/device/keepAwake';
import { SPACE } from '@/theme/metrics';
import { useIsCompactHeight } from '@/theme/useWindowSize';

interface RunFrameProps {
  backgroundColor: string;
  isActive: boolean;
  /** Called instead of leaving, for the back gesture and Android's back key. */
  onBack: () => void;
  children: ReactNode;
}

const styles = StyleSheet.create({ frame: { flex: 1, paddingHorizontal: SPACE.md } });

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
