import type { OfficeSubmission } from '@/domain/offices/office';
import type { RegistrationRequest } from '@/domain/requests/request';
import type { Watch } from '@/types/live';

import { watchOwnRequests } from '../requests';
import { watchOffices } from './offices';

export type OwnSubmission = RegistrationRequest | OfficeSubmission;

/** A person's newest requests and offices as one list. Either kind may fill it, so `count` of each are read. */
export function watchOwnSubmissions(uid: string, count: number): Watch<OwnSubmission[]> {
  return (onValue, onError) => {
    const watches: Watch<OwnSubmission[]>[] = [
      watchOwnRequests(uid, count),
      watchOffices({ submittedBy: uid }, count),
    ];
    const heard = new Map<number, OwnSubmission[]>();
    const stops = watches.map((watch, index) =>
      watch((items) => {
        heard.set(index, items);
        if (heard.size < watches.length) return;
        onValue(
          [...heard.values()]
            .flat()
            .sort((one, other) => other.createdAt - one.createdAt)
            .slice(0, count),
        );
      }, onError),
    );
    return () => stops.forEach((stop) => stop());
  };
}
