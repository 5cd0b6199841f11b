import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Invitation } from '@/domain/team/invitation';
import { colors, space } from '@/styles/theme';

import { Copy } from '../Copy';

interface InvitationQrProps {
  invitation: Pick<Invitation, 'code' | 'url'>;
}

const QR_SIZE = 232;

export function InvitationQr({ invitation: { code, url } }: InvitationQrProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <View accessible role="img" aria-label={t('team.invite.qr')} style={styles.quietZone}>
        <QRCode value={url} size={QR_SIZE} color={colors.onBrand} backgroundColor={colors.card} />
      </View>
      <Copy variant="display" selectable maxFontSizeMultiplier={1.2} style={styles.code}>
        {code}
      </Copy>
      <Copy variant="small" color="textSecondary" centered>
        {t('team.invite.qrHint')}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.xs },
  quietZone: { padding: space.lg },
  code: { letterSpacing: 2 },
});
