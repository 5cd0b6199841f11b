import type * as english from '../en/fieldFaults';
import type { Translated } from '../translated';

export const fieldFaults: Translated<typeof english.fieldFaults> = {
  required: 'Заполните это поле',
  invalid: 'Такое значение не подходит',
  tooLong: 'Слишком длинно. Сократите текст',
  needsLetters: 'Напишите буквами',
  phoneShort: 'В номере не хватает цифр',
  phoneLong: 'В номере лишние цифры',
  phoneSeveral: 'Укажите только один номер',
  phoneExtension: 'Укажите прямой номер, без добавочного',
  phoneInvalid: 'Такого номера нет. Проверьте цифры и код страны',
  phoneNotMobile: 'Укажите мобильный номер: код придёт в СМС',
  emailInvalid: 'Введите адрес вида name@example.com',
  emailSeveral: 'Укажите только один адрес',
  emailComma: 'В адресе запятая. Может быть, нужна точка?',
  emailSpace: 'Уберите пробел из адреса',
  emailDots: 'В адресе лишняя точка',
  emailNoZone: 'После @ нужна точка, как в name@example.com',
  emailMixedAlphabets: 'В адресе смешаны русские и латинские буквы. Наберите его заново',
  partnerIdInvalid: 'Введите ID вида 7001234 или RU-17 либо оставьте поле пустым',
  pinMissing: 'Подтвердите место на карте',
  pointInvalid: 'Введите широту и долготу, например 55.7963, 49.1088',
  urlInvalid: 'Введите ссылку вида https://example.com/page',
  urlNotHttps: 'Ссылка должна начинаться с https://',
  consentMissing: 'Чтобы продолжить, отметьте согласие',
};
