import { groupItems } from '../arrays';
import { createId } from '../ids';
import { normalizeSpaces } from '../text/characters';
import { foldText } from '../text/foldText';
import { resolveGroup, type Athlete } from './athlete';

type PastedAthlete = Omit<Athlete, 'id'>;

const getIdentityKey = ({ name, group }: PastedAthlete) => `${foldText(group)}\n${foldText(name)}`;

/** Returns the stored group that holds most of the names, so a class pasted again rejoins it. */
export const findMatchingGroup = (
  stored: readonly Athlete[],
  names: string[],
): string | undefined => {
  const nameKeys = new Set(names.map(foldText));
  const matches = stored.filter(({ name }) => nameKeys.has(foldText(name)));
  const groups = [...groupItems(matches, ({ group }) => group)].sort(
    (left, right) => right[1].length - left[1].length,
  );
  return groups.find(([, members]) => members.length > 1 && members.length * 2 > names.length)?.[0];
};

/**
 * Matches pasted athletes to stored ones by name and group. Each stored athlete matches once, so
 * a name listed twice stays two people. A match keeps its id and takes the pasted details.
 */
export const mergeAthletes = (stored: readonly Athlete[], pasted: readonly PastedAthlete[]) => {
  const unmatched = groupItems(stored, getIdentityKey);
  const resolvedGroups = new Map<string, string>();
  const added: Athlete[] = [];
  const updated: Athlete[] = [];
  for (const { name, group, sex, birthYear, weightKg } of pasted) {
    const match = unmatched.get(getIdentityKey({ name, group }))?.shift();
    const details = {
      sex: sex ?? match?.sex,
      birthYear: birthYear ?? match?.birthYear,
      weightKg: weightKg ?? match?.weightKg,
    };
    if (match) {
      updated.push({ ...match, ...details });
    } else {
      const resolvedGroup = resolvedGroups.get(foldText(group)) ?? resolveGroup(stored, group);
      resolvedGroups.set(foldText(group), resolvedGroup);
      added.push({ id: createId(), name: normalizeSpaces(name), group: resolvedGroup, ...details });
    }
  }
  return { added, updated };
};
