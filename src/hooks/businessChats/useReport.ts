import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { reportTexts } from '@/domain/businessChats/report';
import { type Message, OWN_THREAD } from '@/domain/chat/chat';
import { queueMessage } from '@/stores/outbox';
import { formatDate, formatTime } from '@/utils/dates';

import { useContactConsent } from '../useContactConsent';
import { useLocale } from '../useLocale';

interface Report {
  /** When true, `send` belongs on the consent notice's button, since it logs that consent. */
  needsConsent: boolean;
  send: () => void;
}

/** Support cannot read business chats, so a report quotes the message into the reporter's own thread. */
export function useReport({ text, sentAt }: Message, about: { title: string; name: string }): Report {
  const { t } = useTranslation();
  const locale = useLocale();
  const { agreed, agree } = useContactConsent('supportChat');
  return {
    needsConsent: !agreed,
    send: () => {
      agree();
      const heading = t('businessChats.report.heading', {
        ...about,
        date: formatDate(sentAt, locale),
        time: formatTime(sentAt),
      });
      for (const part of reportTexts(heading, text)) queueMessage(OWN_THREAD, part);
      showToast(t('businessChats.report.done'));
    },
  };
}
