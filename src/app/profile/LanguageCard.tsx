import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { LOCALES } from '@/domain/locale';
import { useLanguageChoice } from '@/hooks/useLocale';

/** Each in its own tongue, so that it can be found from the other. */
const NAMES = { ru: 'Русский', en: 'English' } as const;

export function LanguageCard(): ReactElement {
  const { t } = useTranslation();
  const [chosen, choose] = useLanguageChoice();
  return (
    <Card flush>
      <View role="radiogroup" aria-label={t('common.language')}>
        {[null, ...LOCALES].map((language) => (
          <ListRow
            key={language ?? 'device'}
            divided={language !== null}
            title={language ? NAMES[language] : t('common.deviceLanguage')}
            choice={{ role: 'radio', checked: language === chosen }}
            onPress={() => choose(language)}
          />
        ))}
      </View>
    </Card>
  );
}
