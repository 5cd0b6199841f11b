import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  query,
  type QueryConstraint,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { PORTS } from '../../../dev/settings';

/** Each actor's uid is its name. `demoted` still has support's token, but no longer its stored role. */
const CLAIMS = {
  nobody: null,
  guest: {},
  otherGuest: {},
  partner: { role: 'partner' },
  otherPartner: { role: 'partner' },
  support: { role: 'support' },
  demoted: { role: 'support' },
};
const STORED_ROLES = { partner: 'partner', otherPartner: 'partner', support: 'support', demoted: 'partner' };

export type Actor = keyof typeof CLAIMS;
export const EVERYONE = Object.keys(CLAIMS) as Actor[];

let environment: RulesTestEnvironment;
const databases = new Map<Actor, Firestore>();

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    firestore: { host: '127.0.0.1', port: PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
  for (const actor of EVERYONE) {
    const claims = CLAIMS[actor];
    const context = claims
      ? environment.authenticatedContext(actor, claims)
      : environment.unauthenticatedContext();
    databases.set(actor, context.firestore() as unknown as Firestore);
  }
});

afterAll(() => environment.cleanup());

export const as = (actor: Actor) => databases.get(actor) as Firestore;

/** Empties the database and stores these documents, by path, beside the actors' accounts. */
export async function given(documents: Record<string, object>) {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore() as unknown as Firestore;
    const batch = writeBatch(database);
    for (const [uid, role] of Object.entries(STORED_ROLES))
      batch.set(doc(database, `users/${uid}`), { role, fullName: uid });
    for (const [path, data] of Object.entries(documents)) batch.set(doc(database, path), data);
    await batch.commit();
  });
}

/** Whether the rules let an operation through. Any other failure fails the test. */
export const allowed = (operation: Promise<unknown>): Promise<boolean> =>
  operation.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

interface Matrix {
  path: string;
  data: object;
  /** Other documents that the rules read. */
  beside?: Record<string, object>;
  /** The query that the app makes. With one, a list of the whole collection is tried too, as `listAll`. */
  filter?: QueryConstraint[];
  /** A well-formed new document at `path`, where `data` is not one. */
  create?: (actor: Actor) => object;
  /** The most innocent change. */
  update: object;
  /** Everyone who is not named is denied. */
  may: Partial<Record<'get' | 'list' | 'listAll' | 'create' | 'update' | 'delete', Actor[]>>;
}

/** Tests every actor against every operation on one document. */
export function describeMatrix(title: string, { path, data, beside, filter, create, update, may }: Matrix) {
  const all = (actor: Actor) => collection(as(actor), path.replace(/\/[^/]+$/, ''));
  const operations = {
    get: (actor) => getDoc(doc(as(actor), path)),
    list: (actor) => getDocs(query(all(actor), ...(filter ?? []))),
    ...(filter && { listAll: (actor) => getDocs(all(actor)) }),
    create: (actor) => setDoc(doc(as(actor), path), create?.(actor) ?? data),
    update: (actor) => updateDoc(doc(as(actor), path), update),
    delete: (actor) => deleteDoc(doc(as(actor), path)),
  };

  describe(title, () => {
    for (const [name, operate] of Object.entries(operations)) {
      const expected: Actor[] = may[name] ?? [];
      test(`${name}: ${expected.join(', ') || 'no one'}`, async () => {
        const arrange = () => given({ ...beside, ...(name !== 'create' && { [path]: data }) });
        const passed: Actor[] = [];
        await arrange();
        for (const actor of EVERYONE) {
          if (!(await allowed(operate(actor)))) continue;
          passed.push(actor);
          if (!/^(get|list)/.test(name)) await arrange();
        }
        expect(passed.sort()).toEqual([...expected].sort());
      });
    }
  });
}
