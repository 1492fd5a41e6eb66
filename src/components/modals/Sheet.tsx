import { use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme/layoutStyles';
import { GUTTER, MAX_CONTENT_WIDTH, RADIUS, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ReducedMotionContext } from '../layout/reducedMotion';
import { blockSecondTap, DoubleTapGuard } from '../ui/DoubleTapGuard';
import { RoundButton } from '../ui/RoundButton';
import { Text } from '../ui/Text';

const FADE_MS = 240;

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  header: {
    paddingLeft: GUTTER,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
}));

/** A modal bottom sheet, open for as long as it is mounted. */
export const Sheet = ({ title, onClose, footer, children }: SheetProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = use(ReducedMotionContext);
  const [scrimOpacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  // Opening, replacing the content and closing each put another control under the finger.
  useLayoutEffect(() => {
    blockSecondTap();
    return blockSecondTap;
  }, [title]);

  useEffect(() => {
    const fade = Animated.timing(scrimOpacity, {
      toValue: 1,
      duration: FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    fade.start();
    return () => fade.stop();
  }, [scrimOpacity]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: scrimOpacity }]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACE.lg }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACE.md }]}
        >
          <View style={[layout.row, styles.header]}>
            <Text role="heading" variant="heading" style={layout.fill}>
              {title}
            </Text>
            <RoundButton icon="close" label={t('common.close')} tone="muted" onPress={onClose} />
          </View>
          {children}
          <View style={[layout.gutter, layout.tightStack]}>{footer}</View>
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
};
