import type { PersonalDataKeeper } from '../common/personalData';

export const teamKeeper: PersonalDataKeeper = {};
