import { useImperativeHandle, useState, type Ref } from 'react';
import { FlatList, Platform, Pressable, StyleSheet, View } from 'react-native';

import { getKeyboardProps } from '@/components/ui/keyboardProps';
import { Text } from '@/components/ui/Text';
import { createRange } from '@/core/arrays';
import { clampValue } from '@/core/math';
import { vibrateForSelection } from '@/device/haptics';
import { TOUCH_SIZE } from '@/theme/metrics';
import { getWebStyle } from '@/theme/webStyle';

export const WHEEL_ROW_HEIGHT = TOUCH_SIZE;
export const WHEEL_PADDING = 2 * WHEEL_ROW_HEIGHT;
const MAX_VALUE = 59;
const VALUES = createRange(MAX_VALUE + 1);

export interface WheelHandle {
  selectValue: (value: number) => void;
}

interface WheelColumnProps {
  ref: Ref<WheelHandle>;
  label: string;
  unit: string;
  color: string;
  value: number;
  onChange: (value: number) => void;
}

const styles = StyleSheet.create({
  column: { width: 112, height: WHEEL_ROW_HEIGHT + 2 * WHEEL_PADDING },
  // Browsers ignore `snapToInterval`, and snap through CSS instead.
  list: getWebStyle({ scrollSnapType: 'y mandatory' }),
  content: { paddingVertical: WHEEL_PADDING },
  row: {
    height: WHEEL_ROW_HEIGHT,
    paddingRight: 48,
    alignItems: 'flex-end',
    justifyContent: 'center',
    ...getWebStyle({ scrollSnapAlign: 'center' }),
  },
  unit: { position: 'absolute', top: WHEEL_PADDING + 16, left: 70, pointerEvents: 'none' },
});

/** A snapping list of 0–59. It reports the centred row while it spins, not only at rest. */
export const WheelColumn = ({ ref, label, unit, color, value, onChange }: WheelColumnProps) => {
  const [list, setList] = useState<FlatList<number> | null>(null);
  const [isPositioned, setIsPositioned] = useState(false);

  const selectValue = (target: number) => {
    const selected = clampValue(target, 0, MAX_VALUE);
    list?.scrollToOffset({ offset: selected * WHEEL_ROW_HEIGHT, animated: false });
    onChange(selected);
  };
  useImperativeHandle(ref, () => ({ selectValue }));

  const handleScroll = (offset: number) => {
    const centredValue = clampValue(Math.round(offset / WHEEL_ROW_HEIGHT), 0, MAX_VALUE);
    if (!isPositioned || centredValue === value) return;
    vibrateForSelection();
    onChange(centredValue);
  };

  const valueProps = {
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': MAX_VALUE,
    'aria-valuenow': value,
    'aria-valuetext': String(value),
  };
  const nativeProps = {
    ...valueProps,
    accessible: true,
    accessibilityRole: 'adjustable' as const,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: { nativeEvent: { actionName: string } }) =>
      selectValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1)),
  };
  // In a browser the scrolling element itself must take the focus and the keys.
  const webProps = {
    ...valueProps,
    role: 'spinbutton' as const,
    ...getKeyboardProps({
      ArrowUp: () => selectValue(value + 1),
      ArrowDown: () => selectValue(value - 1),
      PageUp: () => selectValue(value + 10),
      PageDown: () => selectValue(value - 10),
      Home: () => selectValue(0),
      End: () => selectValue(MAX_VALUE),
    }),
  };

  return (
    <View style={styles.column} {...(Platform.OS !== 'web' && nativeProps)}>
      <FlatList
        ref={setList}
        data={VALUES}
        extraData={value}
        importantForAccessibility="no-hide-descendants"
        initialNumToRender={VALUES.length}
        removeClippedSubviews={false}
        snapToInterval={WHEEL_ROW_HEIGHT}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        style={styles.list}
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
        onContentSizeChange={() => {
          selectValue(value);
          setIsPositioned(true);
        }}
        renderItem={({ item }) => (
          <Pressable tabIndex={-1} style={styles.row} onPress={() => selectValue(item)}>
            <Text
              variant={item === value ? 'title' : 'heading'}
              tone="muted"
              allowFontScaling={false}
              style={item === value && { color }}
            >
              {item}
            </Text>
          </Pressable>
        )}
        {...(Platform.OS === 'web' && webProps)}
      />
      <View style={styles.unit}>
        <Text variant="small" tone="muted" allowFontScaling={false}>
          {unit}
        </Text>
      </View>
    </View>
  );
};
