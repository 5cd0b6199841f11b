import type * as english from '../en/offices';
import type { Translated } from '../translated';

export const offices: Translated<typeof english.offices> = {};

export const officeRefusals: typeof english.officeRefusals = {};
