import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { SECOND } from '@/domain/time';
import { nudgeFirestore } from '@/services/backend';
import { sendLoggedConsents } from '@/services/consent';
import { watchLinks } from '@/services/links';
import { followNetwork } from '@/services/network';
import { watchOwnRequests } from '@/services/requests';
import { consentStore } from '@/stores/consent';
import { writeFailureStore } from '@/stores/deviceStorage';
import { glanceStore } from '@/stores/glance';
import { storeLinks } from '@/stores/links';
import { networkStore, onReconnect } from '@/stores/network';

import { useLiveEffect } from './useLive';
import { useSession } from './useSession';

const CONSENT_RETRY = 30 * SECOND;

function useConsentDelivery(): void {
  const unsent = consentStore((state) => state.unsent.length);
  const chances = networkStore((state) => state.chances);
  useEffect(() => {
    if (unsent === 0) return;
    // What fails stays in the log for the next try.
    const attempt = (): void => void sendLoggedConsents().catch(() => {});
    attempt();
    const timer = setInterval(attempt, CONSENT_RETRY);
    return () => clearInterval(timer);
  }, [unsent, chances]);
}

function useStorageWarning(): void {
  const { t } = useTranslation();
  const failing = writeFailureStore((failureByKey) => Object.values(failureByKey).includes(true));
  useEffect(() => {
    if (failing) showToast(t('common.storageFull'), 'error');
  }, [failing, t]);
}

/** Keeps what Home draws from the device up to date, and sends what the device has logged. */
export function useUpkeep(): void {
  const { uid } = useSession();
  useEffect(() => followNetwork(), []);
  useEffect(() => onReconnect(nudgeFirestore), []);
  useLiveEffect(['links'], watchLinks(), storeLinks);
  useLiveEffect(['pendingRequest'], uid ? watchOwnRequests(uid, 1, 'pending') : null, ([newest]) =>
    glanceStore.setState({
      pendingRequest: newest ? { kind: newest.kind, applicantName: newest.applicantName } : null,
    }),
  );
  useConsentDelivery();
  useStorageWarning();
}
