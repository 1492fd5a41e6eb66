import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState, NoMatchState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchBox } from '@/components/ui/SearchBox';
import type { HistoryEntry } from '@/core/history/historyEntries';
import { formatDate } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';
import { layout } from '@/theme/layoutStyles';

import { EntryRow } from './EntryRow';
import { SpeedCard } from './SpeedCard';
import { useHistoryRows, type HistoryRow } from './useHistoryRows';

const renderRow = ({ item }: { item: HistoryRow }) =>
  item.kind === 'month' ? (
    <SectionTitle>{formatDate(item.timeMs, 'month')}</SectionTitle>
  ) : (
    <EntryRow entry={item} />
  );

export const HistoryScreen = () => {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const [kind, setKind] = useState<HistoryEntry['kind']>();
  const [query, setQuery] = useState('');
  const { rows, hasEntries } = useHistoryRows(kind, query);

  const clearFilters = () => {
    setKind(undefined);
    setQuery('');
  };

  const header = (
    <View style={layout.stack}>
      <SearchBox label={t('history.search')} value={query} onChangeText={setQuery} />
      {query === '' && <SpeedCard />}
      <ChipGroup<HistoryEntry['kind'] | undefined>
        label={t('history.filter')}
        options={[
          { value: undefined, label: t('common.all') },
          { value: 'session', label: t('history.sessions') },
          { value: 'test', label: t('tabs.tests') },
        ]}
        value={kind}
        onChange={setKind}
      />
    </View>
  );

  return (
    <Screen title={t('tabs.history')} isTabRoot>
      <FlatList
        // The rows are memoised, so a change of language remounts them.
        key={i18n.language}
        testID="history-list"
        data={rows}
        renderItem={renderRow}
        initialNumToRender={10}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.scrollContent}
        ListHeaderComponent={hasEntries ? header : undefined}
        ListEmptyComponent={
          hasEntries ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <EmptyState title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
              <Button
                label={t('history.startWorkout')}
                onPress={() => navigation.navigate('TimerTab')}
              />
              <Button
                variant="secondary"
                label={t('profile.takeTest')}
                onPress={() => navigation.navigate('TestsTab')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
};
