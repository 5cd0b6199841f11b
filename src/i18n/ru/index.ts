import type { en } from '../en';
import type { Translated } from '../translated';
import { accountRefusals, accounts } from './accounts';
import { businessChatRefusals, businessChats } from './businessChats';
import { chat, chatRefusals } from './chat';
import { common, commonRefusals } from './common';
import { consent } from './consent';
import { consoleRefusals, supportConsole } from './console';
import { fieldFaults } from './fieldFaults';
import { home } from './home';
import { map } from './map';
import { officeRefusals, offices } from './offices';
import { requestRefusals, requests } from './requests';
import { team, teamRefusals } from './team';
import { training, trainingRefusals } from './training';
import { web } from './web';

export const ru: Translated<typeof en> = {
  accounts,
  businessChats,
  chat,
  common,
  consent,
  console: supportConsole,
  fieldFaults,
  home,
  map,
  offices,
  requests,
  team,
  training,
  web,
  refusals: {
    ...accountRefusals,
    ...businessChatRefusals,
    ...chatRefusals,
    ...commonRefusals,
    ...consoleRefusals,
    ...officeRefusals,
    ...requestRefusals,
    ...teamRefusals,
    ...trainingRefusals,
  },
};
