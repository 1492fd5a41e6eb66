import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useRevealedView } from '../layout/scrollReveal';
import { ErrorText } from './ErrorText';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface FormFieldProps extends InputProps {
  label: string;
  unit?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({ field: { gap: 6 } });

export const FormLabel = ({ children }: { children: string }) => (
  <Text variant="label" tone="muted">
    {children}
  </Text>
);

/** A labelled input with its error beneath. It stays in view while it has the focus. */
export const FormField = ({
  label,
  unit,
  error,
  containerStyle,
  onBlur,
  ...props
}: FormFieldProps) => {
  const [isFocused, setIsFocused] = useState(false);
  const viewRef = useRevealedView(isFocused && 'focus');
  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, containerStyle]}>
      <FormLabel>{label}</FormLabel>
      <Input
        aria-label={label}
        isInvalid={error !== undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        trailing={
          unit !== undefined && (
            <Text variant="small" tone="muted">
              {unit}
            </Text>
          )
        }
        {...props}
      />
      <ErrorText message={error} />
    </View>
  );
};
