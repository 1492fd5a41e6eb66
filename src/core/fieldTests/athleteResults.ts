import type { Athlete } from '../roster/athlete';
import { getAgeOn, replaceEntries } from './scoring';
import type { TestEntry, TestResult } from './testResult';

export const listAthleteResults = (results: readonly TestResult[], athleteId: string) =>
  results.filter((result) => result.entries.some((entry) => entry.athleteId === athleteId));

export const removeAthleteName = (result: TestResult, athleteId: string): TestResult => ({
  ...result,
  entries: result.entries.map((entry) =>
    entry.athleteId === athleteId ? { ...entry, athleteId: undefined, name: undefined } : entry,
  ),
});

/**
 * Fills in details that were unknown on the day, so that the entry can be rated. Known details
 * are never overwritten. Returns only the results that changed.
 */
export const fillMissingDetails = (
  results: readonly TestResult[],
  athletes: readonly Athlete[],
) => {
  const athletesById = new Map<string | undefined, Athlete>(
    athletes.map((athlete) => [athlete.id, athlete]),
  );
  const fillEntry = (entry: TestEntry, date: Date) => {
    const athlete = athletesById.get(entry.athleteId);
    const sex = entry.sex ?? athlete?.sex;
    const age = entry.age ?? getAgeOn(date, athlete?.birthYear);
    const weightKg = entry.weightKg ?? athlete?.weightKg;
    const isUnchanged = sex === entry.sex && age === entry.age && weightKg === entry.weightKg;
    return isUnchanged ? entry : { ...entry, sex, age, weightKg };
  };

  return results.flatMap((result) => {
    const entries = result.entries.map((entry) => fillEntry(entry, new Date(result.date)));
    const hasChanged = entries.some((entry, index) => entry !== result.entries[index]);
    return hasChanged ? [replaceEntries(result, entries)] : [];
  });
};
