import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPhone } from '@/domain/phone';
import type { User } from '@/domain/user';
import { colors, radius, space } from '@/styles/theme';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Copy } from '../Copy';

interface AccountCardProps {
  user: User;
  onEdit: () => void;
}

export function AccountCard({ user, onEdit }: AccountCardProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'accounts.profile' });
  const details = [
    ['phone', formatPhone(user.phone)],
    ['email', user.email],
    ['partnerId', user.partnerId],
  ] as const;
  return (
    <Card flush>
      <LinearGradient colors={[colors.ownBubble, colors.brandWash]} style={styles.cover}>
        <View style={styles.ring}>
          <Avatar name={user.fullName} size={64} />
        </View>
        <View style={styles.names}>
          <Copy role="heading" variant="title" color="onBrand">
            {user.fullName || t('nameless')}
          </Copy>
          <Copy variant="small" color="onBrand">
            {t(`roles.${user.role}`)}
          </Copy>
        </View>
      </LinearGradient>
      <View style={styles.details}>
        {details.map(([name, value]) => (
          <View key={name} style={styles.detail}>
            <Copy variant="small" color="textSecondary">
              {t(name)}
            </Copy>
            <Copy
              selectable
              variant={value ? 'label' : 'small'}
              color={value ? 'text' : 'placeholder'}
              style={styles.value}
            >
              {value ?? t('notSet')}
            </Copy>
          </View>
        ))}
        <Button compact look="secondary" icon="create-outline" label={t('edit')} onPress={onEdit} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  ring: { borderWidth: 3, borderColor: colors.card, borderRadius: radius.pill },
  names: { flex: 1 },
  details: { gap: space.md, padding: space.lg },
  detail: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
  value: { maxWidth: '100%' },
});
