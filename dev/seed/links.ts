import { LINK_KEYS, type LinkKey } from '@/domain/links';

import { db } from '../../functions/src/common/firebase';
import { sampleSettings } from '../settings';

const LABELS: Record<LinkKey, [ru: string, en: string]> = {
  login: ['Вход', 'Login'],
  finance: ['Финансы', 'Finance'],
  products: ['Продукция', 'Products'],
  video: ['Видеоканал', 'Video channel'],
  photo: ['Фотоаккаунт', 'Photo account'],
  channel: ['Закрытый канал', 'Closed channel'],
  tollFree: ['Позвонить в поддержку', 'Call support'],
};

export async function seedLinks(): Promise<void> {
  for (const key of LINK_KEYS) {
    const [label_ru, label_en] = LABELS[key];
    await db().doc(`links/${key}`).set({ key, value: sampleSettings.links[key], label_ru, label_en });
  }
}
