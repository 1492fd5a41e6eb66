import { Keyboard } from 'react-native';

import type { WorkoutPlan } from '@/core/workouts/workout';
import { useAppNavigation } from '@/navigation/routes';
import { startWorkoutRun } from '@/state/run/workoutRun';

export const useStartWorkout = () => {
  const navigation = useAppNavigation();
  return (plan: WorkoutPlan, workoutId: string) => {
    Keyboard.dismiss();
    startWorkoutRun(plan, workoutId);
    navigation.navigate('Run');
  };
};
