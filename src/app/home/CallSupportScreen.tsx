import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConsentNotice } from '@/components/ConsentNotice';
import { ConsentText } from '@/components/ConsentText';
import { Copy } from '@/components/Copy';
import { IconWell } from '@/components/IconWell';
import { Notice } from '@/components/Notice';
import { SheetPanel } from '@/components/SheetPanel';
import { Toasts } from '@/components/Toasts';
import { useHandOff } from '@/hooks/useHandOff';
import { useSupportCall } from '@/hooks/useSupportCall';
import { space } from '@/styles/theme';

import type { ScreenProps } from '../routes';
import { Sheet } from '../shell/Sheet';

export function CallSupportScreen({ navigation }: ScreenProps<'CallSupport'>): ReactElement {
  const { t } = useTranslation();
  const { copy } = useHandOff();
  const { number, stage, agree } = useSupportCall(navigation.goBack);
  const [reading, setReading] = useState(false);
  return (
    <>
      <SheetPanel title={t('home.tiles.tollFree.title')} onClose={navigation.goBack}>
        <View style={styles.number}>
          <IconWell icon="call-outline" tone="good" size={64} round />
          <Copy variant="display" selectable centered maxFontSizeMultiplier={1.3}>
            {number}
          </Copy>
          <Copy variant="small" color="textSecondary">
            {t('home.tiles.tollFree.hint')}
          </Copy>
        </View>
        {stage === 'asking' && (
          <ConsentNotice purpose="supportCall" onAgree={agree} onRead={() => setReading(true)} />
        )}
        {stage === 'unavailable' && (
          <>
            <Notice tone="waiting" title={t('home.call.unavailable')} text={t('home.call.unavailableText')} />
            <Button icon="copy-outline" label={t('home.call.copy')} onPress={() => copy(number)} />
            <Button
              look="secondary"
              icon="chatbubbles-outline"
              label={t('home.call.chat')}
              onPress={() => navigation.popTo('SupportChat')}
            />
          </>
        )}
      </SheetPanel>
      {reading && (
        <Sheet title={t('consent.title')} onClose={() => setReading(false)}>
          <ConsentText />
          <Button look="secondary" label={t('common.back')} onPress={() => setReading(false)} />
        </Sheet>
      )}
      <Toasts />
    </>
  );
}

const styles = StyleSheet.create({
  number: { alignItems: 'center', gap: space.xs, marginBottom: space.xs },
});
