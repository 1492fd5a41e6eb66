import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACE, TOUCH_SIZE } from '@/theme/metrics';
import { createThemedStyles, usePalette } from '@/theme/useTheme';

const useStyles = createThemedStyles((palette) => ({
  // The frame around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    fontSize: 16,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: RADIUS.sheet,
    borderColor: palette.control,
    backgroundColor: palette.control,
  },
  multilineFrame: { borderRadius: RADIUS.card },
  multilineInput: { height: 104, paddingVertical: 10, textAlignVertical: 'top' },
  focused: { borderColor: palette.accentText },
  invalid: { borderColor: palette.danger },
}));

/** A themed text input without a frame. */
export const BareInput = ({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  return (
    <TextInput
      // iOS number pads have no Return key. This adds a toolbar button that acts as one.
      inputAccessoryViewButtonLabel={t(
        props.enterKeyHint === 'next' ? 'common.nextField' : 'common.done',
      )}
      autoComplete="off"
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accentText}
      style={[styles.input, style]}
      {...props}
    />
  );
};

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const Input = ({ isInvalid, leading, trailing, onFocus, onBlur, ...props }: InputProps) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        props.multiline && styles.multilineFrame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading}
      <BareInput
        style={props.multiline && styles.multilineInput}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
};
