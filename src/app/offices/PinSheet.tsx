import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Facts } from '@/components/Facts';
import { Notice } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { TextField } from '@/components/TextField';
import { useParts } from '@/contexts/PartsContext';
import type { CentreType } from '@/domain/map/centre';
import { formatPoint, type Point } from '@/domain/map/point';
import { pinStart, type Proposal } from '@/domain/offices/pin';
import { usePinPlacing } from '@/hooks/offices/usePinPlacing';
import { useProposal } from '@/hooks/offices/useProposal';
import { colors, space, typography } from '@/styles/theme';

import { Sheet } from '../shell/Sheet';
import { PinMap } from './PinMap';

interface PinSheetProps {
  address: string;
  type: CentreType;
  /** The pin that is confirmed for this address. */
  confirmed: Point | null;
  /** The pin that was confirmed before the address changed. */
  earlier: Point | null;
  onConfirm: (pin: Point) => void;
  onClose: () => void;
}

function Placing({
  type,
  confirmed,
  earlier,
  proposal,
  onConfirm,
}: PinSheetProps & { proposal?: Proposal | null }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useParts();
  const placing = usePinPlacing(pinStart(proposal, confirmed ?? earlier));
  const { pin, state, typed, understood } = placing;
  const ending = (
    <>
      <Button
        label={t('offices.pin.confirm')}
        disabled={!pin || (!MapView && !understood)}
        onPress={() => pin && onConfirm(pin)}
      />
      {proposal?.source === 'openStreetMap' && (
        <Copy variant="caption" color="textSecondary" centered>
          {t('offices.pin.credit')}
        </Copy>
      )}
    </>
  );

  if (!MapView) {
    return (
      <>
        <Notice text={t('offices.pin.noMap')} />
        <TextField
          label={t('offices.pin.coordinates')}
          placeholder={pin ? formatPoint(pin) : undefined}
          value={typed}
          onChangeText={placing.type}
          error={typed && !(understood && pin) ? t('fieldFaults.pointInvalid') : undefined}
        />
        <Button
          look="secondary"
          icon="navigate-outline"
          label={t('offices.pin.here')}
          busy={placing.locating}
          onPress={placing.locate}
        />
        {ending}
      </>
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('offices.pin.jump')} value={typed} onChangeText={placing.type} />
        {!understood && (
          <Copy variant="caption" color="textSecondary">
            {t('common.nothingFound')}
          </Copy>
        )}
      </View>
      <PinMap MapView={MapView} type={type} placing={placing} />
      <View style={styles.foot}>
        <View aria-live="polite" style={styles.advice}>
          <Facts
            facts={[
              [pin ? 'checkmark-circle-outline' : 'hand-left-outline', t(`offices.pin.state.${state}`)],
            ]}
          />
        </View>
        {ending}
      </View>
    </>
  );
}

function Proposing(props: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const { searching, proposal } = useProposal(props.address);
  if (!searching) return <Placing {...props} proposal={proposal} />;
  return (
    <View style={styles.waiting}>
      <ActivityIndicator aria-hidden size="large" color={colors.brandText} />
      <Copy role="status" color="textSecondary">
        {t('offices.pin.searching')}
      </Copy>
    </View>
  );
}

/** Shows where the geocoder puts an address, for the person to confirm or correct. */
export function PinSheet(props: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useParts();
  return (
    <Sheet tall={MapView !== null} title={t('offices.form.pin')} onClose={props.onClose}>
      {props.confirmed ? <Placing {...props} /> : <Proposing {...props} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
  foot: { gap: space.md, padding: space.lg },
  // One height for short and long advice, so the map does not shift under a finger.
  advice: { minHeight: 2 * typography.small.lineHeight, justifyContent: 'center' },
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
});
