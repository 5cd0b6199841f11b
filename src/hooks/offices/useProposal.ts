import { useQuery } from '@tanstack/react-query';

import type { Proposal } from '@/domain/offices/pin';
import { SECOND } from '@/domain/time';
import { call } from '@/services/call';
import { withinPatience } from '@/services/patience';

/** After this, placing the pin by hand is quicker than waiting. */
const PATIENCE = 12 * SECOND;

/** Asks the geocoder once. When the search has ended, an undefined proposal means that it did not answer. */
export function useProposal(address: string): { searching: boolean; proposal: Proposal | null | undefined } {
  const { data, isFetching } = useQuery({
    queryKey: ['geocode', address],
    queryFn: () => withinPatience(call('geocode', { address }), PATIENCE),
    staleTime: Infinity,
  });
  return { searching: isFetching, proposal: data };
}
