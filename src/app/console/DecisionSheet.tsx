import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { LinkField } from '@/components/console/LinkField';
import { type ReadyNote, ReadyNotes } from '@/components/console/ReadyNotes';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import type { RefusalReason } from '@/domain/refusals';
import { type DecisionOptions, useDecisionForm } from '@/hooks/console/useDecisionForm';

import { FormFailure } from '../shell/FormFailure';
import { Sheet } from '../shell/Sheet';

interface DecisionSheetProps extends DecisionOptions {
  title: string;
  readyNotes?: ReadyNote[];
  /** What is being decided. */
  children?: ReactNode;
}

const TOO_LATE: RefusalReason[] = [
  'alreadyProcessed',
  'alreadyApproved',
  'alreadyRejected',
  'alreadyWithdrawn',
  'notFound',
];

/** Decides a request or an office with a note. Render it beside a live list: a row goes when anyone decides it. */
export function DecisionSheet({ title, readyNotes, children, ...options }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { verdict, needsLink, onClose } = options;
  const form = useDecisionForm(options);
  const { failure, values } = form;
  const rejecting = verdict === 'rejected';

  const addToNote = (text: string): void => {
    if (!values.note.includes(text)) form.set('note', `${values.note} ${text}`.trim());
  };

  return (
    <Sheet title={title} onClose={onClose}>
      {failure?.reason && TOO_LATE.includes(failure.reason) ? (
        <>
          <Notice tone="bad" title={failure.text} text={t('console.decision.tooLate')} />
          <Button look="secondary" label={t('console.decision.understood')} onPress={onClose} />
        </>
      ) : (
        <>
          {children}
          {needsLink && <LinkField label={t('console.decision.link')} {...form.field('link')} />}
          <TextField
            multiline
            label={t(rejecting ? 'console.decision.reason' : 'console.decision.note')}
            hint={t('console.decision.noteHint')}
            {...form.field('note')}
          />
          {readyNotes && <ReadyNotes notes={readyNotes} onPick={addToNote} />}
          <FormFailure failure={failure} />
          <Button
            look={rejecting ? 'destroy' : 'accept'}
            label={t(`console.decision.action.${verdict}`)}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      )}
    </Sheet>
  );
}
