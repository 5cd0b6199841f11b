import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase-admin/app';
import { Query } from 'firebase-admin/firestore';

import { LOCAL_ENVIRONMENT } from '../../../dev/settings';
import { missingIndex } from '../../support/indexes';

// Each file gets an empty project of its own on the emulators. No trigger fires in it: a test runs them.
Object.assign(process.env, LOCAL_ENVIRONMENT, { GCLOUD_PROJECT: `demo-${randomUUID().slice(0, 8)}` });

const unindexed = new Set<string>();
const wire = Query.prototype as unknown as { toProto: (...args: unknown[]) => { structuredQuery: object } };
const { toProto } = wire;
wire.toProto = function (...args) {
  const request = toProto.apply(this, args);
  const missing = missingIndex(request.structuredQuery);
  if (missing) unindexed.add(missing);
  return request;
};

afterEach(() => {
  const queriesWithNoIndex = [...unindexed];
  unindexed.clear();
  expect({ queriesWithNoIndex }).toEqual({ queriesWithNoIndex: [] });
});

afterAll(() => Promise.all(getApps().map(deleteApp)));
