import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { screens } from '@/app/screens';
import { Background } from '@/app/shell/Background';
import type { Core } from '@/app/shell/core';
import { PartsContext } from '@/contexts/PartsContext';
import { QuestionProvider } from '@/contexts/QuestionContext';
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

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <PartsContext value={parts}>
        <QueryClientProvider client={queryClient}>
          <QuestionProvider>{children}</QuestionProvider>
        </QueryClientProvider>
      </PartsContext>
    );
  }

  return { screens, Background, Providers };
}
