import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme/layoutStyles';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { RoundButton } from '../ui/RoundButton';
import { Text } from '../ui/Text';

const LONG_TITLE_LENGTH = 18;

interface ScreenProps {
  /** A string is shown as the heading. Anything else takes the heading's place. */
  title: ReactNode;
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

export const Screen = ({ title, isTabRoot, headerActions, footer, children }: ScreenProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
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
          <Text
            role="heading"
            variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
            style={layout.fill}
          >
            {title}
          </Text>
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
