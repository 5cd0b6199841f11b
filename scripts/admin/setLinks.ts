import { Command, Option } from 'commander';

import { LINK_KEYS, type LinkKey } from '@/domain/links';
import { readPhone } from '@/domain/phone';
import { linkNameKey } from '@/domain/training/linkNames';
import { readHttpsUrl } from '@/domain/url';
import { textsIn } from '@/i18n/texts';

import { db } from '../../functions/src/common/firebase';
import { connect } from './connect';
import { valueOf } from './readArgument';

function optionFor(key: LinkKey): Option {
  const name = textsIn('en')(linkNameKey(key));
  return key === 'tollFree'
    ? new Option('--toll-free <phone>', name)
        .env('ZVENO_TOLL_FREE')
        .argParser((typed) => valueOf(readPhone(typed)))
    : new Option(`--${key} <url>`, name)
        .env(`ZVENO_LINK_${key.toUpperCase()}`)
        .argParser((typed) => valueOf(readHttpsUrl(typed)));
}

/** Gives the value that is stored afterwards. Labels that support has written stay. */
function storeLink(key: LinkKey, value: string, replace: boolean): Promise<string> {
  const link = db().doc(`links/${key}`);
  return db().runTransaction(async (transaction) => {
    const stored = (await transaction.get(link)).data();
    if (stored && !replace) return stored.value;
    const labels = { label_ru: textsIn('ru')(linkNameKey(key)), label_en: textsIn('en')(linkNameKey(key)) };
    transaction.set(link, { ...labels, ...stored, key, value });
    return value;
  });
}

export const setLinks = new Command('set-links')
  .summary('set the first links, from .env or from options')
  .description('Sets the links. A value from .env fills only a link that is missing; an option replaces it.')
  .action(async (values: Partial<Record<LinkKey, string>>, command: Command) => {
    if (Object.keys(values).length === 0)
      throw new Error('No link is given, in .env or as an option. See set-links --help.');
    connect(command);
    for (const key of LINK_KEYS) {
      const value = values[key];
      if (!value) continue;
      const stored = await storeLink(key, value, command.getOptionValueSource(key) === 'cli');
      console.log(`${key.padEnd(10)}${stored}${stored === value ? '' : ' (already set, so kept)'}`);
    }
  });

for (const key of LINK_KEYS) setLinks.addOption(optionFor(key));
