import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { Person } from '@/domain/businessChats/businessChat';
import { useRemoveMember } from '@/hooks/businessChats/useMembership';

interface RemoveButtonProps {
  chatId: string;
  person: Person;
  onDone: () => void;
}

export function RemoveButton({ chatId, person, onDone }: RemoveButtonProps): ReactElement {
  const { t } = useTranslation();
  const remove = useRemoveMember(chatId, onDone);
  return (
    <Button
      look="caution"
      icon="person-remove-outline"
      label={t('businessChats.remove.action')}
      busy={remove.busy}
      onPress={() => remove.run(person)}
    />
  );
}
