import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/theme/layoutStyles';
import { SPACE } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { LaneMark } from '../ui/LaneMark';
import { Text } from '../ui/Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** The actions that lead out of the empty state. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACE.sm, marginTop: SPACE.sm },
});

export const EmptyState = ({ title, message, children }: EmptyStateProps) => (
  <View style={styles.container}>
    <LaneMark width={104} />
    <Text variant="heading" style={layout.centredText}>
      {title}
    </Text>
    {message !== undefined && (
      <Text tone="muted" style={layout.centredText}>
        {message}
      </Text>
    )}
    <View style={styles.actions}>{children}</View>
  </View>
);

export const NoMatchState = ({ onClear }: { onClear: () => void }) => {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('common.noMatch')} message={t('common.noMatchHint')}>
      <Button variant="secondary" label={t('common.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
};
