import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { StatePanel } from '@/components/StatePanel';
import type { OpenedInvitation } from '@/domain/team/invitation';
import type { Action } from '@/hooks/useAction';

interface JoinOfferProps {
  standing: OpenedInvitation['standing'];
  join: Action;
  /** For someone who has an account here, but may not be registered with the company. */
  onRegister?: () => void;
}

const LOOKS = {
  free: { icon: 'people-outline', tone: 'brand' },
  owner: { icon: 'link-outline', tone: 'good' },
  member: { icon: 'checkmark', tone: 'good' },
  sponsored: { icon: 'person-outline', tone: 'quiet' },
} as const;

/** What an invitation means to a signed-in partner. */
export function JoinOffer({ standing, join, onRegister }: JoinOfferProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTeam = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Team' }));
  return (
    <>
      <StatePanel
        {...LOOKS[standing]}
        title={t(`team.invitation.standing.${standing}.title`)}
        text={t(`team.invitation.standing.${standing}.text`)}
      />
      {standing === 'free' ? (
        <Button label={t('team.invitation.join')} busy={join.busy} onPress={join.run} />
      ) : (
        <Button label={t('team.invitation.openTeam')} onPress={openTeam} />
      )}
      {onRegister && standing !== 'sponsored' && (
        <Button look="secondary" label={t('team.invitation.notRegistered')} onPress={onRegister} />
      )}
    </>
  );
}
