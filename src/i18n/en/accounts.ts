import type { AccountRefusal } from '@/domain/accounts/contracts';

export const accounts = {};

export const accountRefusals: Record<AccountRefusal, string> = {};
