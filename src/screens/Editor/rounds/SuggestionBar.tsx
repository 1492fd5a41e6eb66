import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';

import type { FocusChain } from '@/components/forms/focusChain';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { foldText } from '@/core/text/foldText';
import { updateRounds } from '@/core/workouts/roundEdits';
import { listExerciseNames } from '@/core/workouts/workout';
import { useDraft, useDraftStore } from '@/state/draft';

import { useEditorStyles } from '../EditorScreen.styles';
import { useSuggester } from './useSuggester';

/** Sets in bold the words of `name` that begin with what was typed. */
const HighlightedName = ({ name, query }: { name: string; query: string }) => {
  const styles = useEditorStyles();
  const queryWords = foldText(query).split(' ').filter(Boolean);
  return name.split(/( )/).map((word, index) =>
    queryWords.some((queryWord) => foldText(word).startsWith(queryWord)) ? (
      <Text key={index} variant="small" style={styles.match}>
        {word}
      </Text>
    ) : (
      word
    ),
  );
};

/** Suggestions for the focused round. They are pinned above the keyboard, so it never hides them. */
export const SuggestionBar = ({ focusChain }: { focusChain: FocusChain }) => {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const { editRounds, setActiveRound } = useDraftStore();
  const { draft, activeRoundId } = useDraft((state) => state);
  const suggestNames = useSuggester();
  const scrollRef = useRef<ScrollView>(null);
  const roundIndex = draft.rounds.findIndex((round) => round.id === activeRoundId);
  const query = draft.rounds[roundIndex]?.exercise;

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setActiveRound(undefined));
    return () => subscription.remove();
  }, [setActiveRound]);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [query, activeRoundId]);

  if (query === undefined) return null;
  const suggestions = suggestNames({
    query,
    format: draft.format,
    usedNames: listExerciseNames(draft),
  });

  const pickSuggestion = (exercise: string) => {
    editRounds((rounds) => updateRounds(rounds, { exercise }, activeRoundId));
    focusChain.focusAfter(roundIndex);
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="toolbar"
      aria-label={t('editor.suggestions')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.suggestions}
      contentContainerStyle={styles.suggestionRow}
    >
      {suggestions.map(({ name, isOwn }, index) => (
        <Chip
          key={index}
          testID="suggestion"
          icon={isOwn ? 'time-outline' : undefined}
          label={<HighlightedName name={name} query={query} />}
          onPress={() => pickSuggestion(name)}
        />
      ))}
      {suggestions.length === 0 && (
        <Text variant="small" tone="muted">
          {t('editor.noSuggestions')}
        </Text>
      )}
    </ScrollView>
  );
};
