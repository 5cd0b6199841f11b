import { Command, Option } from 'commander';

import { type RegistrationRequest, REQUEST_KINDS, REQUEST_STATUSES } from '@/domain/requests/request';

import { db, entityOf } from '../../functions/src/common/firebase';
import { connect } from './connect';
import { type Columns, saveSheet, type SheetOptions, withSheetOptions } from './spreadsheet';

type Options = SheetOptions & Partial<Pick<RegistrationRequest, 'status' | 'kind'>>;

const COLUMNS: Columns<RegistrationRequest> = {
  Sent: ({ createdAt }) => ({ instant: createdAt }),
  Kind: ({ kind }) => kind,
  Status: ({ status }) => status,
  Name: ({ applicantName }) => applicantName,
  Phone: ({ phone }) => ({ phone }),
  Email: ({ email }) => email,
  Country: ({ country }) => country,
  City: ({ city }) => city,
  'Sponsor ID': ({ sponsorPartnerId }) => sponsorPartnerId,
  Note: ({ note }) => note,
  Link: ({ link }) => link,
  Language: ({ locale }) => locale,
  'Consent at': ({ consentAt }) => ({ instant: consentAt }),
  'Consent version': ({ consentVersion }) => String(consentVersion),
  'Consent from': ({ consentAttested }) => (consentAttested ? 'sponsor attests' : 'applicant'),
  'Erased at': ({ erasedAt }) => ({ instant: erasedAt }),
  Request: ({ id }) => id,
};

export const exportRequests = withSheetOptions(new Command('export-requests'), 'requests.csv')
  .description('save registration requests as CSV for Excel, oldest first')
  .addOption(new Option('--status <status>', 'only this status').choices(REQUEST_STATUSES))
  .addOption(new Option('--kind <kind>', 'only this kind').choices(REQUEST_KINDS))
  .action(async (options: Options, command: Command) => {
    connect(command);
    let requests = db().collection('registrationRequests').orderBy('createdAt');
    for (const field of ['status', 'kind'] as const) {
      if (options[field]) requests = requests.where(field, '==', options[field]);
    }
    const { docs } = await requests.get();
    await saveSheet(
      docs.map((request) => entityOf<RegistrationRequest>(request)),
      COLUMNS,
      options,
    );
  });
