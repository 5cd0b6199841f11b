import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Facts } from '@/components/Facts';
import { Notice } from '@/components/Notice';
import { STAGE_TONES } from '@/components/team/stageTones';
import { settings } from '@/config/settings';
import type { FirstLinePerson } from '@/domain/team/firstLine';
import { usePersonRemoval } from '@/hooks/team/useFirstLine';
import { useLocale } from '@/hooks/useLocale';
import { formatMoment } from '@/utils/dates';

import { Sheet } from '../shell/Sheet';

interface PersonSheetProps {
  person: FirstLinePerson;
  onClose: () => void;
}

/** What a person's status means, and what moves them on. */
export function PersonSheet({ person, onClose }: PersonSheetProps): ReactElement {
  const { name, status, via, invitationName, updatedAt } = person;
  const { t } = useTranslation();
  const locale = useLocale();
  const removal = usePersonRemoval(person);
  const period = t('consent.days', { count: settings.team.retentionDays });
  return (
    <Sheet title={name} onClose={onClose}>
      <Facts
        facts={[
          ['link-outline', t(`team.firstLine.via.${via}`, { name: invitationName })],
          ['time-outline', formatMoment(updatedAt, locale)],
        ]}
      />
      <Notice
        tone={STAGE_TONES[status]}
        title={t(`team.firstLine.status.${status}`)}
        text={t(`team.firstLine.meaning.${status}`, { period })}
      />
      {status !== 'pending' && (
        <Button look="caution" label={t('team.firstLine.remove')} busy={removal.busy} onPress={removal.run} />
      )}
    </Sheet>
  );
}
