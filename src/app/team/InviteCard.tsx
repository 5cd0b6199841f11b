import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Copy } from '@/components/Copy';
import { useQuickInvitation } from '@/hooks/team/useInvitations';
import { usePartnerIdGuard } from '@/hooks/team/usePartnerIdGuard';
import { space } from '@/styles/theme';

export function InviteCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const withPartnerId = usePartnerIdGuard();
  const quick = useQuickInvitation();
  return (
    <Card>
      <View style={styles.texts}>
        <Copy role="heading" variant="heading">
          {t('team.invite.title')}
        </Copy>
        <Copy variant="small" color="textSecondary">
          {t('team.invite.text')}
        </Copy>
      </View>
      <Button
        icon="link-outline"
        label={t('team.invite.generate')}
        busy={quick.busy}
        onPress={() => withPartnerId(quick.run)}
      />
      <Button
        compact
        look="plain"
        icon="options-outline"
        label={t('team.options.title')}
        onPress={() => withPartnerId(() => navigate('InvitationOptions'))}
        style={styles.options}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: space.xs },
  options: { marginVertical: -space.sm },
});
