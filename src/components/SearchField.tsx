import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors } from '@/styles/theme';

import { fieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, focused && fieldStyles.focused, styles.box]}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={fieldStyles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="placeholder"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, paddingRight: 0, backgroundColor: colors.card },
});
