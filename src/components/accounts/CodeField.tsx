import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH } from '@/domain/accounts/signInCode';
import { space } from '@/styles/theme';

import { Copy } from '../Copy';
import { FieldFrame, type FieldFrameProps, fieldStyles } from '../FieldFrame';

interface CodeFieldProps extends FieldFrameProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** One unseen input lies over the cells, so paste, autofill and screen readers meet a single field. */
export function CodeField({ value, onChangeText, ...frame }: CodeFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, place) => (
            <View
              key={place}
              style={[
                fieldStyles.box,
                focused && place === value.length && fieldStyles.focused,
                Boolean(frame.error) && fieldStyles.refused,
                styles.cell,
              ]}
            >
              <Copy variant="display" maxFontSizeMultiplier={1.5}>
                {value[place]}
              </Copy>
            </View>
          ))}
        </View>
        {/* No maxLength: it would cut a pasted message before the code is found in it. */}
        <TextInput
          aria-label={frame.label}
          accessibilityHint={frame.error ?? frame.hint}
          autoFocus
          // On Android `caretHidden` also disables the Paste menu.
          caretHidden={Platform.OS !== 'android'}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: space.sm },
  cell: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view that is fully transparent.
  unseen: { opacity: 0.02, color: 'transparent' },
});
