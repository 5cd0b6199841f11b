import type { ReactElement } from 'react';

import { Toasts } from '@/components/Toasts';
import { useAccountUpkeep } from '@/hooks/accounts/useAccountUpkeep';
import { useBusinessChatUpkeep } from '@/hooks/businessChats/useBusinessChatUpkeep';
import { useChatUpkeep } from '@/hooks/chat/useChatUpkeep';
import { useConsoleUpkeep } from '@/hooks/console/useConsoleUpkeep';
import { useTeamUpkeep } from '@/hooks/team/useTeamUpkeep';
import { useTrainingUpkeep } from '@/hooks/training/useTrainingUpkeep';
import { useUpkeep } from '@/hooks/useUpkeep';

/** The work that goes on whichever screen is open. */
export function Background(): ReactElement {
  useAccountUpkeep();
  useUpkeep();
  useChatUpkeep();
  useBusinessChatUpkeep();
  useConsoleUpkeep();
  useTeamUpkeep();
  useTrainingUpkeep();
  return <Toasts />;
}
