import { randomUUID } from 'node:crypto';

import { codeIn } from '../../support/inbox';
import { envelope } from '../../support/samples';
import type { makeServer, Visitor } from './server';

export function signInSteps({ call, sent }: ReturnType<typeof makeServer>) {
  const ask = (phone: string, visitor: Visitor = {}, more = {}) =>
    call('sendSignInCode', visitor, envelope({ phone, ...more }));
  const verify = (phone: string, code: string, visitor: Visitor = {}, key: string = randomUUID()) =>
    call('verifySignInCode', visitor, { phone, code, key });
  const receive = async (phone: string) => {
    await ask(phone);
    return codeIn(sent.sms.filter(({ to }) => to === phone).at(-1)!);
  };
  const signIn = async (phone: string, visitor: Visitor = {}) => verify(phone, await receive(phone), visitor);
  return { ask, verify, receive, signIn };
}
