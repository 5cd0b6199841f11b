import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '@/domain/locale';
import type { Post } from '@/domain/training/news';
import { hostOf } from '@/domain/web/address';
import { colors, space } from '@/styles/theme';
import { formatMoment } from '@/utils/dates';

import { Button } from '../Button';
import { Card } from '../Card';
import { Copy } from '../Copy';
import { IconWell } from '../IconWell';
import { StatusPill } from '../StatusPill';
import { FoldedText } from './FoldedText';

interface PostCardProps {
  post: Omit<Post, 'id'>;
  locale: Locale;
  onOpen: (link: string) => void;
  unseen?: boolean;
  /** Shows a long text in full. */
  whole?: boolean;
  children?: ReactNode;
}

export function PostCard({ post, locale, onOpen, unseen, whole, children }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, text, link, project, sentAt, editedAt } = post;
  const stamp = [formatMoment(sentAt, locale), editedAt && t('training.post.edited')]
    .filter(Boolean)
    .join(' · ');
  return (
    <View role="article" aria-label={title}>
      <Card style={project && styles.project}>
        <View style={styles.top}>
          {project && <IconWell icon="rocket-outline" size={40} />}
          <View style={styles.stamp}>
            {project && (
              <Copy variant="tag" color="brandText" style={styles.overline}>
                {t('training.post.project')}
              </Copy>
            )}
            <Copy variant="caption" color="textSecondary">
              {stamp}
            </Copy>
          </View>
          {unseen && <StatusPill tone="good" label={t('training.post.new')} />}
        </View>
        <View style={styles.words}>
          <Copy role="heading" variant="heading">
            {title}
          </Copy>
          {/* The key folds the text again when a list reuses the card for another post. */}
          {whole ? <Copy selectable>{text}</Copy> : <FoldedText key={sentAt} text={text} />}
        </View>
        {link ? (
          <Button
            compact
            look={project ? 'primary' : 'secondary'}
            icon="open-outline"
            label={t('training.post.open', { host: hostOf(link) })}
            onPress={() => onOpen(link)}
          />
        ) : null}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  project: { borderWidth: 1.5, borderColor: colors.brand },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: -space.xs },
  stamp: { flex: 1 },
  overline: { textTransform: 'uppercase' },
  words: { gap: space.xs },
});
