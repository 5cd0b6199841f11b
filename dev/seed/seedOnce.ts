import { db } from '../../functions/src/common/firebase';
import { seedAccounts } from './accounts';
import { seedBusinessChats } from './businessChats';
import { seedCentres } from './centres';
import { seedLinks } from './links';
import { seedNews } from './news';
import { seedOffices } from './offices';
import { seedRequests } from './requests';
import { seedSupportChats } from './supportChats';
import { seedTeam } from './team';

const SEEDS = [
  seedLinks,
  seedAccounts,
  seedRequests,
  seedSupportChats,
  seedNews,
  seedTeam,
  seedBusinessChats,
  seedCentres,
  seedOffices,
];

/** Fills empty emulators with sample data, and leaves data from an earlier run alone. */
export async function seedOnce(): Promise<void> {
  if ((await db().doc('links/login').get()).exists) return;
  for (const seed of SEEDS) await seed();
}
