import { hostOf, isOnSiteOf } from '@/domain/web/address';
import { judgeLink, mayLeaveApp } from '@/domain/web/linkPolicy';

test.each([
  'file:///etc/hosts',
  'content://media/1',
  'javascript:alert(1)',
  ' JAVA\nscript:alert(1)',
  'data:text/html,x',
  'no scheme',
])('%j is neither loaded nor handed to the system', (url) => {
  expect(judgeLink(url, true)).toEqual({ action: 'block' });
  expect(mayLeaveApp(url)).toBe(false);
});

test.each([
  ['intent:///sdcard/a#Intent;scheme=file;end', { action: 'block' }],
  [
    'intent://a#Intent;scheme=bank;S.browser_fallback_url=javascript%3Aalert(1);end',
    { action: 'ask', url: 'bank://a', fallback: null },
  ],
  [
    'intent://a#Intent;package=x;S.browser_fallback_url=https://s.example/?a=1&b=c+d;end',
    { action: 'upgrade', url: 'https://s.example/?a=1&b=c+d' },
  ],
])('%s gives %j', (url, verdict) => expect(judgeLink(url, true)).toEqual(verdict));

test.each([
  ['https://WWW.Company.example/a?b#c', 'company.example'],
  ['https://company.example@other.example/', 'other.example'],
  ['https://other.example\\@company.example/', 'other.example'],
  ['https://other.example?@company.example', 'other.example'],
  ['about:blank', ''],
])('the host of %s is %j', (url, host) => expect(hostOf(url)).toBe(host));

test.each([
  ['https://company.example/a', 'https://shop.company.example/b', true],
  ['https://login.company.example/', 'https://shop.company.example/', true],
  ['https://company.example/', 'https://notcompany.example/', false],
  ['https://company.co.uk/', 'https://bank.co.uk/', false],
  ['https://company.example/', 'http://company.example/', false],
])('%s has %s on its site: %s', (start, url, same) => expect(isOnSiteOf(start, url)).toBe(same));
