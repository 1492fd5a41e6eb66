import { useTranslation } from 'react-i18next';

import { useShowDialog } from '@/components/modals/DialogHost';
import { RoundButton } from '@/components/ui/RoundButton';
import { WorkoutCard } from '@/components/workout/WorkoutCard';
import { duplicateWorkout } from '@/core/workouts/createWorkout';
import type { Workout } from '@/core/workouts/workout';
import { useAppNavigation } from '@/navigation/routes';
import { deleteWorkout, saveWorkout } from '@/state/workouts';

import { FavoriteButton } from '../shared/FavoriteButton';
import { useConfirmDelete } from '../shared/useConfirmDelete';
import { useStartWorkout } from '../shared/useStartWorkout';

export const OwnWorkoutCard = ({ workout }: { workout: Workout }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const confirmDelete = useConfirmDelete();
  const startWorkout = useStartWorkout();
  const { id, name } = workout;

  const openMenu = () =>
    showDialog({
      title: name,
      items: [
        {
          icon: 'create-outline',
          label: t('common.edit'),
          onSelect: () => navigation.navigate('Editor', { workoutId: id }),
        },
        {
          icon: 'copy-outline',
          label: t('common.duplicate'),
          onSelect: () => saveWorkout(duplicateWorkout(workout, t('timer.copyName', { name }))),
        },
        {
          icon: 'trash-outline',
          label: t('common.delete'),
          isDestructive: true,
          onSelect: () =>
            confirmDelete(name, {
              message: t('timer.deleteMessage'),
              onConfirm: () => deleteWorkout(id),
            }),
        },
      ],
    });

  return (
    <WorkoutCard
      plan={workout}
      testID="workout-card"
      onPress={() => startWorkout(workout, id)}
      onLongPress={openMenu}
    >
      <FavoriteButton kind="user" targetId={id} name={name} />
      <RoundButton
        icon="ellipsis-horizontal"
        tone="muted"
        label={t('common.optionsFor', { name })}
        onPress={openMenu}
      />
    </WorkoutCard>
  );
};
