import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCommonValue, getItemAt } from '@/core/arrays';
import { updateRounds } from '@/core/workouts/roundEdits';
import type { Round } from '@/core/workouts/workout';
import { joinParts } from '@/i18n/format';
import { describePace, formatMetres } from '@/i18n/workoutText';
import { useDraft, useDraftStore } from '@/state/draft';
import { layout } from '@/theme/layoutStyles';

import { useEditorStyles } from '../EditorScreen.styles';
import { DistanceSheet } from './DistanceSheet';

/** Sets the metres of `target.round`, or of all rounds if there is no `target`. */
export const DistanceButton = ({ target }: { target?: { round: Round; name: string } }) => {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const { editRounds } = useDraftStore();
  const { distanceM, workSec } = useDraft(
    (state) => target?.round ?? getItemAt(state.draft.rounds, 0),
  );
  const isMixed = useDraft(
    ({ draft }) =>
      !target &&
      !getCommonValue(draft.rounds.map((round) => [round.distanceM, round.workSec].join())),
  );
  const [isOpen, setIsOpen] = useState(false);
  if (distanceM === undefined) return null;

  const title = joinParts(t('field.distance'), target?.name ?? t('editor.allRounds'));
  const pace = describePace(distanceM, workSec);
  return (
    <>
      {target ? (
        <Touchable
          aria-label={joinParts(title, formatMetres(distanceM), pace)}
          style={[layout.row, styles.roundDistance]}
          onPress={() => setIsOpen(true)}
        >
          <Text variant="figure">{formatMetres(distanceM)}</Text>
          <Text variant="small" tone="muted" style={layout.fill}>
            {pace}
          </Text>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Touchable>
      ) : (
        <ListRow
          title={title}
          subtitle={isMixed ? undefined : pace}
          figure={{ value: isMixed ? t('editor.mixed') : formatMetres(distanceM) }}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <DistanceSheet
          title={title}
          distanceM={distanceM}
          workSec={workSec}
          onChange={(changes) =>
            editRounds((rounds) => updateRounds(rounds, changes, target?.round.id))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
