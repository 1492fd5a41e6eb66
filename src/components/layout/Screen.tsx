import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme/layoutStyles';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { useContentWidth } from '@/theme/useWindowSize';

import { RoundButton } from '../ui/RoundButton';
import { Text } from '../ui/Text';

/** A title with less window width than this per character is set smaller. */
const MIN_WIDTH_PER_CHARACTER = 22;

interface ScreenProps {
  /** A string is shown as the heading. Anything else takes the heading's place. */
  title: ReactNode;
  subtitle?: string;
  isTabRoot?: boolean;
  headerActions?: ReactNode;
  /** Pinned above the tab bar, or above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  header: { minHeight: 68, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  backButton: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
  footer: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
}));

export const Screen = ({
  title,
  subtitle,
  isTabRoot,
  headerActions,
  footer,
  children,
}: ScreenProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const maxTitleLength = useContentWidth() / MIN_WIDTH_PER_CHARACTER;
  return (
    // Android is edge-to-edge, so its window does not resize for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[layout.row, styles.header]}>
        {!isTabRoot && (
          <RoundButton
            icon="chevron-back"
            label={t('common.back')}
            style={styles.backButton}
            onPress={() => navigation.goBack()}
          />
        )}
        {typeof title === 'string' ? (
          <View style={layout.fill}>
            <Text
              role="heading"
              variant={subtitle || title.length > maxTitleLength ? 'heading' : 'title'}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="small" tone="muted">
                {subtitle}
              </Text>
            )}
          </View>
        ) : (
          title
        )}
        {headerActions}
      </View>
      <View style={layout.fill}>{children}</View>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  );
};
