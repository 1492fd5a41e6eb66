import { View } from 'react-native';

import { layout } from '@/theme/layoutStyles';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface NoticeProps {
  message: string;
  icon?: IconName;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const useStyles = createThemedStyles((palette) => ({
  message: { flex: 1, minWidth: '55%' },
  notice: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.overlay,
  },
  error: { backgroundColor: palette.dangerTint },
}));

export const Notice = ({
  message,
  icon = 'information-circle-outline',
  isError,
  action,
}: NoticeProps) => {
  const styles = useStyles();
  useVoiceOverAnnouncement(isError ? message : undefined);
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[layout.row, styles.notice, isError && styles.error]}
    >
      <Icon name={isError ? 'alert-circle' : icon} tone={isError ? 'danger' : 'muted'} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="overlay" isCompact {...action} />}
    </View>
  );
};
