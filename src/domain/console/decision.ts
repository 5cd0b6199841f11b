import { object } from 'yup';

import type { InputSchema } from '../checkInput';
import { httpsUrlField, optional, paragraphsField } from '../fields';

const MAX_NOTE_LENGTH = 1000;

export type Verdict = 'processed' | 'approved' | 'rejected';

/** What the submitter is told beside the verdict. */
export interface Answer {
  note: string | null;
  link: string | null;
}

type NoteField = ReturnType<typeof paragraphsField | typeof optional>;

/** A rejection has to say why. */
export const noteField = (verdict: unknown): NoteField =>
  verdict === 'rejected' ? paragraphsField(MAX_NOTE_LENGTH) : optional(paragraphsField(MAX_NOTE_LENGTH));

export const answerSchema = (verdict: Verdict, needsLink: boolean): InputSchema<Answer> =>
  object({ link: needsLink ? httpsUrlField() : optional(httpsUrlField()), note: noteField(verdict) });
