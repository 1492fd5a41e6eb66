import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/routes';
import { workoutStore } from '@/state/collections';
import { layout } from '@/theme/layoutStyles';

import { OwnWorkoutCard } from './OwnWorkoutCard';

export const TimerScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workouts = workoutStore.useItems();
  const newestFirst = useMemo(
    () =>
      [...workouts].sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)),
    [workouts],
  );

  const newButton = (
    <Button
      icon="add"
      label={t('timer.new')}
      testID="new-workout"
      onPress={() => navigation.navigate('Editor', {})}
    />
  );

  return (
    <Screen title={t('tabs.timer')} isTabRoot headerActions={workouts.length > 0 && newButton}>
      <FlatList
        data={newestFirst}
        initialNumToRender={6}
        renderItem={({ item }) => <OwnWorkoutCard workout={item} />}
        contentContainerStyle={layout.scrollContent}
        ListEmptyComponent={
          <EmptyState title={t('timer.emptyTitle')} message={t('timer.emptyMessage')}>
            {newButton}
            <Button
              variant="secondary"
              icon="library-outline"
              label={t('timer.browseLibrary')}
              onPress={() => navigation.navigate('LibraryTab')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};
