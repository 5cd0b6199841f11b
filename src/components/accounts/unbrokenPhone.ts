import { formatPhone } from '@/domain/phone';

/** A phone number for the middle of a sentence, where it must not wrap. */
export const unbrokenPhone = (e164: string): string => formatPhone(e164).replaceAll(' ', '\u00a0');
