import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCommonValue, getItemAt } from '@/core/arrays';
import { updateRounds } from '@/core/workouts/roundEdits';
import { joinParts } from '@/i18n/format';
import { useDraft, useDraftStore } from '@/state/draft';
import { layout } from '@/theme/layoutStyles';

import { useEditorStyles } from '../EditorScreen.styles';
import { DurationButton } from '../wheel/DurationButton';

const WorkoutPhaseTile = ({ kind }: { kind: 'warmup' | 'cooldown' }) => {
  const { t } = useTranslation();
  const { updateDraft } = useDraftStore();
  const valueSec = useDraft((state) => state.draft[`${kind}Sec`]);
  return (
    <DurationButton
      kind={kind}
      caption={t(`phase.${kind}`)}
      title={t(`phase.${kind}`)}
      valueSec={valueSec}
      onChange={(newSec) => updateDraft({ [`${kind}Sec`]: newSec })}
    />
  );
};

const AllRoundsTile = ({ kind }: { kind: 'work' | 'rest' }) => {
  const { t } = useTranslation();
  const { editRounds } = useDraftStore();
  const field = `${kind}Sec` as const;
  const valueSec = useDraft((state) => getItemAt(state.draft.rounds, 0)[field]);
  const isMixed = useDraft(
    (state) => getCommonValue(state.draft.rounds.map((round) => round[field])) === undefined,
  );
  return (
    <DurationButton
      kind={kind}
      caption={t(`phase.${kind}`)}
      title={joinParts(t(`phase.${kind}`), t('editor.allRounds'))}
      valueSec={valueSec}
      isMixed={isMixed}
      onChange={(newSec) => editRounds((rounds) => updateRounds(rounds, { [field]: newSec }))}
    />
  );
};

/** The tiles wrap in pairs, so that a narrow screen gets two rows of two. */
export const PhaseTiles = ({ hasWork }: { hasWork: boolean }) => {
  const styles = useEditorStyles();
  return (
    <View style={layout.wrappingRow}>
      <View style={styles.tilePair}>
        <WorkoutPhaseTile kind="warmup" />
        {hasWork && <AllRoundsTile kind="work" />}
      </View>
      <View style={styles.tilePair}>
        <AllRoundsTile kind="rest" />
        <WorkoutPhaseTile kind="cooldown" />
      </View>
    </View>
  );
};
