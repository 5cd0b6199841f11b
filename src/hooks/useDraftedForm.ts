import { useEffect, useState } from 'react';

import { dropDraft, readDraft, saveDraft } from '@/stores/drafts';

import { type Form, type FormOptions, useForm } from './useForm';

export interface DraftedForm<Values> extends Form<Values> {
  /** Whether it opened with what was typed on an earlier visit. */
  restored: boolean;
  clear: () => void;
}

/** A form that keeps what is typed, across restarts, until it is sent or cleared. */
export function useDraftedForm<Values extends object, Input>(
  draftId: string,
  { initial, schema, send }: FormOptions<Values, Input>,
): DraftedForm<Values> {
  const [blank] = useState(initial);
  const [draft, setDraft] = useState(() => readDraft<Values>(draftId));
  const form = useForm<Values, Input>({
    initial: { ...blank, ...draft },
    schema,
    send: async (input) => {
      await send(input);
      dropDraft(draftId);
    },
  });

  const { values } = form;
  useEffect(() => {
    if (JSON.stringify(values) === JSON.stringify(blank)) dropDraft(draftId);
    else saveDraft(draftId, values);
  }, [blank, draftId, values]);

  return {
    ...form,
    restored: draft !== undefined,
    clear: () => {
      setDraft(undefined);
      form.reset(blank);
    },
  };
}
