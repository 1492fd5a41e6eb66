import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FIGURE_FORMATS } from '@/core/fieldTests/fieldTest';
import { getChangeSinceLast } from '@/core/fieldTests/progress';
import type { TestResult } from '@/core/fieldTests/testResult';
import { formatNumber } from '@/i18n/format';
import { getFigureUnit, getTestName } from '@/i18n/testText';
import { resultStore } from '@/state/collections';
import { layout } from '@/theme/layoutStyles';
import { usePalette } from '@/theme/useTheme';

export const ChangeSinceLast = ({ result }: { result: TestResult }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const change = getChangeSinceLast(result, resultStore.useItems());
  if (!change) return null;

  const { figureId, difference, isImprovement } = change;
  const test = getTestName(result.protocol);
  const magnitude = formatNumber(Math.abs(difference), FIGURE_FORMATS[figureId].digits);
  const amount = `${difference > 0 ? '+' : '−'}${magnitude} ${getFigureUnit(figureId)}`;
  const color = isImprovement ? palette.phases.work.text : palette.muted;
  return (
    <View style={layout.row}>
      {difference !== 0 && (
        <Icon name={isImprovement ? 'trending-up' : 'trending-down'} size={18} color={color} />
      )}
      <Text variant="label" testID="result-change" style={[layout.fill, { color }]}>
        {difference === 0 ? t('results.noChange', { test }) : t('results.change', { amount, test })}
      </Text>
    </View>
  );
};
