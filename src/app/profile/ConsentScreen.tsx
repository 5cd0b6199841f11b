import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { HistoryCard } from '@/components/accounts/HistoryCard';
import { StandingCard } from '@/components/accounts/StandingCard';
import { Card } from '@/components/Card';
import { ConsentText } from '@/components/ConsentText';
import { LiveList } from '@/components/LiveList';
import { StatePanel } from '@/components/StatePanel';
import { TopTabs } from '@/components/TopTabs';
import { useOwnConsent } from '@/hooks/accounts/useOwnConsent';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/styles/theme';

import { Screen } from '../shell/Screen';

const TABS = ['text', 'history'] as const;

export function ConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { history, standing, withdrawal } = useOwnConsent();
  const [tab, setTab] = useState<(typeof TABS)[number]>('text');
  const card = <StandingCard standing={standing} busy={withdrawal.busy} onWithdraw={withdrawal.run} />;
  return (
    <Screen layout="bare" title={t('consent.title')}>
      <TopTabs
        tabs={TABS.map((value) => ({ value, label: t(`accounts.consent.tabs.${value}`) }))}
        selected={tab}
        onSelect={setTab}
      />
      {tab === 'text' ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
          {card}
          <Card>
            <ConsentText />
          </Card>
        </ScrollView>
      ) : (
        <LiveList
          live={history}
          header={history.data?.length ? card : null}
          renderItem={(entry) => <HistoryCard entry={entry} locale={locale} />}
          empty={
            <StatePanel
              icon="time-outline"
              title={t('accounts.consent.empty.title')}
              text={t('accounts.consent.empty.text')}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, padding: space.lg },
});
