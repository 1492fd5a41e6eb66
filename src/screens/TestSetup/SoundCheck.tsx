import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { playSoundSample } from '@/state/run/soundSample';

import { useReportFailure } from '../shared/useReportFailure';

export const SoundCheck = () => {
  const { t } = useTranslation();
  const reportFailure = useReportFailure();
  const playSample = () =>
    reportFailure(playSoundSample(['work', 'shuttle', 'stage']), t('profile.sampleFailed'));
  return (
    <Section title={t('profile.sound')}>
      <Card>
        <Text>{t('setup.soundHint')}</Text>
        <Button
          variant="secondary"
          icon="volume-high"
          label={t('setup.soundCheck')}
          onPress={playSample}
        />
      </Card>
    </Section>
  );
};
