import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormField } from '@/components/ui/FormField';
import { isGroupTooLong, listGroups, MAX_ATHLETE_NAME_LENGTH } from '@/core/roster/athlete';
import { athleteStore } from '@/state/collections';

/** A group's name, typed or picked from the existing groups. */
export const GroupField = ({
  value,
  onChange,
}: {
  value: string;
  onChange: (group: string) => void;
}) => {
  const { t, i18n } = useTranslation();
  const groups = listGroups(athleteStore.useItems(), i18n.language).filter(Boolean);
  return (
    <>
      <FormField
        label={t('person.group')}
        placeholder={t('roster.groupPlaceholder')}
        autoCorrect={false}
        value={value}
        error={
          isGroupTooLong(value)
            ? t('input.nameTooLong', { max: MAX_ATHLETE_NAME_LENGTH })
            : undefined
        }
        onChangeText={onChange}
      />
      {groups.length > 0 && (
        <ChipGroup
          label={t('roster.existing')}
          options={groups.map((group) => ({ value: group, label: group }))}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
};
