import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonFields } from '@/components/forms/PersonFields';
import { usePersonForm } from '@/components/forms/usePersonForm';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { createId } from '@/core/ids';
import {
  isGroupTooLong,
  MAX_ATHLETE_NAME_LENGTH,
  resolveGroup,
  validateAthleteName,
  type Athlete,
} from '@/core/roster/athlete';
import { normalizeSpaces } from '@/core/text/characters';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { athleteStore } from '@/state/collections';
import { anonymizeResults, countAthleteResults, saveAthletes } from '@/state/roster';

import { DeleteButton } from '../shared/DeleteButton';
import { GroupField } from '../shared/GroupField';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { useConfirmDelete } from '../shared/useConfirmDelete';
import { useLeaveGuard } from '../shared/useLeaveGuard';

export const AthleteScreen = ({ route: { params } }: ScreenProps<'Athlete'>) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmDelete();
  const isNew = params.athleteId === undefined;
  const storedAthlete = athleteStore.useItem(params.athleteId);
  const [newAthlete] = useState<Athlete>(() => ({
    id: createId(),
    name: '',
    group: params.group ?? '',
  }));
  const original = storedAthlete ?? newAthlete;
  // Only the edits are held here, because the same athlete can be open in another tab too.
  const [edits, setEdits] = useState<Partial<Athlete>>();
  const athlete = { ...original, ...edits };
  const isDeleted = !isNew && !storedAthlete;
  const updateAthlete = (changes: Partial<Athlete>) => setEdits({ ...edits, ...changes });
  const personForm = usePersonForm(athlete, updateAthlete);
  const allowLeaving = useLeaveGuard(edits !== undefined && !isDeleted);
  const nameError = validateAthleteName(athlete.name);
  const isNameErrorShown = nameError === 'nameTooLong' || (nameError && personForm.submitCount > 0);

  const leaveScreen = () => {
    allowLeaving();
    navigation.goBack();
  };

  const saveAthlete = () => {
    if (!personForm.validateForm() || nameError || isGroupTooLong(athlete.group)) return;
    const otherAthletes = athleteStore.getItems().filter(({ id }) => id !== athlete.id);
    saveAthletes([
      {
        ...athlete,
        name: normalizeSpaces(athlete.name),
        group: resolveGroup(otherAthletes, athlete.group),
      },
    ]);
    leaveScreen();
  };

  const deleteAthlete = () => {
    leaveScreen();
    athleteStore.removeItem(athlete.id);
  };

  const requestDelete = () => {
    const hasResults = countAthleteResults(athlete.id) > 0;
    const deleteWithName = () => {
      anonymizeResults(athlete.id);
      deleteAthlete();
    };
    confirmDelete(original.name, {
      message: t(hasResults ? 'roster.deleteWithResults' : 'roster.deleteMessage'),
      onConfirm: deleteAthlete,
      alternative: hasResults
        ? { label: t('roster.deleteAndRemoveName'), onConfirm: deleteWithName }
        : undefined,
    });
  };

  if (isDeleted) return <MissingRecordScreen />;
  return (
    <Screen
      title={t(isNew ? 'roster.add' : 'roster.edit')}
      headerActions={!isNew && <DeleteButton onPress={requestDelete} />}
      footer={<Button label={t('common.save')} testID="save" onPress={saveAthlete} />}
    >
      <ScrollBody submitAttempt={personForm.submitCount}>
        <Card>
          <FormField
            label={t('person.name')}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={isNew}
            value={athlete.name}
            error={
              isNameErrorShown
                ? t(`input.${nameError}`, { max: MAX_ATHLETE_NAME_LENGTH })
                : undefined
            }
            onChangeText={(name) => updateAthlete({ name })}
          />
          <GroupField value={athlete.group} onChange={(group) => updateAthlete({ group })} />
        </Card>
        <Card>
          <Text variant="small" tone="muted">
            {t('roster.detailsHint')}
          </Text>
          <PersonFields form={personForm} />
        </Card>
      </ScrollBody>
    </Screen>
  );
};
