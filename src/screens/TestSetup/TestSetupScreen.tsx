import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonFields } from '@/components/forms/PersonFields';
import { usePersonForm } from '@/components/forms/usePersonForm';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import type { TestSetup } from '@/core/fieldTests/scoring';
import { getTestName } from '@/i18n/testText';
import type { ScreenProps } from '@/navigation/routes';
import { profileStore, updateProfile } from '@/state/profile';

import { ProtocolSummary } from './ProtocolSummary';
import { SoundCheck } from './SoundCheck';
import { StartButtons } from './StartButtons';
import { TeamPicker } from './TeamPicker';
import { useTeamSelection } from './useTeamSelection';

const MODE_ICONS = { solo: 'person', team: 'people' } as const;
const MODES = ['solo', 'team'] as const;

export const TestSetupScreen = ({
  route: {
    params: { protocol },
  },
}: ScreenProps<'TestSetup'>) => {
  const { t } = useTranslation();
  const { weightUse, beeps } = FIELD_TESTS[protocol];
  const { sex, birthYear, weightKg } = profileStore.useSelector((profile) => profile);
  const [mode, setMode] = useState<TestSetup['mode']>('solo');
  const team = useTeamSelection();
  const person = { sex, birthYear, weightKg };
  const personForm = usePersonForm(
    person,
    updateProfile,
    weightUse === 'required' ? ['sex', 'birthYear', 'weightKg'] : ['sex', 'birthYear'],
  );

  const lacksDetails = !sex || !birthYear || (weightUse !== undefined && !weightKg);
  // Once shown, the fields stay, so that they do not vanish at the last keystroke.
  const [isAskingDetails, setIsAskingDetails] = useState(lacksDetails);
  if (lacksDetails && !isAskingDetails) setIsAskingDetails(true);

  const validateSetup = (): TestSetup | undefined => {
    if (mode === 'solo')
      return personForm.validateForm()
        ? { protocol, mode, group: '', people: [person] }
        : undefined;
    return team.validateSelection()
      ? { protocol, mode, group: team.groupName, people: team.checkedAthletes }
      : undefined;
  };

  return (
    <Screen
      title={getTestName(protocol)}
      footer={
        <>
          {mode === 'team' && <ErrorText message={team.error} />}
          <StartButtons protocol={protocol} mode={mode} validateSetup={validateSetup} />
        </>
      }
    >
      <ScrollBody submitAttempt={personForm.submitCount}>
        <ChipGroup
          label={t('setup.mode')}
          arrangement="fill"
          options={MODES.map((value) => ({
            value,
            icon: MODE_ICONS[value],
            label: t(`mode.${value}`),
            testID: `mode-${value}`,
          }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'team' && <TeamPicker team={team} />}
        {mode === 'solo' && isAskingDetails && (
          <Card tab={t('profile.aboutYou')}>
            <Text variant="small" tone="muted">
              {t('setup.detailsHint')}
            </Text>
            <PersonFields form={personForm} hasWeight={weightUse !== undefined} />
          </Card>
        )}
        <ProtocolSummary protocol={protocol} />
        {beeps && <SoundCheck />}
      </ScrollBody>
    </Screen>
  );
};
