import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/theme/layoutStyles';
import { getDisplaySize } from '@/theme/metrics';

import { TableRow } from './TableRow';
import { Text } from './Text';

interface NumberedRowProps {
  index: number;
  title: string;
  detail?: string;
  children?: ReactNode;
}

const styles = StyleSheet.create({ number: { minWidth: 22, ...getDisplaySize(20) } });

export const NumberedRow = ({ index, title, detail, children }: NumberedRowProps) => (
  <TableRow isFirst={index === 0} testID="numbered-row">
    <Text variant="figure" tone="muted" style={styles.number}>
      {index + 1}
    </Text>
    <View style={layout.fill}>
      <Text>{title}</Text>
      {Boolean(detail) && (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      )}
    </View>
    {children}
  </TableRow>
);
