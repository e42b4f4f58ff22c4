import { SendOfferScreen } from '../../screens/interests/SendOfferScreen';
import { WantToTalkScreen } from '../../screens/interests/WantToTalkScreen';
import type { RouteTable } from '../RouteTable';

export type InterestRouteParams = {
  WantToTalk: { companyId: string };
  SendOffer: { studentId: string };
};

export const INTEREST_ROUTES: RouteTable<InterestRouteParams> = {
  WantToTalk: { component: WantToTalkScreen, audience: 'student', path: 'companies/:companyId/want-to-talk' },
  SendOffer: { component: SendOfferScreen, audience: 'recruiter', path: 'students/:studentId/offer' },
};
