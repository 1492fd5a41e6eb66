import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { FormLabel } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import type { ProtocolId } from '@/core/fieldTests/testResult';
import { joinParts } from '@/i18n/format';
import { layout } from '@/theme/layoutStyles';

import { CourseDiagram } from './course/CourseDiagram';

const STEP_NUMBERS = [1, 2, 3] as const;

export const ProtocolSummary = memo(({ protocol }: { protocol: ProtocolId }) => {
  const { t } = useTranslation();
  const { course } = FIELD_TESTS[protocol];
  return (
    <>
      <Card
        tab={joinParts(t(`protocols.${protocol}.measures`), t(`protocols.${protocol}.duration`))}
      >
        {course && <CourseDiagram course={course} />}
        <View>
          <FormLabel>{t('setup.equipment')}</FormLabel>
          <Text>{t(`protocols.${protocol}.equipment`)}</Text>
        </View>
      </Card>
      <Section title={t('setup.steps')}>
        <Card>
          {STEP_NUMBERS.map((stepNumber) => (
            <View key={stepNumber} accessible style={layout.columns}>
              <Text variant="strong" tone="accentText">
                {stepNumber}
              </Text>
              <Text style={layout.fill}>{t(`protocols.${protocol}.step${stepNumber}`)}</Text>
            </View>
          ))}
          <View>
            <FormLabel>{t('setup.stopRule')}</FormLabel>
            <Text>{t(`protocols.${protocol}.stopRule`)}</Text>
          </View>
        </Card>
        <Notice icon="heart-outline" message={t('setup.safety')} />
      </Section>
    </>
  );
});
ProtocolSummary.displayName = 'ProtocolSummary';
