import { CODE_LIFE, TRIES_PER_CODE } from '@/domain/accounts/signInCode';
import type { InputOf } from '@/domain/callables';
import type { RefusalDetails } from '@/domain/refusals';
import type { Team } from '@/domain/settings';

import { reserve } from '../common/counters';
import { db, entityOf } from '../common/firebase';
import { type CodeRecord, codeRecordOf, hashOf, type SentCode } from './codeRecord';
import { dailyQuota } from './signInQuotas';

/** Judges one guess. A refusal is returned, since throwing would roll back the count of tries. */
export function redeemCode(
  team: Team,
  { phone, code: guess, key }: InputOf<'verifySignInCode'>,
): Promise<SentCode | RefusalDetails> {
  const record = codeRecordOf(phone);
  return db().runTransaction<SentCode | RefusalDetails>(async (transaction) => {
    const code = entityOf<CodeRecord>(await transaction.get(record))?.code;
    if (!code || Date.now() >= code.sentAt + CODE_LIFE) return { reason: 'codeExpired' };
    const right = hashOf(code.id, guess) === code.hash;
    const usedBy = hashOf(code.id, key);
    if (code.usedBy) return right && code.usedBy === usedBy ? code : { reason: 'codeExpired' };
    if (code.wrongTries >= TRIES_PER_CODE) return { reason: 'codeOverTried' };

    const spendGuess = await reserve(transaction, [dailyQuota(team, 'wrongGuessesADayPerPhone', phone)]);
    if (!spendGuess) return { reason: 'phoneDailyLimit' };
    if (right) {
      transaction.update(record, { 'code.usedBy': usedBy, askedAt: null });
      return code;
    }
    spendGuess();
    transaction.update(record, { 'code.wrongTries': code.wrongTries + 1 });
    const left = TRIES_PER_CODE - code.wrongTries - 1;
    return left > 0 ? { reason: 'codeWrong', values: { left } } : { reason: 'codeOverTried' };
  });
}
