import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState, NoMatchState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { ENERGY_SYSTEMS, SPORTS } from '@/core/library/librarySessions';
import { favoriteStore } from '@/state/collections';
import { layout } from '@/theme/layoutStyles';

import { LibraryCard } from './LibraryCard';
import { useLibraryStyles } from './LibraryScreen.styles';
import {
  NO_FILTERS,
  useLibraryItems,
  type LibraryFilters,
  type LibraryItem,
} from './useLibraryItems';

export const LibraryScreen = () => {
  const { t } = useTranslation();
  const styles = useLibraryStyles();
  const listRef = useRef<FlatList<LibraryItem>>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const items = useLibraryItems(filters);
  const hasFavorites = favoriteStore.useItems().length > 0;
  const { isFavoritesOnly } = filters;

  const clearFilters = () => setFilters(NO_FILTERS);
  const updateFilters = (changes: Partial<LibraryFilters>) => {
    setFilters({ ...filters, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <Screen
      title={t('tabs.library')}
      isTabRoot
      headerActions={
        <Chip
          role="switch"
          icon={isFavoritesOnly ? 'star' : 'star-outline'}
          label={t('library.favorites')}
          isChecked={isFavoritesOnly}
          onPress={() => updateFilters({ isFavoritesOnly: !isFavoritesOnly })}
        />
      }
    >
      <View style={styles.search}>
        <SearchBox
          label={t('library.search')}
          testID="library-search"
          value={filters.query}
          onChangeText={(query) => updateFilters({ query })}
        />
      </View>
      <FlatList
        ref={listRef}
        data={items}
        // Cards hold no state, and updating them is faster than mounting new ones at each keystroke.
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.scrollContent}
        renderItem={({ item }) => <LibraryCard item={item} isRunOnPress={isFavoritesOnly} />}
        ListHeaderComponent={
          <View style={layout.tightStack}>
            <ChipGroup
              label={t('library.sport')}
              arrangement="scroll"
              options={[
                { value: undefined, label: t('library.allSports') },
                ...SPORTS.map((value) => ({ value, label: t(`sport.${value}`) })),
              ]}
              value={filters.sport}
              onChange={(sport) => updateFilters({ sport })}
            />
            <ChipGroup
              label={t('library.energySystem')}
              arrangement="scroll"
              options={[
                { value: undefined, label: t('common.all') },
                ...ENERGY_SYSTEMS.map((value) => ({ value, label: t(`energy.${value}`) })),
              ]}
              value={filters.energySystem}
              onChange={(energySystem) => updateFilters({ energySystem })}
            />
            <Text
              variant="label"
              tone="muted"
              aria-live="polite"
              testID="library-count"
              style={styles.count}
            >
              {t('count.sessions', { count: items.length })}
            </Text>
          </View>
        }
        ListEmptyComponent={
          isFavoritesOnly && !hasFavorites ? (
            <EmptyState title={t('library.noFavorites')} message={t('library.noFavoritesHint')}>
              <Button variant="secondary" label={t('common.clearFilters')} onPress={clearFilters} />
            </EmptyState>
          ) : (
            <NoMatchState onClear={clearFilters} />
          )
        }
      />
    </Screen>
  );
};
