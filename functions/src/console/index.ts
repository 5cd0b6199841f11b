import type { ConsoleCallables } from '@/domain/console/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';
import { decideRequest } from './decideRequest';
import { describeRequest } from './describeRequest';
import { eraseByPhone } from './eraseByPhone';
import { markAnswerTold } from './markAnswerTold';
import { resendAnswer } from './resendAnswer';

export function consoleFunctions(dependencies: Dependencies): FunctionsFor<ConsoleCallables> {
  return {
    decideRequest: decideRequest(dependencies),
    resendAnswer: resendAnswer(dependencies),
    markAnswerTold: markAnswerTold(dependencies),
    describeRequest: describeRequest(),
    eraseByPhone: eraseByPhone(dependencies),
  };
}
