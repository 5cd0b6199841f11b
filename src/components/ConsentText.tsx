import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { settings } from '@/config/settings';
import { CONSENT_VERSION } from '@/domain/consent/consent';
import { consentSections } from '@/i18n/consentSections';
import { space } from '@/styles/theme';

import { Copy } from './Copy';

export function ConsentText(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.text}>
      <View style={styles.section}>
        <Copy role="heading" variant="heading">
          {t('consent.heading')}
        </Copy>
        <Copy variant="caption" color="textSecondary">
          {t('consent.version', { version: CONSENT_VERSION })}
        </Copy>
      </View>
      {consentSections(settings.team, t).map(({ title, body }) => (
        <View key={title} style={styles.section}>
          <Copy role="heading" variant="strong" color="brandText">
            {title}
          </Copy>
          <Copy variant="small" selectable>
            {body}
          </Copy>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.lg },
  section: { gap: space.xs },
});
