import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '@/domain/locale';
import type { FirstLinePerson } from '@/domain/team/firstLine';
import { space } from '@/styles/theme';
import { formatDay } from '@/utils/dates';

import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Copy } from '../Copy';
import { StatusPill } from '../StatusPill';
import { Touchable } from '../Touchable';
import { STAGE_TONES } from './stageTones';

interface PersonCardProps {
  person: FirstLinePerson;
  locale: Locale;
  onPress: () => void;
}

export function PersonCard({ person, locale, onPress }: PersonCardProps): ReactElement {
  const { name, status, via, invitationName, updatedAt } = person;
  const { t } = useTranslation();
  return (
    <Card flush>
      <Touchable onPress={() => onPress()} style={styles.row}>
        <Avatar name={name} />
        <View style={styles.texts}>
          <Copy variant="strong">{name}</Copy>
          <Copy variant="caption" color="textSecondary">
            {t(`team.firstLine.via.${via}`, { name: invitationName })}
          </Copy>
          <View style={styles.status}>
            <StatusPill label={t(`team.firstLine.status.${status}`)} tone={STAGE_TONES[status]} />
            <Copy variant="caption" color="textSecondary">
              {formatDay(updatedAt, locale)}
            </Copy>
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  texts: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginTop: space.sm,
  },
});
