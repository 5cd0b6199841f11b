import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { StatePanel } from '@/components/StatePanel';
import { VirtualList } from '@/components/VirtualList';
import { countryName, searchCountries } from '@/domain/countries';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/styles/theme';

import { Sheet } from '../shell/Sheet';

interface CountryPickerProps {
  selected: string;
  onPick: (code: string) => void;
  onClose: () => void;
}

export function CountryPicker({ selected, onPick, onClose }: CountryPickerProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [typed, setTyped] = useState('');
  const codes = searchCountries(typed, locale);
  const pick = (code: string | undefined): void => {
    if (!code) return;
    onPick(code);
    onClose();
  };
  return (
    <Sheet tall title={t('requests.form.country')} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label={t('requests.form.searchCountry')}
          value={typed}
          onChangeText={setTyped}
          onSubmit={() => typed && pick(codes[0])}
        />
      </View>
      <VirtualList
        // A new search starts at the top.
        key={typed}
        data={codes}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: code }) => (
          <ListRow
            divided
            title={countryName(code, locale)}
            choice={{ role: 'radio', checked: code === selected }}
            onPress={() => pick(code)}
          />
        )}
        ListEmptyComponent={
          <StatePanel
            icon="earth-outline"
            title={t('common.nothingFound')}
            text={t('requests.form.noCountry')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
