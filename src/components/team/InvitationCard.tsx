import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '@/domain/locale';
import { type Invitation, type InvitationState, invitationState } from '@/domain/team/invitation';
import { colors, space, type Tone } from '@/styles/theme';
import { formatDate } from '@/utils/dates';

import { Card } from '../Card';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { Meter } from '../Meter';
import { StatusPill } from '../StatusPill';
import { Touchable } from '../Touchable';
import { CardAction } from './CardAction';

interface InvitationCardProps {
  invitation: Invitation;
  now: number;
  locale: Locale;
  revoking: boolean;
  onLabel: () => void;
  onShare: () => void;
  onCopy: () => void;
  onQr: () => void;
  onRevoke: () => void;
}

const TONES: Record<InvitationState, Tone> = {
  active: 'good',
  usedUp: 'brand',
  revoked: 'quiet',
  expired: 'quiet',
};

export function InvitationCard(props: InvitationCardProps): ReactElement {
  const { invitation, now, locale, revoking, onLabel, onShare, onCopy, onQr, onRevoke } = props;
  const { code, label, uses, maxUses, expiresAt } = invitation;
  const { t } = useTranslation();
  const state = invitationState(invitation, now);
  const active = state === 'active';
  const usesText = t('team.invite.uses', { uses, maxUses });
  return (
    <View role="group" aria-label={code}>
      <Card>
        <View style={styles.heading}>
          <Touchable
            aria-label={`${label ?? code}. ${t('team.options.editLabel')}`}
            onPress={() => onLabel()}
            style={styles.names}
          >
            <View style={styles.name}>
              <Copy
                variant="strong"
                color={active ? 'text' : 'textSecondary'}
                style={label ? styles.label : styles.code}
              >
                {label ?? code}
              </Copy>
              <Icon name="create-outline" size={16} color="textSecondary" />
            </View>
            {label ? (
              <Copy variant="caption" color="textSecondary" style={styles.code}>
                {code}
              </Copy>
            ) : null}
          </Touchable>
          <View>
            <StatusPill label={t(`team.invite.state.${state}`)} tone={TONES[state]} />
          </View>
        </View>
        <View style={styles.progress}>
          <Meter label={usesText} share={uses / maxUses} style={!active && styles.faded} />
          <View style={styles.facts}>
            <Copy variant="small" color="textSecondary">
              {usesText}
            </Copy>
            {(active || state === 'expired') && (
              <Copy variant="small" color="textSecondary">
                {t(active ? 'team.invite.expires' : 'team.invite.ended', {
                  date: formatDate(expiresAt, locale),
                })}
              </Copy>
            )}
          </View>
        </View>
        {active && (
          <View style={styles.actions}>
            <CardAction icon="share-social-outline" label={t('common.share')} onPress={onShare} />
            <CardAction icon="copy-outline" label={t('common.copy')} onPress={onCopy} />
            <CardAction icon="qr-code-outline" label={t('team.invite.qr')} onPress={onQr} />
            <CardAction
              icon="close-circle-outline"
              color="danger"
              label={t('team.invite.revoke')}
              busy={revoking}
              onPress={onRevoke}
            />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.xs },
  names: { flex: 1, justifyContent: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
  code: { flexShrink: 1, letterSpacing: 0.6 },
  progress: { gap: space.sm },
  faded: { opacity: 0.5 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.lg,
    marginBottom: -space.lg,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
