import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { linkNameKey, type TrainingKey } from '@/domain/training/linkNames';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { LINK_LOOKS } from './linkLooks';

interface ResourceCardProps {
  resource: TrainingKey;
  label: string | undefined;
  onPress: () => void;
}

export function ResourceCard({ resource, label, onPress }: ResourceCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush>
      <ListRow
        {...LINK_LOOKS[resource]}
        title={label ?? t(linkNameKey(resource))}
        subtitle={t(`training.resources.${resource}.hint`)}
        trailing={<Icon name="open-outline" size={20} color="textSecondary" />}
        onPress={onPress}
      />
    </Card>
  );
}
