import type * as english from '../en/map';
import type { Translated } from '../translated';

export const map: Translated<typeof english.map> = {};
