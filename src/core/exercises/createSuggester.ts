import { groupItems } from '../arrays';
import { createSearch } from '../text/createSearch';
import { foldText } from '../text/foldText';
import type { WorkoutFormat } from '../workouts/workout';
import { CATALOGUE, type ExerciseKey } from './catalogue';

const MAX_SUGGESTIONS = 8;
const MAX_RECENTS_WHEN_EMPTY = 4;

export interface Suggestion {
  name: string;
  isOwn: boolean;
}

interface SuggesterSources {
  /** The user's names, best first. */
  ownNames: string[];
  translateExercise: (exerciseKey: ExerciseKey) => { name: string; englishName: string };
}

interface SuggestionRequest {
  query: string;
  format: WorkoutFormat;
  /** Names already in the workout. An empty field does not offer them again. */
  usedNames: string[];
}

/** Indexes the user's names and the catalogue, and returns a function that suggests from them. */
export const createSuggester = ({ ownNames, translateExercise }: SuggesterSources) => {
  const sources = [
    ...ownNames.map((name) => ({ name, englishName: name, isOwn: true })),
    ...Object.values(CATALOGUE.categories)
      .flat()
      .map((exerciseKey) => ({ ...translateExercise(exerciseKey), isOwn: false })),
  ];
  const sourcesByKey = groupItems(sources, ({ name }) => foldText(name));
  const search = createSearch([...sourcesByKey.values()], (duplicates) =>
    duplicates.flatMap(({ name, englishName }) => [name, englishName]),
  );

  const listDefaults = ({ format, usedNames }: SuggestionRequest) => {
    const usedKeys = new Set(usedNames.map(foldText));
    const listUnusedKeys = (names: string[]) =>
      names.map(foldText).filter((key) => !usedKeys.has(key));
    const recentNames = ownNames.slice(0, usedKeys.size + MAX_RECENTS_WHEN_EMPTY);
    const formatNames = [...CATALOGUE.byFormat[format], ...CATALOGUE.categories.bodyweight].map(
      (exerciseKey) => translateExercise(exerciseKey).name,
    );
    const keys = new Set([
      ...listUnusedKeys(recentNames).slice(0, MAX_RECENTS_WHEN_EMPTY),
      ...listUnusedKeys(formatNames),
    ]);
    return [...keys].map((key) => sourcesByKey.get(key)).filter((group) => group !== undefined);
  };

  return (request: SuggestionRequest): Suggestion[] => {
    const matches = request.query.trim() === '' ? listDefaults(request) : search(request.query);
    return matches.slice(0, MAX_SUGGESTIONS).map(([{ name, isOwn }]) => ({ name, isOwn }));
  };
};
