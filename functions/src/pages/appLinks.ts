import { invitationPath } from '@/domain/team/invitationCode';

import type { Reply, View } from './visit';

const json = (value: object): Reply => ({ status: 200, type: 'json', body: JSON.stringify(value) });

/** Tells iOS to open invitation links, and no other page, in the app. */
export function appleAssociation({ settings: { appleTeamId, appId } }: View): Reply {
  const app = { appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': invitationPath('*') }] };
  return json({ applinks: { details: appleTeamId ? [app] : [] } });
}

/** The setting may list several fingerprints, since each store can sign with its own key. */
export function androidAssociation({ settings: { androidCertSha256, appId } }: View): Reply {
  const fingerprints = androidCertSha256?.toUpperCase().match(/[^\s,;]+/g);
  const target = { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: fingerprints };
  return json(fingerprints ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }] : []);
}
