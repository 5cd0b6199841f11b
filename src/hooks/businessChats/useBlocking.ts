import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/businessChats/businessChat';
import { changeBlocked } from '@/services/businessChats/blocking';

import { type Action, useAction } from '../useAction';
import { useSession } from '../useSession';

const NO_ONE: string[] = [];

interface Blocking {
  block: Action<Person>;
  unblock: Action<Person>;
  unblockAll: Action;
}

export function useBlockedIds(): string[] {
  return useSession().user?.blockedIds ?? NO_ONE;
}

export function useBlocking(onChanged?: () => void): Blocking {
  const { t } = useTranslation();
  const onDone = (): void => onChanged?.();
  const undone = { done: t('businessChats.block.undone'), onDone };
  return {
    block: useAction(({ uid }: Person) => changeBlocked((ids) => [...ids, uid]), {
      question: ({ name }) => ({
        title: t('businessChats.block.title'),
        text: t('businessChats.block.text', { name }),
        action: t('businessChats.block.action'),
        destructive: true,
      }),
      done: t('businessChats.block.done'),
      onDone,
    }),
    unblock: useAction(({ uid }: Person) => changeBlocked((ids) => ids.filter((id) => id !== uid)), undone),
    unblockAll: useAction(() => changeBlocked(() => []), {
      ...undone,
      question: () => ({
        title: t('businessChats.block.undoAllTitle'),
        text: t('businessChats.block.undoAllText'),
        action: t('businessChats.block.undo'),
      }),
    }),
  };
}
