import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useShowDialog } from '@/components/modals/DialogHost';
import { useShowToast } from '@/components/modals/ToastHost';
import { getItemAt } from '@/core/arrays';
import {
  canAddRound,
  duplicateRound,
  insertRound,
  moveRound,
  removeRound,
  repeatNames,
  splitRound,
  updateRounds,
} from '@/core/workouts/roundEdits';
import { getRoundName } from '@/i18n/workoutText';
import { useDraftStore } from '@/state/draft';

/** Returns a function that opens the menu of the round at `index`. */
export const useRoundMenu = () => {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const { getState, editRounds, setActiveRound } = useDraftStore();

  return (index: number) => {
    const roundCount = getState().draft.rounds.length;
    const round = getItemAt(getState().draft.rounds, index);
    const exercise = round.exercise.trim();
    const name = getRoundName(exercise, index);
    const isLast = index === roundCount - 1;

    const deleteRound = () => {
      editRounds((rounds) => removeRound(rounds, index));
      showToast({
        message: t('editor.menu.deleted', { name }),
        onUndo: () => editRounds((rounds) => insertRound(rounds, index, round)),
      });
    };
    const splitIntoSides = () =>
      editRounds((rounds) =>
        splitRound(
          rounds,
          index,
          t('editor.menu.leftName', { name }),
          t('editor.menu.rightName', { name }),
        ),
      );

    Keyboard.dismiss();
    setActiveRound(undefined);
    showDialog({
      title: name,
      items: [
        {
          icon: 'copy-outline',
          label: t('common.duplicate'),
          isDisabled: !canAddRound(roundCount),
          onSelect: () => editRounds((rounds) => duplicateRound(rounds, index)),
        },
        {
          icon: 'arrow-up',
          label: t('editor.menu.moveUp'),
          isDisabled: index === 0,
          onSelect: () => editRounds((rounds) => moveRound(rounds, index, index - 1)),
        },
        {
          icon: 'arrow-down',
          label: t('editor.menu.moveDown'),
          isDisabled: isLast,
          onSelect: () => editRounds((rounds) => moveRound(rounds, index, index + 1)),
        },
        {
          icon: 'swap-horizontal',
          label: t('editor.menu.split'),
          isDisabled: exercise === '' || !canAddRound(roundCount),
          onSelect: splitIntoSides,
        },
        {
          icon: 'list',
          label: t('editor.menu.useForAll'),
          isDisabled: exercise === '',
          onSelect: () => editRounds((rounds) => updateRounds(rounds, { exercise })),
        },
        {
          icon: 'repeat',
          label: t('editor.menu.repeatNames'),
          isDisabled: exercise === '' || isLast,
          onSelect: () => editRounds((rounds) => repeatNames(rounds, index)),
        },
        {
          icon: 'trash-outline',
          label: t('common.delete'),
          isDestructive: true,
          isDisabled: roundCount === 1,
          onSelect: deleteRound,
        },
      ],
    });
  };
};
