// Adds the texts that Home does not need.
import '@/i18n/texts';

import { QueryClientProvider } from '@tanstack/react-query';

import type { Core } from '@/app/shell/Launch';
import { RootNavigator } from '@/app/shell/RootNavigator';
import { PartsContext } from '@/contexts/PartsContext';
import { type Backend, provideBackend } from '@/services/backend';
import { queryClient } from '@/services/queryClient';
import type { Parts } from '@/types/parts';

interface CoreEntry {
  connect: () => Backend;
  parts: Parts;
}

/** Everything that Home does not need in order to be drawn. */
export function createCore({ connect, parts }: CoreEntry): Core {
  provideBackend(connect);
  return function LoadedApp({ asked }) {
    return (
      <PartsContext value={parts}>
        <QueryClientProvider client={queryClient}>
          <RootNavigator asked={asked} />
        </QueryClientProvider>
      </PartsContext>
    );
  };
}
