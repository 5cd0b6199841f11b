import type { Waiting } from '@/domain/console/waiting';
import type { RegistrationRequest } from '@/domain/requests/request';

import { keep } from './keep';

export interface Glance {
  pendingRequest: Pick<RegistrationRequest, 'kind' | 'applicantName'> | null;
  supportUnread: number;
  teamUnread: number;
  newsUnread: number;
  /** For a support agent. */
  waiting: Waiting | null;
}

/** What Home and the tab bar show at a glance. Background listeners write it, so they never wait. */
export const glanceStore = keep<Glance>('glance', 1, {
  pendingRequest: null,
  supportUnread: 0,
  teamUnread: 0,
  newsUnread: 0,
  waiting: null,
});
