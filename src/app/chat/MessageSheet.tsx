import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Quote } from '@/components/Quote';
import { previewOf } from '@/domain/chat/chat';
import { textParts } from '@/domain/chat/textParts';
import type { Line } from '@/domain/chat/timeline';
import { useHandOff } from '@/hooks/useHandOff';
import { useLocale } from '@/hooks/useLocale';
import { formatMoment } from '@/utils/dates';

import { Sheet } from '../shell/Sheet';

interface MessageSheetProps {
  line: Line;
  author: string | null;
  hidden: boolean;
  onClose: () => void;
  /** Further actions. */
  children: ReactNode;
}

/** Lists the links too, since a screen reader cannot reach one inside a bubble. */
export function MessageSheet({ line, author, hidden, onClose, children }: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { copy, open } = useHandOff();
  const urls = hidden ? [] : [...new Set(textParts(line.text).flatMap(({ url }) => url ?? []))];
  const copyText = (): void => {
    onClose();
    copy(line.text);
  };
  return (
    <Sheet title={author ?? t('chat.message')} onClose={onClose}>
      <Quote
        caption={formatMoment(line.sentAt, locale)}
        text={hidden ? t('businessChats.block.hidden') : previewOf(line.text)}
      />
      {urls.map((url) => (
        <Card key={url} flush>
          <ListRow icon="open-outline" title={t('chat.openLink')} subtitle={url} onPress={() => open(url)} />
        </Card>
      ))}
      {!hidden && (
        <Button look="secondary" icon="copy-outline" label={t('chat.copyText')} onPress={copyText} />
      )}
      {children}
    </Sheet>
  );
}
