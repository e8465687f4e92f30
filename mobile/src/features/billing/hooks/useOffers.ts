import type { Audience } from '@castles/core/access';
import { mayStartTrial } from '@castles/core/entitlement';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QueryRoot } from '@/services/query/queryClient';
import { billing } from '../services/billing.service';
import type { Offer } from '../types';

/** A trial is offered only where both the store and the account allow one. */
export function useOffers(audience: Audience): UseQueryResult<Offer[]> {
  return useQuery({
    queryKey: [QueryRoot.phone, 'offers'],
    queryFn: () => billing.getOffers(),
    // Prices and eligibility are asked for each time that the Paywall opens.
    gcTime: 0,
    select: (offers) =>
      mayStartTrial(audience) ? offers : offers.map((offer) => ({ ...offer, trialDays: 0 })),
  });
}
