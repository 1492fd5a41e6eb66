import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TEAM_SIZE } from '@/core/fieldTests/testResult';

import { useRosterGroup } from '../shared/useRosterGroup';

/** The athletes checked for a team test, within the chosen group. */
export const useTeamSelection = () => {
  const { t } = useTranslation();
  const { group, athletes, groupPicker } = useRosterGroup();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [errorCode, setErrorCode] = useState<'tooMany' | 'noneChecked'>();
  const checkedAthletes = athletes.filter((athlete) => checkedIds.includes(athlete.id));
  const isFullySelected = checkedAthletes.length === Math.min(athletes.length, MAX_TEAM_SIZE);

  const checkAthletes = (ids: string[]) => {
    setCheckedIds(ids.slice(0, MAX_TEAM_SIZE));
    setErrorCode(ids.length > MAX_TEAM_SIZE ? 'tooMany' : undefined);
  };

  return {
    groupName: group,
    groupPicker,
    athletes,
    checkedAthletes,
    isFullySelected,
    error: errorCode && t(`setup.errors.${errorCode}`, { max: MAX_TEAM_SIZE }),
    toggleAll: () => checkAthletes(isFullySelected ? [] : athletes.map(({ id }) => id)),
    toggleAthlete: (athleteId: string) => {
      const ids = checkedAthletes.map(({ id }) => id);
      checkAthletes(
        ids.includes(athleteId) ? ids.filter((id) => id !== athleteId) : [...ids, athleteId],
      );
    },
    /** Shows the error if nobody is checked, and returns whether the test can start. */
    validateSelection: () => {
      setErrorCode(checkedAthletes.length === 0 ? 'noneChecked' : undefined);
      return checkedAthletes.length > 0;
    },
  };
};
