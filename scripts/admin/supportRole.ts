import { Command } from 'commander';

import { formatPhone, isMobile } from '@/domain/phone';
import type { User } from '@/domain/user';

import { findUid } from '../../functions/src/accounts/authUsers';
import { ensureAccount } from '../../functions/src/accounts/ensureAccount';
import { setRole } from '../../functions/src/accounts/setRole';
import { db, entityOf } from '../../functions/src/common/firebase';
import { findUser } from '../../functions/src/console/findPerson';
import { connect } from './connect';
import { phoneFrom } from './readArgument';

const describe = ({ phone, fullName }: User): string =>
  `${formatPhone(phone)} (${fullName || 'not signed in yet'})`;

export const grantSupport = new Command('grant-support')
  .description('give the support role to a phone, even before its first sign-in')
  .argument('<phone...>', 'a mobile number in any format')
  .action(async (words: string[], _: object, command: Command) => {
    const phone = phoneFrom(words);
    if (!isMobile(phone))
      throw new Error(`${formatPhone(phone)} is not a mobile number, so it cannot sign in`);
    connect(command);
    const user = await ensureAccount(phone, 'ru');
    await setRole(user.id, 'support');
    console.log(`${describe(user)} has the support role.`);
  });

export const revokeSupport = new Command('revoke-support')
  .description('take the support role away at once; the account stays a partner’s')
  .argument('<phone...>', 'the agent’s number in any format')
  .action(async (words: string[], _: object, command: Command) => {
    const phone = phoneFrom(words);
    connect(command);
    const user = await findUser(await findUid(phone));
    if (!user) throw new Error(`No account has the phone ${formatPhone(phone)}. See list-support.`);
    await setRole(user.id, 'partner');
    console.log(
      `${describe(user)} ${user.role === 'support' ? 'no longer has' : 'did not have'} the support role.`,
    );
  });

export const listSupport = new Command('list-support')
  .description('list everyone who has the support role')
  .action(async (_: object, command: Command) => {
    connect(command);
    const { docs } = await db().collection('users').where('role', '==', 'support').get();
    console.log(
      docs.map((user) => describe(entityOf<User>(user))).join('\n') || 'Nobody has the support role.',
    );
  });
