import type { TeamRefusal } from '@/domain/team/contracts';

export const team = {};

export const teamRefusals: Record<TeamRefusal, string> = {};
