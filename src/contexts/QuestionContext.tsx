import { createContext, type ReactElement, type ReactNode, use, useCallback, useState } from 'react';

import { type Question, QuestionDialog } from '@/components/QuestionDialog';

type Ask = (question: Question) => Promise<boolean>;

interface Asked {
  question: Question;
  resolve: (agreed: boolean) => void;
}

const QuestionContext = createContext<Ask>(() => Promise.resolve(false));

/** Each screen and sheet has its own, since iOS shows a dialog only over the modal that it belongs to. */
export function QuestionProvider({ children }: { children: ReactNode }): ReactElement {
  const [asked, setAsked] = useState<Asked | null>(null);
  const ask = useCallback<Ask>(
    (question) =>
      new Promise((resolve) => {
        // The question on show stays, so a tap never answers one that was not read.
        setAsked((shown) => {
          if (shown && shown.resolve !== resolve) resolve(false);
          return shown ?? { question, resolve };
        });
      }),
    [],
  );
  const answer = (agreed: boolean): void => {
    setAsked(null);
    asked?.resolve(agreed);
  };
  return (
    <QuestionContext value={ask}>
      {children}
      {asked && <QuestionDialog question={asked.question} onAnswer={answer} />}
    </QuestionContext>
  );
}

/** Shows a dialog and resolves to whether the person said yes. */
export function useAsk(): Ask {
  return use(QuestionContext);
}
