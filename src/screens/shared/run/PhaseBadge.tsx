import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/ui/Text';
import type { PhaseKind } from '@/core/timeline/timeline';
import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/useTheme';
import { useIsCompactHeight } from '@/theme/useWindowSize';

const LONG_LABEL_LENGTH = 9;

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 14, paddingTop: 4, paddingBottom: 6, borderRadius: RADIUS.pill },
});

export const PhaseBadge = ({ kind, label }: { kind: PhaseKind; label: string }) => {
  const palette = usePalette();
  const isSmall = useIsCompactHeight() || label.length > LONG_LABEL_LENGTH;
  return (
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.badge, { backgroundColor: palette.phases[kind].text }]}
    >
      <Caption variant={isSmall ? 'figure' : 'heading'} tone="page" testID="phase">
        {label}
      </Caption>
    </View>
  );
};
