import { type LinkKey, TRAINING_KEYS } from '../links';

export type TrainingKey = (typeof TRAINING_KEYS)[number];
type NameKey =
  `training.resources.${TrainingKey}.title` | `home.tiles.${Exclude<LinkKey, TrainingKey>}.title`;

export const isTrainingKey = (key: LinkKey): key is TrainingKey => TRAINING_KEYS.includes(key as TrainingKey);

/** The text that names a link until support gives it a label. */
export const linkNameKey = (key: LinkKey): NameKey =>
  isTrainingKey(key) ? `training.resources.${key}.title` : `home.tiles.${key}.title`;
