import type { LinkKey } from '@/domain/links';
import type { Tone } from '@/styles/theme';

import type { IconName } from '../Icon';

export const LINK_LOOKS: Record<LinkKey, { icon: IconName; tone: Tone }> = {
  login: { icon: 'log-in-outline', tone: 'brand' },
  finance: { icon: 'wallet-outline', tone: 'info' },
  products: { icon: 'bag-handle-outline', tone: 'accent' },
  tollFree: { icon: 'call-outline', tone: 'good' },
  video: { icon: 'play-circle-outline', tone: 'bad' },
  photo: { icon: 'camera-outline', tone: 'accent' },
  channel: { icon: 'paper-plane-outline', tone: 'info' },
};
