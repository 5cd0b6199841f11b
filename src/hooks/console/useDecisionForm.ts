import { type Answer, answerSchema, type Verdict } from '@/domain/console/decision';

import { type DraftedForm, useDraftedForm } from '../useDraftedForm';
import { recountWaiting } from './useWaiting';

export interface DecisionOptions {
  /** The submission's id. What is typed is kept under it until the decision is made. */
  id: string;
  verdict: Verdict;
  needsLink?: boolean;
  send: (answer: Answer) => Promise<unknown>;
  onClose: () => void;
}

export function useDecisionForm(options: DecisionOptions): DraftedForm<Record<keyof Answer, string>> {
  const { id, verdict, needsLink = false, send, onClose } = options;
  return useDraftedForm(`decision.${id}.${verdict}`, {
    initial: { link: '', note: '' },
    schema: answerSchema(verdict, needsLink),
    send: async (answer) => {
      await send(answer).finally(recountWaiting);
      onClose();
    },
  });
}
