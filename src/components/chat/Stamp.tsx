import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mark } from '@/domain/chat/timeline';
import { type ColorRole, space } from '@/styles/theme';
import { formatTime } from '@/utils/dates';

import { Copy } from '../Copy';
import { Icon, type IconName } from '../Icon';

interface StampProps {
  sentAt: number;
  mark: Mark | null;
}

const MARKS: Record<Mark, { icon: IconName; color: ColorRole }> = {
  sending: { icon: 'time-outline', color: 'textSecondary' },
  sent: { icon: 'checkmark', color: 'textSecondary' },
  read: { icon: 'checkmark-done', color: 'brandText' },
  failed: { icon: 'alert-circle', color: 'danger' },
};

function DeliveryMark({ mark }: { mark: Mark }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Icon name={MARKS[mark].icon} size={14} color={MARKS[mark].color} />
      <Copy variant="caption" color={mark === 'failed' ? 'danger' : 'textSecondary'}>
        {t(`chat.mark.${mark}`)}
      </Copy>
    </>
  );
}

/** A message's time and, on one's own, how far it has come. */
export function Stamp({ sentAt, mark }: StampProps): ReactElement {
  return (
    <View style={styles.stamp}>
      {mark !== 'sending' && mark !== 'failed' && (
        <Copy variant="caption" color="textSecondary">
          {formatTime(sentAt)}
        </Copy>
      )}
      {mark && <DeliveryMark mark={mark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: space.xs },
});
