import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/ui/ListRow';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { TEST_PURPOSES, type FieldTest } from '@/core/fieldTests/fieldTest';
import { findLatestSoloResult } from '@/core/fieldTests/progress';
import { PROTOCOL_IDS, type ProtocolId } from '@/core/fieldTests/testResult';
import { joinParts } from '@/i18n/format';
import { formatMainFigure, getTestName } from '@/i18n/testText';
import { useAppNavigation } from '@/navigation/routes';
import { resultStore } from '@/state/collections';
import { usePalette } from '@/theme/useTheme';

const getTestIcon = ({ beeps, timerRounds }: FieldTest) => {
  if (beeps) return 'volume-high';
  return timerRounds ? 'stopwatch' : 'create';
};

const TestRow = ({ protocol }: { protocol: ProtocolId }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const lastEntry = findLatestSoloResult(resultStore.useItems(), protocol)?.entries[0];
  return (
    <ListRow
      icon={getTestIcon(FIELD_TESTS[protocol])}
      iconFill={FIELD_TESTS[protocol].beeps && palette.accent}
      title={getTestName(protocol)}
      subtitle={joinParts(t(`protocols.${protocol}.measures`), t(`protocols.${protocol}.duration`))}
      figure={lastEntry && formatMainFigure(protocol, lastEntry)}
      testID={`test-${protocol}`}
      onPress={() => navigation.navigate('TestSetup', { protocol })}
    />
  );
};

export const TestsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.tests')} isTabRoot>
      <ScrollBody>
        {TEST_PURPOSES.map((purpose) => (
          <Section key={purpose} title={t(`purpose.${purpose}`)}>
            {PROTOCOL_IDS.filter((protocol) => FIELD_TESTS[protocol].purpose === purpose).map(
              (protocol) => (
                <TestRow key={protocol} protocol={protocol} />
              ),
            )}
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
};
