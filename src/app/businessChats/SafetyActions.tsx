import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConsentNotice } from '@/components/ConsentNotice';
import { Notice } from '@/components/Notice';
import type { Person } from '@/domain/businessChats/businessChat';
import type { Message } from '@/domain/chat/chat';
import { useReport } from '@/hooks/businessChats/useReport';

import { BlockButton } from './BlockButton';

interface SafetyActionsProps {
  message: Message;
  author: Person;
  chatTitle: string;
  onDone: () => void;
}

/** Report and Block, for another member's message. */
export function SafetyActions({ message, author, chatTitle, onDone }: SafetyActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [reporting, setReporting] = useState(false);
  const report = useReport(message, { title: chatTitle, name: author.name });
  const finishWith = (step: () => void) => () => {
    onDone();
    step();
  };

  if (!reporting) {
    return (
      <>
        <Button
          look="secondary"
          icon="flag-outline"
          label={t('businessChats.report.action')}
          onPress={() => setReporting(true)}
        />
        <BlockButton person={author} onDone={onDone} />
      </>
    );
  }
  return (
    <>
      <Notice
        tone="quiet"
        icon="flag-outline"
        title={t('businessChats.report.title')}
        text={t('businessChats.report.text')}
      />
      {report.needsConsent ? (
        <ConsentNotice
          purpose="supportChat"
          onAgree={finishWith(report.send)}
          onRead={finishWith(() => navigation.navigate('ConsentText'))}
        />
      ) : (
        <Button label={t('businessChats.report.send')} onPress={finishWith(report.send)} />
      )}
    </>
  );
}
