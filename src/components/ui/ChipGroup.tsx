import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { layout } from '@/theme/layoutStyles';
import { GUTTER } from '@/theme/metrics';

import { Chip } from './Chip';
import type { IconName } from './Icon';

/** The initially checked chip is scrolled to at most this far from the left edge. */
const MAX_CHECKED_OFFSET = 200;

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; testID?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `scroll` is one row that bleeds into the gutters. `fill` wraps, and stretches the chips. */
  arrangement?: 'scroll' | 'wrap' | 'fill';
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  stretched: { flexGrow: 1, paddingHorizontal: 10 },
});

/** A radio group of chips. */
export const ChipGroup = <Value,>({
  label,
  options,
  value,
  onChange,
  arrangement = 'wrap',
}: ChipGroupProps<Value>) => {
  const scrollRef = useRef<ScrollView>(null);
  const hasRevealedChecked = useRef(false);

  const revealChecked = ({ nativeEvent }: LayoutChangeEvent) => {
    if (hasRevealedChecked.current) return;
    hasRevealedChecked.current = true;
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - MAX_CHECKED_OFFSET),
      animated: false,
    });
  };

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={arrangement === 'scroll' ? layout.row : layout.wrappingRow}
    >
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={`${typeof optionValue}:${String(optionValue)}`}
          role="radio"
          isChecked={optionValue === value}
          onPress={() => onChange(optionValue)}
          onLayout={optionValue === value ? revealChecked : undefined}
          style={arrangement === 'fill' && styles.stretched}
          {...option}
        />
      ))}
    </View>
  );
  if (arrangement !== 'scroll') return group;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={layout.gutter}
    >
      {group}
    </ScrollView>
  );
};
