import {
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { MAX_TITLE_LENGTH } from '@/domain/businessChats/contracts';
import { markersPath, MAX_MESSAGE_LENGTH } from '@/domain/chat/chat';
import { CONSENT_VERSION } from '@/domain/consent/consent';

import { type Actor, allowed, as, describeMatrix, given } from './support/matrix';

const THREAD = 'chats/support-guest';
const CHAT = 'chats/team';
const thread = { kind: 'support', ownerId: 'guest', memberIds: ['guest'], status: 'waiting' };
const chat = { kind: 'business', title: 'Team', ownerId: 'partner', memberIds: ['partner', 'otherPartner'] };
const consent = (purposes: object) => ({ 'consentStates/guest': { purposes } });
const beside = { [THREAD]: thread, [CHAT]: chat, ...consent({ supportChat: CONSENT_VERSION }) };
const message = (senderId: string, more = {}) => ({
  senderId,
  fromSupport: false,
  text: 'Hello',
  sentAt: serverTimestamp(),
  ...more,
});
const tombstone = (senderId: string, fromSupport = false) => ({ senderId, fromSupport });
const marker = (uid: string, at = 1000) => ({ uid, readAt: Timestamp.fromMillis(at) });
const writes = (actor: Actor, path: string, data: object) => allowed(setDoc(doc(as(actor), path), data));

const IN_THREAD: Actor[] = ['guest', 'support'];
const MEMBERS: Actor[] = ['partner', 'otherPartner'];

describeMatrix('a support thread', {
  path: THREAD,
  data: thread,
  filter: [where('kind', '==', 'support')],
  update: { status: 'resolved' },
  may: { get: IN_THREAD, list: ['support'] },
});

describeMatrix('a message in a support thread', {
  path: `${THREAD}/messages/one`,
  data: message('guest'),
  beside,
  create: (actor) => message(actor, { fromSupport: actor !== 'guest' }),
  update: { text: 'Edited' },
  may: { get: IN_THREAD, list: IN_THREAD, create: IN_THREAD },
});

describeMatrix('a business chat', {
  path: CHAT,
  data: chat,
  filter: [where('kind', '==', 'business'), where('memberIds', 'array-contains', 'otherPartner')],
  update: { title: 'Renamed' },
  may: { get: MEMBERS, list: ['otherPartner'], update: ['partner'], delete: ['partner'] },
});

describeMatrix('a message in a business chat', {
  path: `${CHAT}/messages/one`,
  data: message('partner'),
  beside,
  create: (actor) => message(actor),
  update: { text: 'Edited' },
  may: { get: MEMBERS, list: MEMBERS, create: MEMBERS },
});

describeMatrix('a tombstone in a support thread', {
  path: `${THREAD}/messages/one`,
  data: tombstone('guest'),
  beside,
  create: (actor) => tombstone(actor, actor !== 'guest'),
  update: message('guest'),
  may: { get: IN_THREAD, list: IN_THREAD, create: IN_THREAD, delete: ['guest'] },
});

describeMatrix('a tombstone in a business chat', {
  path: `${CHAT}/messages/one`,
  data: tombstone('otherPartner'),
  beside,
  update: message('otherPartner'),
  may: { get: MEMBERS, list: MEMBERS, create: ['otherPartner'], delete: ['otherPartner'] },
});

describeMatrix('the message of a member who has been removed', {
  path: `${CHAT}/messages/one`,
  data: message('otherPartner'),
  beside: { [CHAT]: { ...chat, memberIds: ['partner'], namedIds: MEMBERS } },
  create: (actor) => message(actor),
  update: { text: 'Edited' },
  may: { get: ['partner'], list: ['partner'], create: ['partner'] },
});

describeMatrix('a message under a deleted chat', {
  path: `${CHAT}/messages/one`,
  data: message('partner'),
  update: { text: 'Edited' },
  may: {},
});

for (const [path, readers] of [
  [THREAD, IN_THREAD],
  [CHAT, MEMBERS],
] as const) {
  const [owner] = readers;
  describeMatrix(`a read marker in ${path}`, {
    path: `${markersPath(path.replace('chats/', ''))}/${owner}`,
    data: marker(owner),
    beside,
    update: marker(owner, 2000),
    may: { get: readers, list: readers, create: [owner], update: [owner] },
  });
}

describeMatrix('savedReplies', {
  path: 'savedReplies/one',
  data: { title: 'Hello', text: 'Hello!' },
  update: { text: 'Hi!' },
  may: { get: ['support'], list: ['support'] },
});

test.each([
  ['of the greatest length', { text: 'я'.repeat(MAX_MESSAGE_LENGTH) }, true],
  ['that is longer', { text: 'я'.repeat(MAX_MESSAGE_LENGTH + 1) }, false],
  ['that is blank', { text: ' \n' }, false],
  ['that is not text', { text: ['Hello'] }, false],
  ['from a forged sender', { senderId: 'support' }, false],
  ['that poses as support’s', { fromSupport: true }, false],
  ['with the device’s time', { sentAt: Timestamp.fromMillis(1000) }, false],
  ['with a field of its own', { paid: true }, false],
])('a message %s', async (_, fields, passes) => {
  await given(beside);
  expect(await writes('guest', `${THREAD}/messages/one`, message('guest', fields))).toBe(passes);
  expect(await writes('partner', `${CHAT}/messages/one`, message('partner', fields))).toBe(passes);
});

test.each([
  ['text', { text: 'Hello' }],
  ['time', { sentAt: serverTimestamp() }],
  ['field of its own', { paid: true }],
])('a tombstone with a %s is refused', async (_, fields) => {
  await given(beside);
  expect(await writes('guest', `${THREAD}/messages/one`, { ...tombstone('guest'), ...fields })).toBe(false);
});

test('a tombstone cannot replace a stored message', async () => {
  await given({ ...beside, [`${THREAD}/messages/one`]: message('guest') });
  expect(await writes('guest', `${THREAD}/messages/one`, tombstone('guest'))).toBe(false);
});

test.each([
  ['no consent', { [THREAD]: thread }],
  ['consent to a call alone', { [THREAD]: thread, ...consent({ supportCall: CONSENT_VERSION }) }],
  ['consent to an earlier text', { [THREAD]: thread, ...consent({ supportChat: CONSENT_VERSION - 1 }) }],
  ['no thread', consent({ supportChat: CONSENT_VERSION })],
])('no one writes to support with %s', async (_, documents) => {
  await given(documents);
  expect(await writes('guest', `${THREAD}/messages/one`, message('guest'))).toBe(false);
  expect(await writes('guest', `${THREAD}/messages/one`, tombstone('guest'))).toBe(false);
});

test('an erased thread takes nothing from support, and others cannot tell that it is gone', async () => {
  await given({});
  expect(await writes('support', `${THREAD}/messages/one`, message('support', { fromSupport: true }))).toBe(
    false,
  );
  expect(await writes('support', `${THREAD}/threadMarkers/support`, marker('support'))).toBe(false);
  expect(await allowed(getDoc(doc(as('guest'), THREAD)))).toBe(true);
  expect(await allowed(getDoc(doc(as('partner'), THREAD)))).toBe(false);
});

test.each([
  [{ title: 'я'.repeat(MAX_TITLE_LENGTH) }, true],
  [{ title: 'я'.repeat(MAX_TITLE_LENGTH + 1) }, false],
  [{ title: '' }, false],
  [{ memberIds: [...MEMBERS, 'demoted'] }, false],
  [{ ownerId: 'otherPartner' }, false],
  [{ kind: 'support' }, false],
])('whether a chat’s owner can write %j: %s', async (change, passes) => {
  await given(beside);
  expect(await allowed(updateDoc(doc(as('partner'), CHAT), change))).toBe(passes);
});

test('a read marker goes neither back nor into the future, and names its owner', async () => {
  const path = `${CHAT}/readMarkers/partner`;
  await given({ ...beside, [path]: marker('partner') });
  for (const wrong of [
    marker('partner', 999),
    marker('partner', Date.UTC(2999, 0)),
    marker('otherPartner'),
  ]) {
    expect(await writes('partner', path, wrong)).toBe(false);
  }
});

test('no one writes under the info chat, or reads messages across chats', async () => {
  await given({ ...beside, 'chats/info': { kind: 'info', memberIds: ['partner', 'support'] } });
  for (const actor of ['partner', 'support'] as const) {
    expect(await writes(actor, 'chats/info/messages/one', message(actor))).toBe(false);
    expect(await writes(actor, `chats/info/readMarkers/${actor}`, marker(actor))).toBe(false);
    expect(await allowed(getDocs(collectionGroup(as(actor), 'messages')))).toBe(false);
  }
});
