import { View } from 'react-native';

import { layout } from '@/theme/layoutStyles';

import { useRevealedView } from '../layout/scrollReveal';
import { Icon } from './Icon';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

/** A field's error. It scrolls into view when it appears, and again at each rejected submit. */
export const ErrorText = ({ message }: { message: string | undefined }) => {
  const viewRef = useRevealedView(message !== undefined && 'error');
  useVoiceOverAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View ref={viewRef} collapsable={false} role="alert" aria-live="polite" style={layout.row}>
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text variant="small" tone="danger" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
};
