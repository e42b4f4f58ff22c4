import { countRemainingOffers, offerQuotaSchema } from '@engawa/core';
import { useNow } from '../../hooks/useNow';
import { useRecruiterSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import { interestKeys } from './interestKeys';

/** How many offers the company has left this month. Undefined until it is loaded. */
export function useRemainingOfferCount(): number | undefined {
  const { companyId } = useRecruiterSession();
  const now = useNow();
  const { data: quota } = useLiveDocument({
    queryKey: interestKeys.offerQuota(companyId),
    path: `offerQuotas/${companyId}`,
    schema: offerQuotaSchema,
    isPersisted: true,
  });
  return quota === undefined ? undefined : countRemainingOffers(quota ?? offerQuotaSchema.parse({}), now);
}
