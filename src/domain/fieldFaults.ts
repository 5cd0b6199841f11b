/** Why a field was refused. A schema's messages are these keys, and `fieldFaults.*` holds their texts. */
export type FieldFault =
  | 'required'
  | 'invalid'
  | 'tooLong'
  | 'needsLetters'
  | 'phoneShort'
  | 'phoneLong'
  | 'phoneSeveral'
  | 'phoneExtension'
  | 'phoneInvalid'
  | 'phoneNotMobile'
  | 'emailInvalid'
  | 'emailSeveral'
  | 'emailComma'
  | 'emailSpace'
  | 'emailDots'
  | 'emailNoZone'
  | 'emailMixedAlphabets'
  | 'partnerIdInvalid'
  | 'pinMissing'
  | 'pointInvalid'
  | 'urlInvalid'
  | 'urlNotHttps'
  | 'consentMissing';

/** What typed text stands for, or why it stands for nothing. */
export type Reading = { value: string; fault?: undefined } | { value?: undefined; fault: FieldFault };
