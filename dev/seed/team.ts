import { Timestamp } from 'firebase-admin/firestore';

import { CONSENT_VERSION } from '@/domain/consent/consent';
import { INVITATION_DEFAULTS } from '@/domain/team/invitation';
import { DAY, HOUR } from '@/domain/time';

import { db } from '../../functions/src/common/firebase';
import { invitationDocument } from '../../functions/src/team/createInvitation';
import { findInvitation } from '../../functions/src/team/invitations';
import type { Sponsor } from '../../functions/src/team/sponsor';
import { storeSponsoredRequest } from '../../functions/src/team/storeSponsoredRequest';
import { type Tie, tieDocuments } from '../../functions/src/team/ties';
import { sampleSettings } from '../settings';
import { type SampleAccount, sampleAccounts, storeAccount } from './accounts';

const { agent, leader, partner, abroad, newcomer } = sampleAccounts;

const SEMINAR = { code: 'B3HN8PZC5D', label: 'Семинар в Казани' };
const MARATHON = { code: 'W6TRA2GYE8', label: 'Осенний марафон' };
const INVITATIONS = [
  { code: 'K7MQ4XRT9W', label: null, daysOld: 0, uses: 0, revoked: false },
  { ...SEMINAR, daysOld: 18, uses: 11, revoked: false },
  { code: 'F9DJU5SV3K', label: 'Пост в канале', daysOld: 24, uses: 0, revoked: true },
  { ...MARATHON, daysOld: 29, uses: 20, revoked: false },
  { code: 'P4CZX7NB2M', label: null, daysOld: 45, uses: 0, revoked: false },
];

const WOMEN = [
  'Елена',
  'Марина',
  'Гульнара',
  'Светлана',
  'Татьяна',
  'Алсу',
  'Наталья',
  'Ирина',
  'Юлия',
  'Алёна',
  'Вера',
];
const MEN = ['Сергей', 'Руслан', 'Андрей', 'Тимур', 'Павел'];
const SURNAMES = [
  'Кузнецов',
  'Хабибуллин',
  'Орлов',
  'Никитин',
  'Сафин',
  'Волков',
  'Морозов',
  'Галиев',
  'Фёдоров',
  'Зайцев',
  'Ахметов',
  'Громов',
  'Тихонов',
];
const CANDIDATES = ['Лилия Мустафина', 'Артём Киселёв', 'Оксана Романова'];
const CROWD = 54;

function nameOf(index: number): string {
  const surname = SURNAMES[index % SURNAMES.length];
  return index % 4 === 1
    ? `${MEN[index % MEN.length]} ${surname}`
    : `${WOMEN[index % WOMEN.length]} ${surname}а`;
}

const phoneOf = (index: number): string => `+790000051${String(index).padStart(2, '0')}`;
export const sponsorOf = ({ uid, fullName, partnerId }: SampleAccount): Sponsor => ({
  uid,
  name: fullName,
  partnerId: partnerId ?? '',
});

function tieOf(
  { uid, fullName, phone }: SampleAccount,
  joined: boolean,
  sponsor: SampleAccount = leader,
): Tie {
  return {
    id: `tie-${uid}`,
    sponsor: sponsorOf(sponsor),
    name: fullName,
    phone,
    status: joined ? 'joined' : 'registered',
    uid: joined ? uid : null,
    via: 'sponsorForm',
    invitationName: null,
  };
}

/** Two in three are in the app. As many came by each invitation as it has uses. */
async function crowd(): Promise<Tie[]> {
  const invitationNames = INVITATIONS.flatMap(({ label, uses }) => Array<string | null>(uses).fill(label));
  const ties: Tie[] = [];
  for (let index = 0; index < CROWD; index += 1) {
    const account: SampleAccount = {
      uid: `sample-line-${index}`,
      role: 'partner',
      fullName: nameOf(index),
      phone: phoneOf(index),
      partnerId: String(7_010_000 + index * 137),
    };
    const joined = index % 3 !== 0;
    if (joined) await storeAccount(account);
    const invitationName = index % 5 < 3 ? invitationNames.shift() : null;
    ties.push({
      ...tieOf(account, joined),
      ...(invitationName && { via: 'invitedRequest', invitationName }),
    });
  }
  return ties;
}

/** These are real requests, so processing one in the console moves its person along the first line. */
async function storeCandidates(): Promise<void> {
  const invitation = await findInvitation(SEMINAR.code);
  if (!invitation) throw new Error('The sample accounts must be seeded before the team');
  for (const [index, applicantName] of CANDIDATES.entries()) {
    const key = `sample-invited-${index}`;
    const applicant = {
      applicantName,
      phone: phoneOf(CROWD + index),
      email: null,
      country: 'RU',
      city: 'Казань',
      sponsorPartnerId: null,
    };
    const envelope = {
      key,
      deviceId: key,
      consent: true,
      consentVersion: CONSENT_VERSION,
      locale: 'ru',
    } as const;
    await storeSponsoredRequest(
      sampleSettings.team,
      { ...applicant, ...envelope },
      { uid: null, user: null, address: null },
      invitation,
    );
  }
}

export async function seedTeam(): Promise<void> {
  const now = Date.now();
  const batch = db().batch();
  for (const { code, label, daysOld, ...state } of INVITATIONS) {
    const made = { ...INVITATION_DEFAULTS, ownerId: leader.uid, key: code, code, label };
    batch.set(db().doc(`invitations/${code}`), {
      ...invitationDocument(sampleSettings.pagesUrl, made, now - daysOld * DAY),
      ...state,
    });
  }
  const ties = [
    tieOf(newcomer, false),
    tieOf(partner, true),
    tieOf(abroad, true),
    ...(await crowd()),
    tieOf(leader, true, agent),
  ];
  for (const [index, tie] of ties.entries()) {
    const at = Timestamp.fromMillis(now - (index + 1) * 11 * HOUR);
    for (const [path, data] of Object.values(tieDocuments(tie, at))) batch.set(db().doc(path), data);
  }
  await batch.commit();
  await storeCandidates();
}
