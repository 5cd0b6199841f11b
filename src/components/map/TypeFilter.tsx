import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CENTRE_TYPES, type CentreType } from '@/domain/map/centre';

import { Chips } from '../Chips';

export interface TypeFilterProps {
  selected: CentreType | 'all';
  onSelect: (type: CentreType | 'all') => void;
}

export function TypeFilter(choice: TypeFilterProps): ReactElement {
  const { t } = useTranslation();
  const options = (['all', ...CENTRE_TYPES] as const).map((value) => ({
    value,
    label: t(`map.filter.${value}`),
  }));
  return <Chips label={t('map.byType')} options={options} {...choice} />;
}
