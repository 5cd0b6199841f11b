import type { AccountCallables } from '@/domain/accounts/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';
import { deleteAccount } from '../privacy/deleteAccount';
import { withdrawConsent } from '../privacy/withdrawConsent';
import { adoptGuestData } from './adoptGuestData';
import { checkUserActive } from './checkUserActive';
import { getServerTime } from './getServerTime';
import { sendSignInCode } from './sendSignInCode';
import { verifySignInCode } from './verifySignInCode';

export function accountFunctions(dependencies: Dependencies): FunctionsFor<AccountCallables> {
  return {
    sendSignInCode: sendSignInCode(dependencies),
    verifySignInCode: verifySignInCode(dependencies),
    checkUserActive: checkUserActive(),
    getServerTime: getServerTime(),
    adoptGuestData: adoptGuestData(dependencies),
    withdrawConsent: withdrawConsent(dependencies),
    deleteAccount: deleteAccount(dependencies),
  };
}
