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
    // Unchanged fields are not saved, so a restored draft does not revert another user's edit of them.
    const changedEntries = Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(blank[name as keyof Values]),
    );
    if (changedEntries.length === 0) dropDraft(draftId);
    else saveDraft(draftId, Object.fromEntries(changedEntries));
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
