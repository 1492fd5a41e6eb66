import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme/layoutStyles';
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useVoiceOverAnnouncement } from '../ui/useVoiceOverAnnouncement';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 132;

interface Toast {
  message: string;
  onUndo?: () => void;
}

const ToastContext = createContext<(toast: Toast | undefined) => void>(() => undefined);

/** Returns a function that shows a toast, or hides it when given undefined. */
export const useShowToast = () => use(ToastContext);

const useStyles = createThemedStyles((palette) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    minHeight: 56,
    padding: 6,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.text,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, pointerEvents: 'none' },
}));

export const ToastHost = ({ children }: { children: ReactNode }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  useVoiceOverAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const undoAction = () => {
    toast?.onUndo?.();
    setToast(undefined);
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          collapsable={false}
          role="status"
          aria-live="polite"
          style={[layout.row, styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <View style={styles.message}>
            <Text variant="small" tone="page">
              {toast.message}
            </Text>
          </View>
          {toast.onUndo && <Button isCompact label={t('common.undo')} onPress={undoAction} />}
        </View>
      )}
    </ToastContext>
  );
};
