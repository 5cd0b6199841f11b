import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { Person } from '@/domain/businessChats/businessChat';
import { useBlockedIds, useBlocking } from '@/hooks/businessChats/useBlocking';

interface BlockButtonProps {
  person: Person;
  onDone: () => void;
}

export function BlockButton({ person, onDone }: BlockButtonProps): ReactElement {
  const { t } = useTranslation();
  const blocked = useBlockedIds().includes(person.uid);
  const { block, unblock } = useBlocking(onDone);
  return (
    <Button
      look={blocked ? 'secondary' : 'caution'}
      icon={blocked ? 'eye-outline' : 'ban-outline'}
      label={t(blocked ? 'businessChats.block.undo' : 'businessChats.block.action')}
      busy={block.busy || unblock.busy}
      onPress={() => (blocked ? unblock : block).run(person)}
    />
  );
}
