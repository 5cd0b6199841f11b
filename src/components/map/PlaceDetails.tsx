import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/domain/map/centre';
import type { Point } from '@/domain/map/point';
import { formatForDialing } from '@/domain/phone';
import { space } from '@/styles/theme';

import { Copy } from '../Copy';
import { Facts } from '../Facts';
import { Icon } from '../Icon';
import { SubmissionStatus } from '../registration/SubmissionStatus';
import { StatusPill } from '../StatusPill';
import { Touchable } from '../Touchable';
import { Distance } from './Distance';
import { KIND_LOOKS } from './markerLooks';

interface PlaceDetailsProps {
  place: Place;
  origin: Point | null;
  onCall: (phone: string) => void;
}

export function PlaceDetails({ place, origin, onCall }: PlaceDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { type, address, hours, phone, pending } = place;
  return (
    <>
      <View style={styles.tags}>
        <StatusPill label={t(`map.type.${type}`)} tone={KIND_LOOKS[type].tone} />
        {pending && <SubmissionStatus status="pending" />}
        <Distance from={origin} to={place} />
      </View>
      <Facts
        facts={[
          ['location-outline', address],
          ['time-outline', hours],
          ['eye-off-outline', pending && t('map.onlyYou')],
        ]}
      />
      {phone ? (
        <Touchable
          aria-label={t('map.call', { phone: formatForDialing(phone) })}
          onPress={() => onCall(phone)}
          style={styles.phone}
        >
          <Icon name="call-outline" size={16} color="brandText" />
          <Copy variant="label" color="brandText">
            {formatForDialing(phone)}
          </Copy>
        </Touchable>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  // Reads as the next fact, while its room for a thumb reaches into the gaps around it.
  phone: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    marginTop: -space.lg - space.xs,
    marginBottom: -space.sm,
  },
});
