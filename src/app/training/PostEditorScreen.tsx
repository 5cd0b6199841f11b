import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { LinkField } from '@/components/console/LinkField';
import { TextField } from '@/components/TextField';
import { PostCard } from '@/components/training/PostCard';
import { ProjectSwitch } from '@/components/training/ProjectSwitch';
import { MAX_POST_LENGTH } from '@/domain/training/news';
import { usePostForm } from '@/hooks/training/usePostForm';
import { useHandOff } from '@/hooks/useHandOff';
import { useLocale } from '@/hooks/useLocale';
import { colors, space } from '@/styles/theme';

import { DraftNotice } from '../registration/DraftNotice';
import type { ScreenProps } from '../routes';
import { FormFailure } from '../shell/FormFailure';
import { Screen } from '../shell/Screen';
import { Sheet } from '../shell/Sheet';

export function PostEditorScreen({ route, navigation }: ScreenProps<'PostEditor'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { open } = useHandOff();
  const { post } = route.params;
  const form = usePostForm(post, () => navigation.isFocused() && navigation.goBack());
  const length = (name: keyof typeof MAX_POST_LENGTH): string =>
    t('training.news.length', { used: form.values[name].length, most: MAX_POST_LENGTH[name] });
  return (
    <Screen
      title={t(post ? 'training.news.editing' : 'training.news.write')}
      layout="form"
      offlineText={t('training.news.offline')}
    >
      <DraftNotice form={form} />
      <TextField
        label={t('training.news.title')}
        hint={length('title')}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus('text')}
        {...form.field('title')}
      />
      <TextField
        multiline
        label={t('training.news.text')}
        hint={length('text')}
        style={styles.text}
        {...form.field('text')}
      />
      <LinkField label={t('training.news.link')} {...form.field('link')} />
      <ProjectSwitch value={form.values.project} onChange={(project) => form.set('project', project)} />
      <FormFailure failure={form.failure} />
      <Button
        look="secondary"
        icon="eye-outline"
        label={t('training.news.preview')}
        onPress={form.openPreview}
      />
      <Button
        label={t(post ? 'common.save' : 'training.news.publish')}
        busy={form.busy}
        onPress={form.submit}
      />
      {form.preview && (
        <Sheet title={t('training.news.preview')} onClose={form.closePreview}>
          <View style={styles.page}>
            <PostCard post={form.preview} locale={locale} onOpen={open} />
          </View>
          <Button look="secondary" label={t('training.news.keepWriting')} onPress={form.closePreview} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 160 },
  page: { marginHorizontal: -space.lg, padding: space.lg, backgroundColor: colors.page },
});
