import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Awaiting } from '@/components/Awaiting';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { KeptListBar } from '@/components/map/KeptListBar';
import { StatePanel } from '@/components/StatePanel';
import { useParts } from '@/contexts/PartsContext';
import { useCentres } from '@/hooks/map/useCentres';
import { useMapFocus } from '@/hooks/map/useMapFocus';
import { useLocale } from '@/hooks/useLocale';

import type { ScreenProps } from '../routes';
import { Screen } from '../shell/Screen';
import { PlacesBrowser } from './PlacesBrowser';

export function MapScreen({ navigation }: ScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const hasMap = useParts().MapView !== null;
  const centres = useCentres();
  const focus = useMapFocus();
  const [searching, setSearching] = useState(false);
  const list = focus.list || !hasMap;
  const { data, status, opened, keptSince, retry } = centres;

  const addOfficeButton = (
    <IconButton
      icon="add"
      color="onBrand"
      label={t('offices.add')}
      onPress={() => navigation.navigate('AddOffice')}
    />
  );

  if (!data && (status === 'offline' || status === 'error')) {
    return (
      <Screen tab title={t('common.tabs.Map')} actions={addOfficeButton}>
        {keptSince ? (
          <StatePanel icon="time-outline" title={t('map.expired.title')} text={t('map.expired.text')}>
            <Button label={t('common.retry')} onPress={retry} />
          </StatePanel>
        ) : (
          <Awaiting live={centres} />
        )}
      </Screen>
    );
  }

  const switchView = (toSearch: boolean): void => {
    setSearching(toSearch);
    focus.pick([]);
    focus.showList(!list);
  };
  const actions = (
    <>
      {list ? (
        addOfficeButton
      ) : (
        <IconButton
          icon="search"
          color="onBrand"
          label={t('map.openSearch')}
          onPress={() => switchView(true)}
        />
      )}
      {hasMap && (
        <IconButton
          icon={list ? 'map-outline' : 'list'}
          color="onBrand"
          label={t(list ? 'map.showMap' : 'map.showList')}
          onPress={() => switchView(false)}
        />
      )}
    </>
  );
  if (searching && !list) setSearching(false);
  return (
    <Screen tab layout="bare" title={t('common.tabs.Map')} actions={opened && actions}>
      {keptSince ? <KeptListBar since={keptSince} locale={locale} onRefresh={retry} /> : null}
      {opened && <PlacesBrowser centres={centres} list={list} searching={searching} />}
    </Screen>
  );
}
