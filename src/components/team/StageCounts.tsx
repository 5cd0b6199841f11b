import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIRST_LINE_STAGES, type FirstLineCounts, type FirstLineStage } from '@/domain/team/firstLine';
import { colors, radius, shadows, space, tones } from '@/styles/theme';

import { Copy } from '../Copy';
import { Touchable } from '../Touchable';
import { STAGE_TONES } from './stageTones';

interface StageCountsProps {
  counts: FirstLineCounts | undefined;
  selected: FirstLineStage | null;
  onSelect: (stage: FirstLineStage | null) => void;
}

/** How many people are at each stage. A tap narrows the list to that stage, and another widens it again. */
export function StageCounts({ counts, selected, onSelect }: StageCountsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {FIRST_LINE_STAGES.map((stage) => {
        const checked = stage === selected;
        const { fill, ink } = tones[STAGE_TONES[stage]];
        const label = t(`team.firstLine.count.${stage}`);
        return (
          <Touchable
            key={stage}
            role="switch"
            aria-checked={checked}
            aria-label={counts ? `${label}: ${counts[stage]}` : label}
            onPress={() => onSelect(checked ? null : stage)}
            style={[styles.tile, checked && { backgroundColor: fill, borderColor: ink }]}
          >
            <Copy variant="display" style={{ color: ink }}>
              {counts?.[stage] ?? '–'}
            </Copy>
            <Copy variant="caption" color={checked ? 'text' : 'textSecondary'}>
              {label}
            </Copy>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    ...shadows.card,
  },
});
