import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/styles/theme';

import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

interface SponsorRowProps {
  /** What this partner is to the reader. */
  caption: string;
  name: string;
  partnerId: string | null;
  /** For a white page, where no card is around it. */
  framed?: boolean;
  trailing?: ReactNode;
}

export function SponsorRow({ caption, name, partnerId, framed, trailing }: SponsorRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={caption} style={framed && styles.frame}>
      <ListRow
        leading={<Avatar name={name} size={48} />}
        overline={caption}
        title={name || t('team.unnamed')}
        subtitle={partnerId && t('team.partnerId', { id: partnerId })}
        trailing={trailing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.brandWash, borderRadius: radius.card },
});
