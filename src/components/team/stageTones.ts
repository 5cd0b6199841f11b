import type { FirstLineStatus } from '@/domain/team/firstLine';
import type { Tone } from '@/styles/theme';

export const STAGE_TONES: Record<FirstLineStatus, Tone> = {
  pending: 'waiting',
  registered: 'info',
  joined: 'good',
  rejected: 'bad',
};
