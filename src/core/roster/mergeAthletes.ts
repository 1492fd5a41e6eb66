import { groupItems } from '../arrays';
import { createId } from '../ids';
import { resolveGroup, type Athlete } from './athlete';
import { normalizeSpaces } from '../text/characters';
import { foldText } from '../text/foldText';

type PastedAthlete = Omit<Athlete, 'id'>;

const getIdentityKey = ({ name, group }: PastedAthlete) => `${foldText(group)}\n${foldText(name)}`;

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
