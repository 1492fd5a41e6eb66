import { useTranslation } from 'react-i18next';

import { PacesTable } from '@/components/results/PacesTable';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { formatDate, formatNumber, joinParts } from '@/i18n/format';
import { getFigureLabel, getTestName } from '@/i18n/testText';
import { useAppNavigation } from '@/navigation/routes';
import { useCurrentSpeed } from '@/state/results';

export const AerobicSpeedCard = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const speed = useCurrentSpeed();

  if (!speed) {
    return (
      <Card tab={t('figure.mas')}>
        <Text tone="muted" testID="profile-mas">
          {t('profile.noSpeed')}
        </Text>
        <Button
          variant="secondary"
          label={t('profile.takeTest')}
          onPress={() => navigation.navigate('TestsTab')}
        />
      </Card>
    );
  }
  return (
    <Card tab={joinParts(getTestName(speed.protocol), formatDate(speed.date))}>
      <Stat
        label={getFigureLabel(speed.protocol, 'mas')}
        value={formatNumber(speed.masKmh, 1)}
        unit={t('unit.kmh')}
        fontSize={64}
        testID="profile-mas"
      />
      <PacesTable masKmh={speed.masKmh} />
    </Card>
  );
};
