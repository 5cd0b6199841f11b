import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Copy } from '@/components/Copy';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { StatePanel } from '@/components/StatePanel';
import { type City, findUnambiguousCity, searchCities } from '@/domain/cities/cities';
import { countryName } from '@/domain/countries';
import type { PositionFault } from '@/hooks/map/usePosition';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/styles/theme';

import { Sheet } from '../shell/Sheet';

interface CitySheetProps {
  reason: PositionFault | 'chosen';
  onPick: (city: City) => void;
  onClose: () => void;
}

const MOST_CITIES = 20;

export function CitySheet({ reason, onPick, onClose }: CitySheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [typed, setTyped] = useState('');
  const searching = typed.trim() !== '';
  const cities = searchCities(typed, MOST_CITIES, searching ? undefined : 'RU');
  const submitSearch = (): void => {
    const city = findUnambiguousCity(typed, cities);
    if (city) onPick(city);
  };
  return (
    <Sheet tall title={t('map.city.title')} onClose={onClose}>
      <View style={styles.top}>
        {reason !== 'chosen' && (
          <Notice
            icon="navigate-outline"
            text={`${t(`map.position.${reason}`)} ${t('map.position.chooseCity')}`}
          />
        )}
        <SearchField
          label={t('map.city.search')}
          value={typed}
          onChangeText={setTyped}
          onSubmit={submitSearch}
        />
      </View>
      <ScrollView key={typed} tabIndex={0} keyboardShouldPersistTaps="handled">
        {cities.map((city) => (
          <ListRow
            key={`${city.lat} ${city.lng}`}
            divided
            title={city.name[locale]}
            subtitle={[city.region?.[locale], countryName(city.country, locale)].filter(Boolean).join(', ')}
            onPress={() => onPick(city)}
          />
        ))}
        {cities.length === 0 && (
          <StatePanel icon="earth-outline" title={t('common.nothingFound')} text={t('map.city.none')} />
        )}
        <Copy variant="caption" color="textSecondary" centered style={styles.credit}>
          {t('map.city.credit')}
        </Copy>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  credit: { padding: space.lg },
});
