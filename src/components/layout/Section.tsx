import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/theme/layoutStyles';
import { SPACE } from '@/theme/metrics';

import { Caption } from '../ui/Text';

const styles = StyleSheet.create({ title: { marginTop: SPACE.sm } });

export const SectionTitle = ({ children }: { children: string }) => (
  <Caption role="heading" aria-level={2} style={styles.title}>
    {children}
  </Caption>
);

export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <View style={layout.tightStack}>
    <SectionTitle>{title}</SectionTitle>
    {children}
  </View>
);
