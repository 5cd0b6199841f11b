import { Timestamp } from 'firebase-admin/firestore';

import { CONSENT_VERSION } from '@/domain/consent/consent';
import { detailsOf } from '@/domain/map/centre';
import { tidyPoint } from '@/domain/map/point';
import type { OfficeSubmission } from '@/domain/offices/office';
import { HOUR } from '@/domain/time';

import { db } from '../../functions/src/common/firebase';
import { sampleAccounts } from './accounts';
import { sampleCentres } from './centres';

/** The document of an office that was suggested some hours ago. */
export function sampleOffice(
  submittedBy: string,
  hoursAgo: number,
  fields: Partial<OfficeSubmission>,
): object {
  const sentAt = Timestamp.fromMillis(Date.now() - hoursAgo * HOUR);
  return {
    name: 'Офис на Вайнера',
    type: 'office',
    address: 'Екатеринбург, ул. Вайнера, 9, офис 305',
    countryCode: 'RU',
    lat: 56.8349,
    lng: 60.5953,
    phone: null,
    hours: null,
    status: 'pending',
    submittedBy,
    deviceId: `${submittedBy}-device`,
    locale: 'ru',
    consentAt: sentAt,
    consentVersion: CONSENT_VERSION,
    note: null,
    centreId: null,
    createdAt: sentAt,
    erasedAt: null,
    expireAt: null,
    ...fields,
  };
}

export async function seedOffices(): Promise<void> {
  const { leader, partner, abroad } = sampleAccounts;
  const inKazan = sampleCentres().find(
    ({ type, address }) => type === 'office' && address.startsWith('Казань'),
  );
  if (!inKazan) throw new Error('The sample centres have no office in Kazan');
  const nearby = tidyPoint({ lat: inKazan.lat + 0.002, lng: inKazan.lng + 0.004 });
  const offices = [
    sampleOffice(leader.uid, 3, { name: 'Офис на Баумана', address: 'Казань, ул. Баумана, 44', ...nearby }),
    sampleOffice(partner.uid, 20, {}),
    sampleOffice(abroad.uid, 30, {
      name: 'Team Sever Leipzig',
      type: 'representative',
      address: 'Musterstraße 12, Leipzig',
      countryCode: 'DE',
      lat: 51.3402,
      lng: 12.3748,
    }),
    sampleOffice(leader.uid, 200, { ...detailsOf(inKazan), status: 'approved', centreId: inKazan.id }),
    sampleOffice(partner.uid, 120, {
      ...detailsOf(inKazan),
      name: 'Наш офис в Казани',
      status: 'rejected',
      note: 'Этот офис уже есть на карте.',
    }),
  ];
  await Promise.all(
    offices.map((office, index) => db().doc(`officeSubmissions/sample-office-${index}`).set(office)),
  );
}
