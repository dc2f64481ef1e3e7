import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../styles/colors';
import { MAX_FONT_SCALE, typography } from '../../styles/typography';
import { FormField, inputStyles } from './FormField';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyles.box,
          styles.text,
          isFocused && inputStyles.focused,
          errorMessage !== undefined && inputStyles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it pushes single-line input text off centre.
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
