import { useQuery } from '@tanstack/react-query';

import { type Proposal, proposeTown } from '@/domain/offices/pin';
import { SECOND } from '@/domain/time';
import { call } from '@/services/call';
import { withinPatience } from '@/services/patience';

/** After this, placing the pin by hand is quicker than waiting. */
const PATIENCE = 12 * SECOND;

/** Asks the geocoder once. In an outage the device looks for the town itself, and with none gives undefined. */
export function useProposal(address: string): { searching: boolean; proposal: Proposal | null | undefined } {
  const { data, isError, isFetching } = useQuery({
    queryKey: ['geocode', address],
    queryFn: () => withinPatience(call('geocode', { address }), PATIENCE),
    staleTime: Infinity,
  });
  return { searching: isFetching, proposal: isError ? (proposeTown(address) ?? undefined) : data };
}
