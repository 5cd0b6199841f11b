import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import { checkInput } from '@/domain/checkInput';
import type { LinkItem, LinkKey } from '@/domain/links';
import type { Locale } from '@/domain/locale';
import { dialUrl, formatForDialing } from '@/domain/phone';
import { linkSchema } from '@/domain/training/contracts';
import { isTrainingKey, linkNameKey } from '@/domain/training/linkNames';
import { textsIn } from '@/i18n/texts';
import { call } from '@/services/call';
import { linksStore } from '@/stores/links';

import { type DraftedForm, useDraftedForm } from '../useDraftedForm';
import { useHandOff } from '../useHandOff';
import { useLinks } from '../useLinks';
import { useLocale } from '../useLocale';

interface LinkForm extends DraftedForm<LinkItem> {
  /** Opens what is typed the way that people will open it, and saves nothing. */
  tryLink: () => void;
}

export function useLinkForm(key: LinkKey, onSaved: () => void): LinkForm {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { open } = useHandOff();
  const locale = useLocale();
  const value = useLinks().getValue(key);
  const stored = linksStore((links) => links[key]);
  const labelIn = (language: Locale): string =>
    stored?.[`label_${language}`] || textsIn(language)(linkNameKey(key));

  const form = useDraftedForm<LinkItem, LinkItem>(`link.${key}`, {
    initial: {
      key,
      value: key === 'tollFree' ? formatForDialing(value) : value,
      label_ru: labelIn('ru'),
      label_en: labelIn('en'),
    },
    schema: linkSchema,
    send: async (link) => {
      await call('saveLink', link);
      showToast(t('training.links.saved'));
      onSaved();
    },
  });

  const tryLink = (): void => {
    const { input: link } = checkInput<LinkItem>(linkSchema, form.values);
    // A form with faults sends nothing: submitting it only shows them.
    if (!link) form.submit();
    else if (key === 'tollFree') open(dialUrl(link.value));
    else if (isTrainingKey(key)) open(link.value);
    else navigate('WebSheet', { url: link.value, title: link[`label_${locale}`] });
  };
  return { ...form, tryLink };
}
