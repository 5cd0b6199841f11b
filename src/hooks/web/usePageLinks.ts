import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsk } from '@/contexts/QuestionContext';
import { hostOf, schemeOf } from '@/domain/web/address';
import { judgeLink } from '@/domain/web/linkPolicy';
import type { PageViewProps } from '@/types/pageView';

import { useHandOff } from '../useHandOff';

interface PageLinksOptions {
  currentUrl: string;
  /** The address that the top frame is on its way to. */
  requested: string | null;
  load: (url: string) => void;
  onRequested: (url: string) => void;
}

type PageLinks = Pick<PageViewProps, 'onRequest' | 'onOpenWindow' | 'onDownload'>;

/** Acts on the link policy. The page stays mounted while the person is asked or is in another app. */
export function usePageLinks({ currentUrl, requested, load, onRequested }: PageLinksOptions): PageLinks {
  const { t } = useTranslation();
  const ask = useAsk();
  const { open, tryOpen } = useHandOff();
  const lastUpgraded = useRef<string | null>(null);

  const offerApp = async (url: string, fallback: string | null): Promise<void> => {
    const text = t('web.otherApp.text', { host: hostOf(currentUrl), scheme: schemeOf(url) });
    if (!(await ask({ title: t('web.otherApp.title'), text, action: t('web.otherApp.action') }))) return;
    if (!fallback) open(url);
    else if (!(await tryOpen(url))) load(fallback);
  };

  const offerDownload = async (url: string): Promise<void> => {
    const question = {
      title: t('web.download.title'),
      text: t('web.download.text'),
      action: t('web.download.action'),
    };
    // A file that the page made itself has no address outside it, so the browser gets the page.
    if (await ask(question)) open(hostOf(url) ? url : currentUrl);
  };

  const upgrade = (url: string, secureUrl: string): void => {
    // A site that sends https back to http would loop for ever.
    if (lastUpgraded.current === secureUrl && requested === secureUrl) open(url);
    else load(secureUrl);
    lastUpgraded.current = secureUrl;
  };

  const onRequest = (url: string, isTopFrame: boolean): boolean => {
    const verdict = judgeLink(url, isTopFrame);
    if (verdict.action === 'upgrade') upgrade(url, verdict.url);
    if (verdict.action === 'handOff') open(verdict.url);
    if (verdict.action === 'ask') void offerApp(verdict.url, verdict.fallback);
    if (verdict.action === 'load' && isTopFrame) onRequested(url);
    return verdict.action === 'load';
  };

  return {
    onRequest,
    // A new window opens in the sheet, which has the site's login.
    onOpenWindow: (url) => {
      if (onRequest(url, true) && schemeOf(url) !== 'about') load(url);
    },
    onDownload: (url) => void offerDownload(url),
  };
}
