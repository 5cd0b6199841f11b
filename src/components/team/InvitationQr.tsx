import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import type { Invitation } from '@/domain/team/invitation';
import { colors, space } from '@/styles/theme';

import { Copy } from '../Copy';

interface InvitationQrProps {
  invitation: Pick<Invitation, 'code' | 'url'>;
}

const SIDE = 272;
/** The blank margin, in modules, that the standard asks for. */
const QUIET_ZONE = 4;

export function InvitationQr({ invitation: { code, url } }: InvitationQrProps): ReactElement {
  const { t } = useTranslation();
  const { data, size } = encode(url, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View style={styles.panel}>
      <View accessible role="img" aria-label={t('team.invite.qr')}>
        <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
          <Path d={squares.join('')} fill={colors.onBrand} />
        </Svg>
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
  code: { letterSpacing: 2 },
});
