import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ReplyCard } from '@/components/chat/ReplyCard';
import { LiveList } from '@/components/LiveList';
import { SearchField } from '@/components/SearchField';
import { StatePanel } from '@/components/StatePanel';
import type { SavedReply } from '@/domain/chat/savedReply';
import { named, searchNames } from '@/domain/nameSearch';
import { useSavedReplies } from '@/hooks/chat/useSavedReplies';

import { Sheet } from '../shell/Sheet';
import { ReplyForm } from './ReplyForm';

interface SavedRepliesSheetProps {
  onPick: (text: string) => void;
  onClose: () => void;
}

export function SavedRepliesSheet({ onPick, onClose }: SavedRepliesSheetProps): ReactElement {
  const { t } = useTranslation();
  const replies = useSavedReplies();
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<{ reply: SavedReply | null } | null>(null);
  const index = useMemo(
    () => replies.data?.map((reply) => named(reply, [reply.title, reply.text])),
    [replies.data],
  );
  const found = index && typed.trim() ? searchNames(index, typed) : null;

  if (editing) {
    const backToList = (): void => setEditing(null);
    return (
      <Sheet title={t(editing.reply ? 'chat.replies.edit' : 'chat.replies.add')} onClose={backToList}>
        <ReplyForm reply={editing.reply} onDone={backToList} />
      </Sheet>
    );
  }
  return (
    <Sheet tall title={t('chat.replies.title')} onClose={onClose}>
      <LiveList
        live={{ ...replies, data: found ?? replies.data }}
        header={
          <>
            <SearchField label={t('chat.replies.search')} value={typed} onChangeText={setTyped} />
            <Button
              compact
              look="secondary"
              icon="add"
              label={t('chat.replies.add')}
              onPress={() => setEditing({ reply: null })}
            />
          </>
        }
        renderItem={(reply) => (
          <ReplyCard reply={reply} onPick={() => onPick(reply.text)} onEdit={() => setEditing({ reply })} />
        )}
        empty={
          found ? (
            <StatePanel
              icon="search-outline"
              title={t('common.nothingFound')}
              text={t('chat.replies.noMatch')}
            />
          ) : (
            <StatePanel
              icon="flash-outline"
              title={t('chat.replies.empty.title')}
              text={t('chat.replies.empty.text')}
            />
          )
        }
      />
    </Sheet>
  );
}
