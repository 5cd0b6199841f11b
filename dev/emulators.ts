import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Backend } from '@/services/backend';

import { PORTS } from './settings';

/** An Android phone reaches this through `adb reverse`. */
const HOST = '127.0.0.1';

export function onEmulators(backend: Backend): Backend {
  connectAuthEmulator(backend.auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.db, HOST, PORTS.firestore);
  connectFunctionsEmulator(backend.functions, HOST, PORTS.functions);
  return backend;
}
