import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import appConfig from '../../../app.json';

const TOPICS = ['privacy', 'estimates', 'tables', 'credits'] as const;

export const AboutScreen = () => {
  const { t } = useTranslation();
  const { name, version } = appConfig.expo;
  return (
    <Screen title={t('about.title')}>
      <ScrollBody>
        <EmptyState title={name} message={t('about.version', { version })} />
        {TOPICS.map((topic) => (
          <Card key={topic} tab={t(`about.topics.${topic}.title`)}>
            <Text>{t(`about.topics.${topic}.body`)}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
};
