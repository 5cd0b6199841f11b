import type { TFunction } from 'i18next';

import type { FieldFault } from '@/domain/fieldFaults';
import { Refusal } from '@/domain/refusals';

/** What to tell a person whose action did not go through. */
export function failureText(error: unknown, online: boolean, t: TFunction): string {
  if (!(error instanceof Refusal)) return t(online ? 'common.failure.server' : 'common.failure.offline');
  const { reason, values } = error.details;
  // A newer server may know a reason that this build does not.
  return t(`refusals.${reason}`, { replace: values, defaultValue: t('refusals.forbidden') });
}

export function faultText(fault: string, t: TFunction): string {
  return t(`fieldFaults.${fault as FieldFault}`, { defaultValue: t('fieldFaults.invalid') });
}
