import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Copy } from '@/components/Copy';
import { Facts } from '@/components/Facts';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { appVersion, settings } from '@/config/settings';
import { useHandOff } from '@/hooks/useHandOff';
import { colors, radius, space } from '@/styles/theme';

import mark from '../../../assets/mark.png';
import { Screen } from '../shell/Screen';

const CREDITS = [
  { source: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org/about.html' },
  { source: 'openStreetMap', name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { source: 'mapbox', name: 'Mapbox', url: 'https://www.mapbox.com/about/maps' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { open } = useHandOff();
  const { name: teamName, operatorName, operatorAddress, operatorEmail } = settings.team;
  return (
    <Screen title={t('accounts.about.title')} offlineText={null}>
      <View style={styles.identity}>
        <View style={styles.icon}>
          <Image aria-hidden source={mark} style={styles.mark} />
        </View>
        <Copy role="heading" variant="display">
          {t('common.appName')}
        </Copy>
        <Copy selectable variant="small" color="textSecondary">
          {t('accounts.about.version', { version: appVersion })}
        </Copy>
      </View>
      <Notice
        title={t('accounts.about.unofficial.title')}
        text={t('accounts.about.unofficial.text', { name: teamName })}
      />
      <Card title={t('accounts.about.operator')}>
        <Facts
          facts={[
            ['business-outline', operatorName],
            ['location-outline', operatorAddress],
            ['mail-outline', operatorEmail],
          ]}
        />
      </Card>
      <Card flush title={t('accounts.about.credits')}>
        {CREDITS.map(({ source, name, url }, index) => (
          <ListRow
            key={source}
            divided={index > 0}
            title={name}
            subtitle={t(`accounts.about.${source}`)}
            trailing={<Icon name="open-outline" size={20} color="textSecondary" />}
            onPress={() => open(url)}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: space.sm },
  icon: {
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.brand,
  },
  mark: { width: 56, height: 56 },
});
