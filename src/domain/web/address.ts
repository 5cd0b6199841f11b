export function schemeOf(url: string): string {
  // A browser skips these before it reads the scheme, so " java\nscript:" is a script.
  const [, scheme = ''] = /^([a-z][a-z0-9+.-]*):/i.exec(url.replace(/[\s\p{Cc}]/gu, '')) ?? [];
  return scheme.toLowerCase();
}

/** The host that a web address really leads to, past any "name@" before it. Empty for other addresses. */
export function hostOf(url: string): string {
  const [, authority = ''] = /^https?:\/\/([^/\\?#]*)/i.exec(url) ?? [];
  return authority
    .slice(authority.lastIndexOf('@') + 1)
    .toLowerCase()
    .replace(/^www\./, '');
}

/** Whether a page is on the site that a sheet starts at: the same host, or one above, below or beside it. */
export function isOnSiteOf(start: string, url: string): boolean {
  const labels = hostOf(start).split('.');
  // "shop.co.uk" has no site above it, as "shop.company.ru" has.
  const underPublicSuffix = labels.length === 3 && (labels[1]?.length ?? 0) <= 3;
  const site = labels.length > 2 && !underPublicSuffix ? labels.slice(1) : labels;
  return schemeOf(url) === 'https' && `.${hostOf(url)}`.endsWith(`.${site.join('.')}`);
}

/** The scheme and authority of an http(s) `url`. Unlike `hostOf`, it keeps "www.", which is a separate origin. */
export function getOrigin(url: string): string {
  return /^https?:\/\/[^/\\?#]*/i.exec(url)?.[0].toLowerCase() ?? '';
}
