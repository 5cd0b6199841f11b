import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { CONSENT_VERSION } from '@/domain/consent/consent';
import type { Envelope, Receipt } from '@/domain/submissions';
import { sendIdempotently } from '@/services/sendIdempotently';
import { ensureSession } from '@/services/session';
import { deviceId } from '@/stores/device';
import { forgetAttempt } from '@/stores/drafts';

import { type DraftedForm, useDraftedForm } from './useDraftedForm';
import type { FormOptions } from './useForm';
import { useLocale } from './useLocale';

export interface ConsentTick {
  checked: boolean;
  onChange: (checked: boolean) => void;
  onRead: () => void;
}

/** The props of a `ConsentBox`. It starts unticked at every visit, whatever a draft holds. */
export function useConsentTick(): ConsentTick {
  const navigation = useNavigation();
  const [checked, onChange] = useState(false);
  return { checked, onChange, onRead: () => navigation.navigate('ConsentText') };
}

export interface SubmissionForm<Values> extends DraftedForm<Values> {
  consent: ConsentTick;
}

interface SubmissionOptions<Values, Input> extends Omit<FormOptions<Values, Input>, 'send'> {
  /** Whatever else tells this submission from another with the same values, such as its kind. */
  variant?: unknown;
  send: (submission: Input & Envelope) => Promise<Receipt>;
  onSent: (input: Input) => void;
}

/** The form of a request or an office: a draft, the consent tick, a session and an idempotency key. */
export function useSubmissionForm<Values extends object, Input extends object>(
  draftId: string,
  { variant, send, onSent, ...options }: SubmissionOptions<Values, Input>,
): SubmissionForm<Values> {
  const locale = useLocale();
  const consent = useConsentTick();

  const sendSubmission = (input: Input): Promise<Receipt> =>
    sendIdempotently(draftId, [input, variant], (key) =>
      send({
        ...input,
        key,
        deviceId: deviceId(),
        consent: consent.checked,
        consentVersion: CONSENT_VERSION,
        locale,
      }),
    );

  const form = useDraftedForm<Values, Input>(draftId, {
    ...options,
    send: async (input) => {
      await ensureSession();
      const { status } = await sendSubmission(input);
      // An earlier try was stored though its reply was lost, and has been closed since: this is a new one.
      if (status === 'withdrawn' || status === 'rejected') {
        forgetAttempt(draftId);
        await sendSubmission(input);
      }
      onSent(input);
    },
  });
  return { ...form, consent };
}
