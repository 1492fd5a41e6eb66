import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listGroups, sortAthletes } from '@/core/roster/athlete';
import { athleteStore } from '@/state/collections';

/** Tracks one group of the roster. It follows the athlete added last, until another is chosen. */
export const useRosterGroup = () => {
  const { t, i18n } = useTranslation();
  const roster = athleteStore.useItems();
  const [choice, setChoice] = useState<{ group: string; rosterSize: number }>();

  const groups = listGroups(roster, i18n.language);
  const isChoiceCurrent =
    choice && groups.includes(choice.group) && roster.length <= choice.rosterSize;
  const group = isChoiceCurrent ? choice.group : (roster.at(-1)?.group ?? '');
  const athletes = useMemo(
    () =>
      sortAthletes(
        roster.filter((athlete) => athlete.group === group),
        i18n.language,
      ),
    [roster, group, i18n.language],
  );

  return {
    group,
    athletes,
    /** Props for a ChipGroup. Undefined while no athlete has a group. */
    groupPicker: groups.some(Boolean)
      ? {
          label: t('person.group'),
          options: groups.map((value) => ({ value, label: value || t('roster.noGroup') })),
          value: group,
          onChange: (value: string) => setChoice({ group: value, rosterSize: roster.length }),
        }
      : undefined,
  };
};
