import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/styles/theme';

import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, trailing, onFocus, onBlur, style, ...input } = props;
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={[fieldStyles.box, focused && fieldStyles.focused, Boolean(error) && fieldStyles.refused]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.brandText}
          {...input}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[fieldStyles.input, input.multiline && styles.paragraphs, style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  paragraphs: { minHeight: 112, textAlignVertical: 'top' },
});
