import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';

import type { CallableName } from '@/domain/callables';

import { accountFunctions } from './accounts';
import { businessChatFunctions } from './businessChats';
import { chatFunctions } from './chat';
import type { Dependencies } from './common/dependencies';
import type { FunctionsFor } from './common/functionsFor';
import { recordContactConsent } from './consent/recordContactConsent';
import { consoleFunctions } from './console';
import { officeFunctions } from './offices';
import { submitRequest } from './requests/submitRequest';
import { expireWhenWithdrawn } from './submissions/expiry';
import { teamFunctions } from './team';
import { trainingFunctions } from './training';

/** Caps the bill when someone floods a function. */
const MAX_INSTANCES = 10;

export function createFunctions(
  dependencies: Dependencies,
  options: GlobalOptions = {},
): FunctionsFor<Record<CallableName, unknown>> {
  setGlobalOptions({
    region: dependencies.settings.firebase.region,
    maxInstances: MAX_INSTANCES,
    ...options,
  });
  return {
    submitRequest: submitRequest(dependencies),
    expireWithdrawnRequest: expireWhenWithdrawn('registrationRequests', dependencies.settings.team),
    recordContactConsent: recordContactConsent(),
    ...accountFunctions(dependencies),
    ...chatFunctions(dependencies),
    ...businessChatFunctions(dependencies),
    ...consoleFunctions(dependencies),
    ...trainingFunctions(dependencies),
    ...teamFunctions(dependencies),
    ...officeFunctions(dependencies),
  };
}
