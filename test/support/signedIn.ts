import { APP_URL, LOCAL_ENVIRONMENT, sampleSettings } from '../../dev/settings';
import { auth, db, entityOf } from '../../functions/src/common/firebase';

const { apiKey } = sampleSettings.firebase;

export async function fetchAuthTokens(uid: string): Promise<{ idToken: string; refreshToken: string }> {
  const endpoint = `identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${apiKey}`;
  const reply = await fetch(`http://${LOCAL_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}/${endpoint}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token: await auth().createCustomToken(uid), returnSecureToken: true }),
  });
  return reply.json();
}

/** A browser's storage as a sign-in leaves it, for the tests that are not about signing in. */
export async function createSignedInStorageState(uid: string) {
  const { idToken: accessToken, refreshToken } = await fetchAuthTokens(uid);
  const stsTokenManager = { accessToken, refreshToken, expirationTime: Date.now() + 3_600_000 };
  const values = {
    [`firebase:authUser:${apiKey}:[DEFAULT]`]: {
      uid,
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager,
    },
    'zveno.session': { version: 1, state: { uid, user: entityOf(await db().doc(`users/${uid}`).get()) } },
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}
