import { keep } from './keep';

export const outboxStore = keep('outbox', 1, {});
