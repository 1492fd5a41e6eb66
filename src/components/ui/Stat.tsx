import { View } from 'react-native';

import { layout } from '@/theme/layoutStyles';
import { getDisplaySize } from '@/theme/metrics';

import { FormLabel } from './FormField';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  fontSize?: number;
  testID?: string;
}

/** A label over a large value. */
export const Stat = ({ label, value, unit, fontSize = 30, testID }: StatProps) => (
  <View accessible>
    <FormLabel>{label}</FormLabel>
    <View
      style={[layout.baselineRow, { marginTop: -0.12 * fontSize, marginBottom: -0.08 * fontSize }]}
    >
      <Text variant="title" style={getDisplaySize(fontSize)} testID={testID}>
        {value}
      </Text>
      {unit !== undefined && (
        <Text variant="small" tone="muted">
          {unit}
        </Text>
      )}
    </View>
  </View>
);
