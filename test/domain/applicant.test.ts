import fc from 'fast-check';
import examples from 'libphonenumber-js/examples.mobile.json';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';

import { checkInput } from '@/domain/checkInput';
import { dialUrl, formatForDialing, readPhone } from '@/domain/phone';
import { applicantSchema } from '@/domain/requests/contracts';
import { readHttpsUrl } from '@/domain/url';

import typed from '../fixtures/typed-inputs.json';

const blank = {
  applicantName: 'Иван',
  phone: '+79123456789',
  email: '',
  country: 'RU',
  city: 'Казань',
  sponsorPartnerId: '',
};

/** What one field is stored as, or else its fault. */
function read(field: string, text: string, country = 'RU') {
  const { input, faults } = checkInput(applicantSchema, { ...blank, country, [field]: text });
  return input ? input[field] : faults[field];
}

test.each([
  ...typed.phones.map((row) => ({ field: 'phone', ...row })),
  ...typed.emails.map((row) => ({ field: 'email', country: 'RU', ...row })),
  ...typed.names.map((row) => ({ field: 'applicantName', country: 'RU', ...row })),
])('$field typed as $typed gives $stored', ({ field, typed: text, country, stored }) => {
  expect(read(field, text, country)).toEqual(
    stored ?? expect.stringMatching(/^(phone(Short|Several)|email(NoZone|Dots|Comma)|required)$/),
  );
});

test.each([
  ['тел. 8-912-345-67-89', '+79123456789'],
  ['tel:+79123456789', '+79123456789'],
  ['8.912.345.67.89 (WhatsApp)', '+79123456789'],
  ['+8 912 345 67 89', '+79123456789'],
  ['+89123456789', '+79123456789'],
  ['+8 (495) 123-45-67', '+74951234567'],
  ['+7 8 912 345 67 89', '+79123456789'],
  ['＋７ ９１２ ３４５ ６７ ８９', '+79123456789'],
  ['8 10 49 151 23456789', '+4915123456789'],
  ['495 123 45 6', 'phoneShort'],
  ['8 495 123 45 6', 'phoneShort'],
  ['8 343 234 56 7', 'phoneShort'],
  ['495 123 45 678', 'phoneLong'],
  ['8 912 345 67 890', 'phoneLong'],
  ['916 123 45 6789', 'phoneLong'],
  ['8 012 345 67 89', 'phoneInvalid'],
  ['8 9I2 345 67 89', 'phoneInvalid'],
  ['8 495 123-45-67 доб. 12', 'phoneExtension'],
  ['+79123456789 / +79171234567', 'phoneSeveral'],
  ['нет', 'phoneInvalid'],
])('the phone %s gives %s', (text, result) => expect(read('phone', text)).toBe(result));

test.each([
  ['KZ', '8 777 123 45 6', 'phoneShort'],
  ['KZ', '7 777 123 45 6', 'phoneShort'],
  ['DE', '79161234567', '+79161234567'],
  ['DE', '8 916 123-45-67', '+79161234567'],
  ['DE', '089 161234567', '+4989161234567'],
])('with country %s the phone %s gives %s', (country, text, expected) =>
  expect(read('phone', text, country)).toBe(expected),
);

test('a mobile number of every country is read in its national and international spelling', () => {
  for (const country of getCountries()) {
    const number = getExampleNumber(country, examples);
    expect(readPhone(number.formatNational(), country)).toEqual({ value: number.number });
    expect(readPhone(number.formatInternational(), 'RU')).toEqual({ value: number.number });
  }
});

test('a Russian mobile number with a digit lost or doubled is never taken for another number', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', '8', '7', '+7'),
      fc.integer({ min: 9e9, max: 1e10 - 1 }),
      fc.integer({ min: 1, max: 9 }),
      (prefix, number, at) => {
        const digits = String(number);
        expect(readPhone(prefix + digits)).toEqual({ value: `+7${digits}` });
        expect(readPhone(prefix + digits.slice(0, at) + digits.slice(at + 1))).toEqual({
          fault: 'phoneShort',
        });
        expect(readPhone(prefix + digits.slice(0, at + 1) + digits.slice(at))).toEqual({
          fault: 'phoneLong',
        });
      },
    ),
    { seed: 7, numRuns: 2000 },
  );
});

test.each([
  ['mailto:Ivan@example.com', 'ivan@example.com'],
  ['Иван Петров <ivan@example.com>', 'ivan@example.com'],
  ['ivan@example.com.', 'ivan@example.com'],
  ['ivan＠example.com', 'ivan@example.com'],
  ['  ', null],
  ['ivan @example.com', 'emailSpace'],
  ['ivan@ex\u0430mple.com', 'emailMixedAlphabets'],
  ['ivan@mail.ру', 'emailMixedAlphabets'],
  ['a@example.com; b@example.com', 'emailSeveral'],
  ['a@example.com\nBcc: b@example.com', 'emailSeveral'],
  ['ivan.example.com', 'emailInvalid'],
])('the email %j gives %s', (text, result) => expect(read('email', text)).toBe(result));

test.each([
  ['applicantName', 'Иван\r\n\tПетров\u200b', 'Иван Петров'],
  ['applicantName', '89123456789', 'needsLetters'],
  ['city', ' с.  Верхние Упоры ', 'с. Верхние Упоры'],
  ['sponsorPartnerId', '№ 700 1234', '7001234'],
  ['sponsorPartnerId', 'ID: ru–17', 'RU-17'],
  ['sponsorPartnerId', 'no7001234', 'NO7001234'],
  ['sponsorPartnerId', 'No 7001234', '7001234'],
  ['sponsorPartnerId', 'не знаю', 'partnerIdInvalid'],
  ['sponsorPartnerId', '=1+1', 'partnerIdInvalid'],
])('%s typed as %j gives %s', (field, text, result) => expect(read(field, text)).toBe(result));

test('what the form has cleaned passes the server unchanged', () => {
  const untidy = fc.stringOf(
    fc.constantFrom(...'aИи1 .,@<>-№#\n\u0306\u200e\u00a0', 'id ', 'mailto:', '@b.ru'),
  );
  fc.assert(
    fc.property(fc.constantFrom('applicantName', 'email', 'sponsorPartnerId'), untidy, (field, text) => {
      const { input } = checkInput(applicantSchema, { ...blank, [field]: text });
      if (input) expect(checkInput(applicantSchema, input)).toEqual({ input });
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test.each([
  [' Company.Example/Login?a=1 ', { value: 'https://company.example/Login?a=1' }],
  ['HTTPS://пример.рф', { value: 'https://пример.рф' }],
  ['http://company.example', { fault: 'urlNotHttps' }],
  ['javascript:alert(1)', { fault: 'urlNotHttps' }],
  ['https://company.example@other.example', { fault: 'urlInvalid' }],
  ['12.05', { fault: 'urlInvalid' }],
  ['https://company', { fault: 'urlInvalid' }],
])('the link %s gives %j', (text, reading) => expect(readHttpsUrl(text)).toEqual(reading));

test('a toll-free number is shown and dialled as 8 800', () => {
  expect(formatForDialing('+78001234567')).toBe('8 800 123-45-67');
  expect(dialUrl('+78001234567')).toBe('tel:88001234567');
  expect(dialUrl('+4915123456789')).toBe('tel:+4915123456789');
});
