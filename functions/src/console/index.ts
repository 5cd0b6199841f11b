import type { ConsoleCallables } from '@/domain/console/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';
import { decideRequest } from './decideRequest';
import { describeRequest } from './describeRequest';
import { eraseByPhone } from './eraseByPhone';
import { getAccountPhone } from './getAccountPhone';
import { markAnswerTold } from './markAnswerTold';
import { previewErasure } from './previewErasure';
import { resendAnswer } from './resendAnswer';

export function consoleFunctions(dependencies: Dependencies): FunctionsFor<ConsoleCallables> {
  return {
    decideRequest: decideRequest(dependencies),
    resendAnswer: resendAnswer(dependencies),
    markAnswerTold: markAnswerTold(dependencies),
    describeRequest: describeRequest(),
    getAccountPhone: getAccountPhone(),
    previewErasure: previewErasure(),
    eraseByPhone: eraseByPhone(dependencies),
  };
}
