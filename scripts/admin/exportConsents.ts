import { Command } from 'commander';

import type { ConsentEvent } from '@/domain/consent/consent';
import { formatPhone } from '@/domain/phone';

import { connect } from './connect';
import { consentHistory } from './consentHistory';
import { phoneFrom } from './readArgument';
import { type Columns, saveSheet, type SheetOptions, withSheetOptions } from './spreadsheet';

const columnsFor = (phone: string): Columns<ConsentEvent> => ({
  Phone: () => ({ phone }),
  Recorded: ({ at }) => ({ instant: at }),
  Action: ({ action }) => action,
  Purpose: ({ purpose }) => purpose ?? 'all',
  'Text version': ({ version }) => String(version),
  Language: ({ locale }) => locale,
  'Agreed on the device': ({ agreedOnDeviceAt }) => ({ instant: agreedOnDeviceAt }),
  'Attested by': ({ attestedBy }) => attestedBy,
  'Request or office': ({ recordId }) => recordId,
});

export const exportConsents = withSheetOptions(new Command('export-consents'), 'consents.csv')
  .description('save one person’s consent history as CSV for Excel')
  .argument('<phone...>', 'the person’s number in any format')
  .action(async (words: string[], options: SheetOptions, command: Command) => {
    const phone = phoneFrom(words);
    connect(command);
    const history = await consentHistory(phone);
    if (history.length === 0) throw new Error(`No consent is recorded for ${formatPhone(phone)}`);
    await saveSheet(history, columnsFor(phone), options);
  });
