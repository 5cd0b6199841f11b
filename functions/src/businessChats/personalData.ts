import type { PersonalDataKeeper } from '../common/personalData';

export const businessChatKeeper: PersonalDataKeeper = {};
