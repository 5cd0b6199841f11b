import { randomUUID } from 'node:crypto';

import { parse } from 'cookie';
import { type HttpsFunction, onRequest, type Request } from 'firebase-functions/https';

import { idField } from '@/domain/fields';
import { DAY } from '@/domain/time';

import { addressOf } from '../common/caller';
import type { Dependencies } from '../common/dependencies';
import { answerVisit } from './answerVisit';
import type { Visit } from './visit';

const DEVICE_COOKIE = 'zveno_device';
/** It serves only the daily limit. */
const COOKIE_LIFE = 2 * DAY;

const HEADERS = {
  // A form holds its visitor's key, and a revoked link must stop at once.
  'Cache-Control': 'private, no-cache',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
  'Referrer-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

function visitOf(request: Request): Visit {
  const deviceId = parse(request.headers.cookie ?? '')[DEVICE_COOKIE];
  return {
    path: request.path,
    chosenLanguage: request.query.lang,
    languages: request.acceptsLanguages().filter((tag) => tag !== '*'),
    deviceId: idField().isValidSync(deviceId) ? deviceId : null,
    address: addressOf(request),
    posted: request.method === 'POST' && request.is('urlencoded') ? request.body : null,
  };
}

export const servePages = ({ settings }: Dependencies): HttpsFunction =>
  onRequest({ invoker: 'public' }, async (request, response) => {
    const visit = visitOf(request);
    const reply = await answerVisit(settings, visit);
    response.set(HEADERS);
    if ('seeOther' in reply) return response.redirect(303, reply.seeOther);
    // Never in answer to a post: its retry must come from the same device as the first try.
    if (reply.hasForm && !visit.posted) {
      const secure = settings.pagesUrl.startsWith('https:');
      response.cookie(DEVICE_COOKIE, visit.deviceId ?? randomUUID(), {
        httpOnly: true,
        sameSite: 'lax',
        secure,
        maxAge: COOKIE_LIFE,
      });
    }
    response.status(reply.status).type(reply.type).send(reply.body);
  });
