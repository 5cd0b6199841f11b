import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question } from '@/components/QuestionDialog';
import { showToast } from '@/components/Toasts';
import { useAsk } from '@/contexts/QuestionContext';
import { failureText } from '@/i18n/failureText';

import { useOnline } from './useNetwork';

export interface Action<Input = void> {
  run: (input: Input) => void;
  busy: boolean;
  /** What it is working on, so that a list can mark the right row. */
  busyWith: Input | undefined;
}

interface ActionOptions<Input, Output> {
  /** Asked first. Give one to everything destructive. */
  question?: (input: Input) => Question;
  /** The toast on success. */
  done?: string;
  onDone?: (output: Output, input: Input) => void;
}

/** Something a button does on the server. A second tap while it works is ignored, and a failure is toasted. */
export function useAction<Input = void, Output = unknown>(
  work: (input: Input) => Promise<Output>,
  { question, done, onDone }: ActionOptions<Input, Output> = {},
): Action<Input> {
  const { t } = useTranslation();
  const online = useOnline();
  const ask = useAsk();
  const running = useRef(new Set<string>());
  const mutation = useMutation({
    mutationFn: (input: Input) => work(input),
    onSuccess: (output, input) => {
      if (done) showToast(done);
      onDone?.(output, input);
    },
    onError: (error) => showToast(failureText(error, online, t), 'error'),
    onSettled: (_output, _error, input) => running.current.delete(JSON.stringify([input])),
  });

  const run = async (input: Input): Promise<void> => {
    const task = JSON.stringify([input]);
    if (running.current.has(task)) return;
    running.current.add(task);
    if (!question || (await ask(question(input)))) mutation.mutate(input);
    else running.current.delete(task);
  };
  return {
    run: (input) => void run(input),
    busy: mutation.isPending,
    busyWith: mutation.isPending ? mutation.variables : undefined,
  };
}
