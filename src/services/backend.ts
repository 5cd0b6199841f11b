import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore, getFirestore, setLogLevel } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import { settings } from '@/config/settings';

export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

let connect: (() => Backend) | undefined;
let connected: Backend | undefined;

export function connectFirebase(persistence: Persistence): Backend {
  const { region, ...project } = settings.firebase;
  const app = initializeApp(project);
  // Firestore logs each spell offline as an error. Its real errors reach their callers.
  setLogLevel('silent');
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, region),
  };
}

/** Takes the entry's way to connect, which runs when a service first needs Firebase. */
export function provideBackend(way: () => Backend): void {
  connect = way;
  connected = undefined;
}

export function backend(): Backend {
  if (!connect) throw new Error('The entry has handed in no backend');
  connected ??= connect();
  return connected;
}

/** On a phone Firestore does not hear the network return, and may back off for a minute. */
export function nudgeFirestore(): void {
  if (!connected) return;
  void disableNetwork(connected.db);
  void enableNetwork(connected.db);
}
