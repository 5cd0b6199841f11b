import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import type { Centre } from '@/domain/map/centre';
import { tidyPoint } from '@/domain/map/point';
import { centreSchema } from '@/domain/offices/contracts';
import { formatPhone } from '@/domain/phone';
import { call } from '@/services/call';
import { dropDraft, idempotencyKey } from '@/stores/drafts';

import { type Action, useAction } from '../useAction';
import { type DraftedForm, useDraftedForm } from '../useDraftedForm';
import type { PlaceValues } from './useOfficeForm';

/** A new centre, a centre on the map, or a suggested office. */
export type Edited = { kind: 'add'; place?: undefined } | { kind: 'centre' | 'office'; place: Centre };

type CentreValues = PlaceValues & Record<'countryCode' | 'phone' | 'hours', string>;

function valuesOf(place: Centre | undefined): CentreValues {
  return {
    name: place?.name ?? '',
    type: place?.type ?? 'regional',
    address: place?.address ?? '',
    pin: place ? tidyPoint(place) : null,
    countryCode: place?.countryCode ?? 'RU',
    phone: place?.phone ? formatPhone(place.phone) : '',
    hours: place?.hours ?? '',
  };
}

export function useCentreEditor(
  { kind, place }: Edited,
  onDone: () => void,
): { form: DraftedForm<CentreValues>; removal: Action<Centre> } {
  const { t } = useTranslation();
  const draftId = `centre.${place?.id ?? kind}`;
  const form = useDraftedForm(draftId, {
    initial: valuesOf(place),
    schema: centreSchema,
    send: async (input) => {
      // One id for the whole draft: a correction after a lost reply edits that centre and adds no second.
      const id = place?.id ?? idempotencyKey(draftId, kind);
      await call(kind === 'office' ? 'editOffice' : 'saveCentre', { ...input, id });
      showToast(t('offices.editor.saved'));
      onDone();
    },
  });
  const removal = useAction(({ id }: Centre) => call('removeCentre', { id }), {
    question: ({ name }) => ({
      title: t('offices.editor.removeQuestion.title'),
      text: t('offices.editor.removeQuestion.text', { name }),
      action: t('offices.editor.removeQuestion.action'),
      destructive: true,
    }),
    done: t('offices.editor.removed'),
    onDone: () => {
      dropDraft(draftId);
      onDone();
    },
  });
  return { form, removal };
}
