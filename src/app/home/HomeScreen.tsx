import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { Copy } from '@/components/Copy';
import { Hero } from '@/components/home/Hero';
import { Tile, type TileProps } from '@/components/home/Tile';
import { ListRow } from '@/components/ListRow';
import type { WebTileKey } from '@/domain/links';
import { useGlance } from '@/hooks/useGlance';
import { useGreeting } from '@/hooks/useGreeting';
import { useLinks } from '@/hooks/useLinks';
import { colors, space } from '@/styles/theme';

import { ConsoleCard } from '../console/ConsoleCard';
import { ProjectCard } from '../training/ProjectCard';
import { useOpen } from './useOpen';

/** Drawn from the device's stores alone: nothing that it imports may reach Firebase or the navigator. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigate = useOpen();
  const { top } = useSafeAreaInsets();
  const greeting = useGreeting();
  const links = useLinks();
  const { pendingRequest, supportUnread } = useGlance();

  const webTile = (key: WebTileKey): Pick<TileProps, 'title' | 'hint' | 'onPress'> => {
    const title = links.getLabel(key) ?? t(`home.tiles.${key}.title`);
    return {
      title,
      hint: t(`home.tiles.${key}.hint`),
      onPress: () => navigate('WebSheet', { url: links.getValue(key), title, resume: true }),
    };
  };

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView style={styles.page} contentContainerStyle={styles.content} bounces={false}>
        <Hero greeting={greeting} />
        <View style={styles.cards}>
          <View style={styles.tiles}>
            <Tile icon="log-in-outline" tone="brand" {...webTile('login')} />
            <Tile
              icon="person-add-outline"
              tone="good"
              title={t('home.tiles.registration.title')}
              hint={t('home.tiles.registration.hint')}
              onPress={() => navigate('Registration')}
            />
            <Tile icon="wallet-outline" tone="info" {...webTile('finance')} />
            <Tile icon="bag-handle-outline" tone="accent" {...webTile('products')} />
            <Tile
              icon="call-outline"
              tone="good"
              title={links.getLabel('tollFree') ?? t('home.tiles.tollFree.title')}
              hint={t('home.tiles.tollFree.hint')}
              onPress={() => navigate('CallSupport')}
            />
            <Tile
              icon="chatbubbles-outline"
              tone="brand"
              title={t('home.tiles.chat.title')}
              hint={t(supportUnread ? 'home.newReply' : 'home.tiles.chat.hint')}
              count={supportUnread}
              onPress={() => navigate('SupportChat')}
            />
          </View>
          {pendingRequest && (
            <Card flush>
              <ListRow
                icon="hourglass-outline"
                tone="waiting"
                overline={t('home.pending')}
                title={t(`common.requestKind.${pendingRequest.kind}`)}
                subtitle={pendingRequest.applicantName}
                onPress={() => navigate('MyRequests')}
              />
            </Card>
          )}
          <ConsoleCard />
          <ProjectCard />
        </View>
        <Copy variant="caption" color="textSecondary" centered style={styles.unofficial}>
          {t('home.unofficial')}
        </Copy>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brandLight },
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  cards: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  unofficial: { padding: space.lg },
});
