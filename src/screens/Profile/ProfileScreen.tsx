import { useTranslation } from 'react-i18next';

import { PersonFields } from '@/components/forms/PersonFields';
import { usePersonForm } from '@/components/forms/usePersonForm';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/navigation/routes';
import { athleteStore } from '@/state/collections';
import { profileStore, updateProfile } from '@/state/profile';

import { AerobicSpeedCard } from './AerobicSpeedCard';
import { DataSettings } from './DataSettings';
import { LanguageRow } from './LanguageRow';
import { SoundSettings } from './SoundSettings';

export const ProfileScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const personForm = usePersonForm(
    profileStore.useSelector((profile) => profile),
    updateProfile,
  );
  const athleteCount = athleteStore.useItems().length;

  return (
    <Screen title={t('tabs.profile')} isTabRoot>
      <ScrollBody>
        <Card tab={t('profile.aboutYou')}>
          <PersonFields form={personForm} />
        </Card>
        <ListRow
          icon="people"
          title={t('roster.title')}
          subtitle={t('count.athletes', { count: athleteCount })}
          testID="roster"
          onPress={() => navigation.navigate('Roster')}
        />
        <AerobicSpeedCard />
        <SoundSettings />
        <Section title={t('profile.app')}>
          <LanguageRow />
          <ListRow
            icon="information"
            title={t('about.title')}
            subtitle={t('about.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
        <DataSettings />
      </ScrollBody>
    </Screen>
  );
};
