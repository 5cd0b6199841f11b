import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cityLabel, searchCities } from '@/domain/cities/cities';
import type { Locale } from '@/domain/locale';
import { size, space } from '@/styles/theme';

import { Chips } from '../Chips';
import { Copy } from '../Copy';

interface TownSuggestionsProps {
  typed: string;
  country: string;
  locale: Locale;
  onPick: (town: string) => void;
}

const MOST_SUGGESTIONS = 6;

/** Keeps one height whatever it shows, so the fields below never move under a finger. */
export function TownSuggestions({ typed, country, locale, onPick }: TownSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  // Null at first: the form is drawn before the city list is read.
  const name = useDeferredValue<string | null>(typed.split(',')[0] ?? '', null);
  const towns = useMemo(
    () =>
      name === null
        ? []
        : [...new Set(searchCities(name, MOST_SUGGESTIONS, country).map((city) => cityLabel(city, locale)))],
    [name, country, locale],
  );
  return (
    <View style={styles.row}>
      {towns.length > 0 && (
        <Chips
          label={t('requests.form.towns')}
          options={towns.map((town) => ({ value: town, label: town }))}
          selected={typed}
          onSelect={onPick}
        />
      )}
      {towns.length === 0 && name ? (
        <Copy variant="caption" color="textSecondary">
          {t('requests.form.anyTown')}
        </Copy>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, justifyContent: 'center', marginVertical: -space.sm },
});
