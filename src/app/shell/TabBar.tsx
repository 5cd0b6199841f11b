import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Copy } from '@/components/Copy';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Touchable } from '@/components/Touchable';
import { useGlance } from '@/hooks/useGlance';
import { useOnline } from '@/hooks/useNetwork';
import { colors, size, space } from '@/styles/theme';

import type { TabRoutes } from '../routes';

interface TabBarProps {
  current: string | undefined;
  onSelect: (name: keyof TabRoutes) => void;
}

const ICONS = { Home: 'home', Team: 'people', Training: 'school', Map: 'map', Profile: 'person' } as const;

export function TabBar({ current, onSelect }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const online = useOnline();
  const { teamUnread, newsUnread } = useGlance();
  const counts: Partial<Record<keyof TabRoutes, number>> = { Team: teamUnread, Training: newsUnread };
  return (
    <View>
      {!online && <OfflineBanner text={t('common.offlineBanner')} />}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {(Object.keys(ICONS) as (keyof TabRoutes)[]).map((name) => {
          const selected = name === current;
          const color = selected ? 'brandText' : 'textSecondary';
          const label = t(`common.tabs.${name}`);
          const count = counts[name];
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={count ? t('common.withNew', { label, count }) : label}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View>
                <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
                <CountBadge count={count} most={9} style={styles.badge} />
              </View>
              <Copy variant={selected ? 'tag' : 'caption'} color={color} allowFontScaling={false}>
                {label}
              </Copy>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, minHeight: size.control, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  badge: { position: 'absolute', top: -space.xs, left: space.lg },
});
