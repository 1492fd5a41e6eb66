import { View } from 'react-native';

import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { ProtocolId, TestEntry } from '@/core/fieldTests/testResult';
import { formatNumber, joinParts } from '@/i18n/format';
import {
  formatFigureValue,
  getDisplayUnit,
  getFigureLabel,
  listShownFigures,
} from '@/i18n/testText';
import { layout } from '@/theme/layoutStyles';

interface EntryFiguresProps {
  protocol: ProtocolId;
  entry: TestEntry;
  mainFontSize: number;
}

export const EntryFigures = ({ protocol, entry, mainFontSize }: EntryFiguresProps) => (
  <>
    <View style={layout.statRow}>
      {listShownFigures(protocol, entry).map((figure, index) => (
        <Stat
          key={figure.id}
          label={getFigureLabel(protocol, figure.id)}
          value={formatFigureValue(figure)}
          unit={getDisplayUnit(figure.id)}
          fontSize={index === 0 ? mainFontSize : 40}
          testID={`result-${figure.id}`}
        />
      ))}
    </View>
    {entry.sprintSecs && (
      <Text variant="small" tone="muted">
        {joinParts(...entry.sprintSecs.map((sprintSec) => formatNumber(sprintSec, 2)))}
      </Text>
    )}
  </>
);
