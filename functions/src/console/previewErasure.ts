import { eraseByPhoneSchema } from '@/domain/console/contracts';

import { findUid } from '../accounts/authUsers';
import { type Callable, callable } from '../common/callable';
import { findGuestUids } from '../privacy/findGuestUids';
import { queryRequestsByPhone } from '../requests/queryRequestsByPhone';
import { findPerson } from './findPerson';

export const previewErasure = (): Callable<'previewErasure'> =>
  callable({
    name: 'previewErasure',
    access: 'support',
    schema: eraseByPhoneSchema,
    handle: async ({ phone }) => {
      const account = await findPerson(await findUid(phone));
      const requests = await queryRequestsByPhone(phone).get();
      const applicantNames = new Set<string>(requests.docs.map((request) => request.get('applicantName')));
      return {
        accountName: account?.fullName ?? null,
        applicantNames: [...applicantNames],
        guestCount: (await findGuestUids(phone)).length,
      };
    },
  });
