import { boolean, type InferType, object } from 'yup';

import {
  choiceField,
  httpsUrlField,
  idField,
  lineField,
  optional,
  paragraphsField,
  phoneField,
} from '../fields';
import { LINK_KEYS, type LinkItem } from '../links';
import { MAX_POST_LENGTH } from './news';

const MAX_LABEL_LENGTH = 40;

export const postContentSchema = object({
  title: lineField(MAX_POST_LENGTH.title),
  text: paragraphsField(MAX_POST_LENGTH.text),
  link: optional(httpsUrlField()),
  project: boolean().strict().required(),
});

/** A new post's id is its idempotency key. */
export const postIdSchema = object({ id: idField() });
export const postSchema = postContentSchema.concat(postIdSchema);

export const linkSchema = object({
  key: choiceField(LINK_KEYS),
  value: httpsUrlField().when('key', ([key], url) => (key === 'tollFree' ? phoneField() : url)),
  label_ru: lineField(MAX_LABEL_LENGTH),
  label_en: lineField(MAX_LABEL_LENGTH),
});

export interface TrainingCallables {
  publishPost: { input: InferType<typeof postSchema>; output: null };
  editPost: { input: InferType<typeof postSchema>; output: null };
  deletePost: { input: InferType<typeof postIdSchema>; output: null };
  saveLink: { input: LinkItem; output: null };
}

export type TrainingRefusal = 'tooManyProjects';
