import { randomInt, randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import { type AccountRefusal, sendSignInCodeSchema } from '@/domain/accounts/contracts';
import { CODE_LENGTH, RESEND_AFTER, TRIES_PER_CODE } from '@/domain/accounts/signInCode';
import type { Team } from '@/domain/settings';
import { DAY, SECOND } from '@/domain/time';
import { textsIn } from '@/i18n/texts';

import { type Callable, callable } from '../common/callable';
import { reserve } from '../common/counters';
import type { Dependencies } from '../common/dependencies';
import { db, entityOf } from '../common/firebase';
import { refusal } from '../common/refusal';
import { DeliveryTimeoutError } from '../delivery/senders';
import { findUid } from './authUsers';
import { type CodeRecord, codeRecordOf, hashOf, type SentCode } from './codeRecord';
import { dailyQuota, newPhonesQuota } from './signInQuotas';

type Turn = 'taken' | AccountRefusal | { seconds: number; lastCodeStands: boolean };

const NOTHING_TO_SPEND = (): void => {};

/** Lets one call a minute go on to send, within the caps. */
async function takeTurn(team: Team, phone: string, address: string | null): Promise<Turn> {
  const hasAccount = (await findUid(phone)) !== null;
  return db().runTransaction<Turn>(async (transaction) => {
    const now = Date.now();
    const { askedAt, code } = entityOf<CodeRecord>(await transaction.get(codeRecordOf(phone))) ?? {};
    if (askedAt && now < askedAt + RESEND_AFTER) {
      const lastCodeStands = code !== undefined && code.sentAt >= askedAt && code.wrongTries < TRIES_PER_CODE;
      return { seconds: Math.ceil((askedAt + RESEND_AFTER - now) / SECOND), lastCodeStands };
    }

    const phoneCaps = ['codesADayPerPhone', 'wrongGuessesADayPerPhone'] as const;
    const phoneQuotas = phoneCaps.map((cap) => dailyQuota(team, cap, phone));
    if (!(await reserve(transaction, phoneQuotas))) return 'phoneDailyLimit';
    const spendForAddress = address
      ? await reserve(transaction, [dailyQuota(team, 'codesADayPerAddress', address)])
      : NOTHING_TO_SPEND;
    if (!spendForAddress) return 'addressDailyLimit';
    const spendOverall = hasAccount ? NOTHING_TO_SPEND : await reserve(transaction, [newPhonesQuota()]);
    if (!spendOverall) return 'signInBusy';

    spendForAddress();
    spendOverall();
    const waiting = { askedAt: Timestamp.fromMillis(now), expireAt: Timestamp.fromMillis(now + DAY) };
    transaction.set(codeRecordOf(phone), waiting, { merge: true });
    return 'taken';
  });
}

/** Runs once the SMS is out, so an outage neither voids the last code nor uses up the phone's day. */
function storeCode(
  team: Team,
  phone: string,
  digits: string,
  consent: Pick<SentCode, 'consentVersion' | 'locale'>,
): Promise<void> {
  const id = randomUUID();
  const sentAt = Timestamp.fromMillis(Date.now());
  const code = { ...consent, id, hash: hashOf(id, digits), sentAt, wrongTries: 0, usedBy: null };
  return db().runTransaction(async (transaction) => {
    const spend = await reserve(transaction, [dailyQuota(team, 'codesADayPerPhone', phone)]);
    spend?.();
    transaction.update(codeRecordOf(phone), { code });
  });
}

export const sendSignInCode = ({ settings: { team }, sms }: Dependencies): Callable<'sendSignInCode'> =>
  callable({
    name: 'sendSignInCode',
    access: 'anyone',
    schema: sendSignInCodeSchema,
    handle: async ({ phone, consentVersion, locale }, { address }) => {
      const turn = await takeTurn(team, phone, address);
      if (typeof turn === 'object') {
        // A repeat after a lost reply leads on to the code that is already on its way.
        if (turn.lastCodeStands) return { resendInSeconds: turn.seconds };
        throw refusal('resendTooSoon', { values: { seconds: turn.seconds } });
      }
      if (turn !== 'taken') throw refusal(turn);

      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      try {
        await sms({ to: phone, text: textsIn(locale)('accounts.sms', { code }) });
      } catch (error) {
        logError('Sending the sign-in SMS failed', { cause: String(error).replaceAll(code, '…') });
        // After a timeout the SMS may still arrive, so its code must be stored.
        if (!(error instanceof DeliveryTimeoutError)) {
          await codeRecordOf(phone).update({ askedAt: null });
          throw refusal('smsUnavailable');
        }
      }
      await storeCode(team, phone, code, { consentVersion, locale });
      return { resendInSeconds: RESEND_AFTER / SECOND };
    },
  });
