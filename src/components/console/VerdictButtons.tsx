import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Verdict } from '@/domain/console/decision';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

interface VerdictButtonsProps<Accepting> {
  accepting: Accepting;
  onChoose: (verdict: Accepting | 'rejected') => void;
}

export function VerdictButtons<Accepting extends Verdict>({
  accepting,
  onChoose,
}: VerdictButtonsProps<Accepting>): ReactElement {
  const { t } = useTranslation();
  const label = (verdict: Verdict): string => t(`console.decision.action.${verdict}`);
  return (
    <ButtonRow>
      <Button compact look="caution" label={label('rejected')} onPress={() => onChoose('rejected')} />
      <Button compact look="accept" label={label(accepting)} onPress={() => onChoose(accepting)} />
    </ButtonRow>
  );
}
