import { type DocumentData, Timestamp } from 'firebase-admin/firestore';

import { CONSENT_VERSION } from '@/domain/consent/consent';
import { channelFor, type Delivery } from '@/domain/console/delivery';
import { nameKeys } from '@/domain/requests/nameKeys';
import type { RegistrationRequest } from '@/domain/requests/request';
import { HOUR } from '@/domain/time';

import { db } from '../../functions/src/common/firebase';
import { recordConsent } from '../../functions/src/consent/recordConsent';
import { requestAt } from '../../functions/src/console/findRequest';
import { soleActionRecord, stampAction } from '../../functions/src/console/supportActions';
import { expiryFromNow } from '../../functions/src/submissions/expiry';
import { sampleSettings } from '../settings';
import { sampleAccounts } from './accounts';

type SampleRequest = Partial<RegistrationRequest> &
  Pick<RegistrationRequest, 'applicantName' | 'phone'> & { hoursAgo: number; answer?: Delivery['state'] };

/** A request's document as the functions would have left it. */
export function requestDocument({ hoursAgo, answer, ...request }: SampleRequest): DocumentData {
  const createdAt = Timestamp.fromMillis(Math.round(Date.now() - hoursAgo * HOUR));
  const channel = channelFor(request.email ?? null, Boolean(request.link));
  return {
    kind: 'register',
    status: 'pending',
    nameKeys: nameKeys(request.applicantName),
    email: null,
    country: 'RU',
    city: 'Казань',
    sponsorPartnerId: null,
    sponsorUid: null,
    invitationId: null,
    submittedBy: `guest-${request.phone.slice(1)}`,
    deviceId: 'sample-device',
    locale: 'ru',
    consentAt: createdAt,
    consentVersion: CONSENT_VERSION,
    consentAttested: false,
    note: null,
    link: null,
    createdAt,
    erasedAt: null,
    expireAt: request.status ? expiryFromNow(sampleSettings.team) : null,
    ...(answer && { delivery: { channel, state: answer, attempt: 1, at: createdAt } }),
    ...request,
  };
}

const REQUESTS: SampleRequest[] = [
  { hoursAgo: 27, applicantName: 'Пётр Воронцов', phone: '+79000000101', city: 'Самара' },
  {
    hoursAgo: 5,
    applicantName: 'Елена Кузнецова',
    phone: '+79000000102',
    email: 'elena.k@mail.example',
    city: 'Пермь',
    kind: 'selfLink',
    sponsorPartnerId: sampleAccounts.leader.partnerId,
  },
  { hoursAgo: 3, applicantName: 'Айгуль Сафина', phone: '+79000000103', email: 'aigul@mail.example' },
  {
    hoursAgo: 1,
    applicantName: 'Lena Hoffmann',
    phone: '+4915100000104',
    country: 'DE',
    city: 'Leipzig',
    kind: 'selfLink',
    locale: 'en',
  },
  { hoursAgo: 0.2, applicantName: 'Сергей Мельник', phone: '+375290000105', country: 'BY', city: 'Гомель' },
  {
    hoursAgo: 30,
    applicantName: 'Наталья Орлова',
    phone: '+79000000106',
    email: 'orlova@mail.example',
    city: 'Тула',
    kind: 'selfLink',
    status: 'processed',
    link: 'https://company.example/join/4821',
    note: 'Ссылка действует 7 дней.',
    answer: 'failed',
  },
  {
    hoursAgo: 52,
    applicantName: 'Виктор Громов',
    phone: '+79000000107',
    email: 'gromov@mail.example',
    city: 'Омск',
    status: 'processed',
    note: 'Регистрация завершена. Ваш ID — 7004567.',
    answer: 'sent',
  },
  {
    hoursAgo: 120,
    applicantName: 'Елена Кузнецова',
    phone: '+79000000102',
    city: 'Пермь',
    status: 'rejected',
    note: 'Мы не смогли дозвониться. Проверьте номер и отправьте новую заявку.',
  },
  { hoursAgo: 75, applicantName: 'Артём Зайцев', phone: '+79000000108', city: 'Уфа', status: 'withdrawn' },
];

export async function seedRequests(): Promise<void> {
  await db().runTransaction(async (transaction) => {
    for (const [index, request] of REQUESTS.map(requestDocument).entries()) {
      const target = requestAt(`sample-request-${index + 1}`);
      const { submittedBy: uid, kind: purpose, status, locale, createdAt: at } = request;
      transaction.set(target, request);
      recordConsent(
        transaction,
        { subject: { uid }, purpose, version: CONSENT_VERSION, locale, at, recordId: target.id },
        target.id,
      );
      if (status !== 'processed' && status !== 'rejected') continue;
      const decision = { agentUid: sampleAccounts.agent.uid, action: status, target: target.path };
      transaction.set(soleActionRecord(target), { ...stampAction(sampleSettings.team, decision), at });
    }
  });
}
