import type * as english from '../en/team';
import type { Translated } from '../translated';

export const team: Translated<typeof english.team> = {};

export const teamRefusals: typeof english.teamRefusals = {};
