import { InvalidArgumentError } from 'commander';

import type { Reading } from '@/domain/fieldFaults';
import { readPhone } from '@/domain/phone';
import { faultText } from '@/i18n/failureText';
import { textsIn } from '@/i18n/texts';

/** The value, or an error in the words that the app's forms use. */
export function valueOf(reading: Reading): string {
  if (reading.fault) throw new InvalidArgumentError(faultText(reading.fault, textsIn('en')));
  return reading.value;
}

/** A number typed without quotes reaches a command as several words. */
export const phoneFrom = (words: string[]): string => valueOf(readPhone(words.join(' ')));
