import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { LINK_LOOKS } from '@/components/training/linkLooks';
import { type LinkKey, TRAINING_KEYS, WEB_TILE_KEYS } from '@/domain/links';
import { formatForDialing } from '@/domain/phone';
import { linkNameKey } from '@/domain/training/linkNames';
import { useLinks } from '@/hooks/useLinks';
import { space } from '@/styles/theme';

const PLACES = [
  { place: 'home', keys: [...WEB_TILE_KEYS, 'tollFree'] },
  { place: 'training', keys: TRAINING_KEYS },
] as const;

/** With no scheme, and free to wrap after a slash. */
const readable = (url: string): string => url.replace('https://', '').replaceAll('/', '/\u200b');

export function LinksPane(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const links = useLinks();
  const shown = (key: LinkKey): string =>
    key === 'tollFree' ? formatForDialing(links.getValue(key)) : readable(links.getValue(key));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Notice icon="flash-outline" text={t('training.links.intro')} />
      {PLACES.map(({ place, keys }) => (
        <Fragment key={place}>
          <SectionTitle>{t(`training.links.places.${place}`)}</SectionTitle>
          <Card flush>
            {keys.map((key, index) => (
              <ListRow
                key={key}
                {...LINK_LOOKS[key]}
                title={links.getLabel(key) ?? t(linkNameKey(key))}
                subtitle={shown(key)}
                divided={index > 0}
                onPress={() => navigate('LinkEditor', { link: key })}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg },
});
