import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/theme/layoutStyles';

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' } });

/** Buttons side by side, which stack when their labels do not fit. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View style={layout.wrappingRow}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);
