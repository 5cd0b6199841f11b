import { eraseByPhoneSchema } from '@/domain/console/contracts';

import { findUid } from '../accounts/authUsers';
import { type Callable, callable } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { refusal } from '../common/refusal';
import { erasePerson } from '../privacy/erasePerson';
import { erasePhone } from '../privacy/erasePhone';
import { findGuestUids } from '../privacy/findGuestUids';
import { findUser } from './findPerson';
import { newActionRecord, stampAction } from './supportActions';

export const eraseByPhone = ({ settings: { team } }: Dependencies): Callable<'eraseByPhone'> =>
  callable({
    name: 'eraseByPhone',
    access: 'support',
    schema: eraseByPhoneSchema,
    handle: async ({ phone }, { uid }) => {
      // Only the operator takes the role away, so one agent cannot lock out another.
      if ((await findUser(await findUid(phone)))?.role === 'support') throw refusal('agentsPhone');
      // The record has no target, since the phone is among what must go.
      await newActionRecord().create(stampAction(team, { agentUid: uid, action: 'erased', target: null }));
      // First, because guests are found through the requests that erasePhone deletes.
      for (const guestUid of await findGuestUids(phone)) await erasePerson(team, guestUid);
      await erasePhone(team, phone);
      return null;
    },
  });
