import type * as english from '../en/accounts';
import type { Translated } from '../translated';

export const accounts: Translated<typeof english.accounts> = {};

export const accountRefusals: typeof english.accountRefusals = {};
