import type { OfficeRefusal } from '@/domain/offices/contracts';

export const offices = {};

export const officeRefusals: Record<OfficeRefusal, string> = {};
