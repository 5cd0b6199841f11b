import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '@/domain/businessChats/businessChat';
import { filterByName } from '@/domain/console/search';
import { space } from '@/styles/theme';
import type { Live } from '@/types/live';

import { Avatar } from '../Avatar';
import { Awaiting } from '../Awaiting';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { StatePanel } from '../StatePanel';
import { VirtualList } from '../VirtualList';

export interface MemberPickerProps {
  contacts: Live<Contact[]>;
  picked: string[];
  onChange: (picked: string[]) => void;
  /** Scrolls with the list, above the search. */
  header: ReactNode;
}

export function MemberPicker({ contacts, picked, onChange, header }: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const everyone = contacts.data;
  const searching = typed.trim() !== '';
  const firstLine = everyone?.filter(({ inFirstLine }) => inFirstLine).map(({ uid }) => uid) ?? [];

  const tick = (uids: string[]): { choice: { role: 'checkbox'; checked: boolean }; onPress: () => void } => {
    const checked = uids.every((uid) => picked.includes(uid));
    return {
      choice: { role: 'checkbox', checked },
      onPress: () =>
        onChange(checked ? picked.filter((uid) => !uids.includes(uid)) : [...new Set([...picked, ...uids])]),
    };
  };

  const nobody = searching ? (
    <StatePanel
      icon="search-outline"
      title={t('common.nothingFound')}
      text={t('businessChats.picker.noMatch')}
    />
  ) : (
    <StatePanel
      icon="people-outline"
      title={t('businessChats.picker.empty.title')}
      text={t('businessChats.picker.empty.text')}
    />
  );
  return (
    <VirtualList
      data={searching && everyone ? filterByName(everyone, typed) : everyone}
      keyExtractor={({ uid }) => uid}
      renderItem={({ item: { uid, name, inFirstLine } }) => (
        <ListRow
          divided
          leading={<Avatar name={name} size={40} />}
          title={name || t('businessChats.unnamed')}
          subtitle={t(inFirstLine ? 'businessChats.picker.firstLine' : 'businessChats.picker.fromChats')}
          {...tick([uid])}
        />
      )}
      ListHeaderComponent={
        <>
          <View style={styles.padded}>
            {header}
            {everyone && everyone.length > 0 && (
              <SearchField label={t('businessChats.picker.search')} value={typed} onChangeText={setTyped} />
            )}
          </View>
          {firstLine.length > 0 && !searching && (
            <ListRow
              divided
              icon="people-outline"
              title={t('businessChats.picker.wholeFirstLine')}
              subtitle={t('businessChats.picker.people', { count: firstLine.length })}
              {...tick(firstLine)}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <View style={styles.padded}>{everyone ? nobody : <Awaiting live={contacts} />}</View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  padded: { gap: space.md, padding: space.lg },
});
