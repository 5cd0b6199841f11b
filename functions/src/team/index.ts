import type { TeamCallables } from '@/domain/team/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';
import { servePages } from '../pages/servePages';
import { confirmSponsor } from './confirmSponsor';
import { createInvitation } from './createInvitation';
import { followProfile } from './followProfile';
import { followChangedRequest, followDeletedRequest } from './followRequest';
import { joinFirstLine } from './joinFirstLine';
import { leaveSponsor } from './leaveSponsor';
import { openInvitation } from './openInvitation';
import { redeemInvitation } from './redeemInvitation';
import { registerToFirstLine } from './registerToFirstLine';
import { removeFromFirstLine } from './removeFromFirstLine';

export function teamFunctions(dependencies: Dependencies): FunctionsFor<TeamCallables> {
  return {
    createInvitation: createInvitation(dependencies),
    openInvitation: openInvitation(),
    redeemInvitation: redeemInvitation(dependencies),
    joinFirstLine: joinFirstLine(),
    registerToFirstLine: registerToFirstLine(dependencies),
    removeFromFirstLine: removeFromFirstLine(),
    confirmSponsor: confirmSponsor(),
    leaveSponsor: leaveSponsor(),
    pages: servePages(dependencies),
    followChangedRequest: followChangedRequest(),
    followDeletedRequest: followDeletedRequest(),
    followProfileInFirstLine: followProfile(),
  };
}
