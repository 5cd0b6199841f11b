import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useProjects } from '@/hooks/training/useProjects';

import { useOpen } from '../home/useOpen';

/** The team's projects on Home. */
export function ProjectCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigate = useOpen();
  const projects = useProjects();
  if (projects.length === 0) return null;
  return (
    <Card flush>
      {projects.map(({ id, title }, index) => (
        <ListRow
          key={id}
          icon="rocket-outline"
          overline={t('home.onlyInApp')}
          title={title}
          divided={index > 0}
          onPress={() => navigate('Project', { id })}
        />
      ))}
    </Card>
  );
}
