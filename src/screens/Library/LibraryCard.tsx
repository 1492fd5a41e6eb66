import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';
import { WorkoutCard } from '@/components/workout/WorkoutCard';
import { joinParts } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';

import { FavoriteButton } from '../shared/FavoriteButton';
import { useStartWorkout } from '../shared/useStartWorkout';
import type { LibraryItem } from './useLibraryItems';

interface LibraryCardProps {
  item: LibraryItem;
  /** Among the favourites, one tap starts the run, and the detail gets a button of its own. */
  isRunOnPress: boolean;
}

export const LibraryCard = memo(
  ({ item: { id, plan, session }, isRunOnPress }: LibraryCardProps) => {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const startWorkout = useStartWorkout();
    const openDetail = () => navigation.navigate('LibrarySession', { sessionId: id });
    return (
      <WorkoutCard
        plan={plan}
        subtitle={
          session &&
          joinParts(
            t(`sport.${session.sport}`),
            t(`energy.${session.energySystem}`),
            t(`level.${session.level}`),
          )
        }
        testID="library-card"
        onPress={isRunOnPress ? () => startWorkout(plan, id) : openDetail}
      >
        {isRunOnPress && session && (
          <RoundButton
            icon="information-circle-outline"
            tone="muted"
            label={t('library.details', { name: plan.name })}
            onPress={openDetail}
          />
        )}
        <FavoriteButton kind={session ? 'library' : 'user'} targetId={id} name={plan.name} />
      </WorkoutCard>
    );
  },
);
LibraryCard.displayName = 'LibraryCard';
