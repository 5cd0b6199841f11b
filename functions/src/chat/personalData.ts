import type { PersonalDataKeeper } from '../common/personalData';

export const chatKeeper: PersonalDataKeeper = {};
