import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';
import type { Favorite } from '@/core/workouts/workout';
import { favoriteStore } from '@/state/collections';
import { toggleFavorite } from '@/state/workouts';

export const FavoriteButton = ({ name, ...favorite }: Favorite & { name: string }) => {
  const { t } = useTranslation();
  const isFavorite = favoriteStore.useItem(favorite.targetId) !== undefined;
  return (
    <RoundButton
      icon={isFavorite ? 'star' : 'star-outline'}
      tone={isFavorite ? 'accentText' : 'muted'}
      label={t(isFavorite ? 'workout.removeFavorite' : 'workout.addFavorite', { name })}
      onPress={() => toggleFavorite(favorite)}
    />
  );
};
