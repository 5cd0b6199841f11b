export const WEB_TILE_KEYS = ['login', 'finance', 'products'] as const;
export const TRAINING_KEYS = ['video', 'photo', 'channel'] as const;
export const LINK_KEYS = [...WEB_TILE_KEYS, ...TRAINING_KEYS, 'tollFree'] as const;

export type WebTileKey = (typeof WEB_TILE_KEYS)[number];
export type LinkKey = (typeof LINK_KEYS)[number];

/** `links/{key}`. The value is an https address, or an E.164 number for `tollFree`. */
export interface LinkItem {
  key: LinkKey;
  value: string;
  label_ru: string;
  label_en: string;
}

/** A document edited by hand must not replace a link that works. */
export function isUsableLink({ key, value }: LinkItem): boolean {
  return LINK_KEYS.includes(key) && (key === 'tollFree' ? /^\+\d{7,15}$/ : /^https:\/\/\S+$/).test(value);
}
