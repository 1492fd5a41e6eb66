import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/useTheme';

import { useEditorStyles } from '../EditorScreen.styles';

const HOLD_REPEAT_MS = 90;

interface CountStepperProps {
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

/** A count from 1 to `max`. Holding a button repeats it. */
export const CountStepper = ({
  label,
  decreaseLabel,
  increaseLabel,
  value,
  max,
  onChange,
}: CountStepperProps) => {
  const styles = useEditorStyles();
  const palette = usePalette();
  const [heldStep, setHeldStep] = useState(0);
  const canStep = (step: number) => value + step >= 1 && value + step <= max;
  const isRepeating = heldStep !== 0 && canStep(heldStep);

  useEffect(() => {
    if (!isRepeating) return undefined;
    const timer = setTimeout(() => onChange(value + heldStep), HOLD_REPEAT_MS);
    return () => clearTimeout(timer);
  }, [isRepeating, heldStep, value, onChange]);

  const getButtonProps = (step: number) => ({
    backgroundColor: palette.control,
    disabled: !canStep(step),
    onPress: () => onChange(value + step),
    onPressIn: () => setHeldStep(0),
    onLongPress: () => setHeldStep(step),
    onPressOut: () => setHeldStep(0),
  });

  return (
    <View style={styles.stepper}>
      <RoundButton icon="remove" label={decreaseLabel} {...getButtonProps(-1)} />
      <View accessible aria-live="polite" style={styles.stepperValue}>
        <Text variant="figure">{value}</Text>
        <Text variant="tiny" tone="muted" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </View>
      <RoundButton icon="add" label={increaseLabel} {...getButtonProps(1)} />
    </View>
  );
};
