import type { AccountCallables } from './accounts/contracts';
import type { BusinessChatCallables } from './businessChats/contracts';
import type { ChatCallables } from './chat/contracts';
import type { ConsentCallables } from './consent/contracts';
import type { ConsoleCallables } from './console/contracts';
import type { OfficeCallables } from './offices/contracts';
import type { RequestCallables } from './requests/contracts';
import type { TeamCallables } from './team/contracts';
import type { TrainingCallables } from './training/contracts';

/** The contract that both the app and the functions are checked against. */
type Callables = AccountCallables &
  BusinessChatCallables &
  ChatCallables &
  ConsentCallables &
  ConsoleCallables &
  OfficeCallables &
  RequestCallables &
  TeamCallables &
  TrainingCallables;

export type CallableName = keyof Callables;
export type InputOf<Name extends CallableName> = Callables[Name]['input'];
export type OutputOf<Name extends CallableName> = Callables[Name]['output'];
