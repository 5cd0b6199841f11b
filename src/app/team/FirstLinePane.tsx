import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { LiveList } from '@/components/LiveList';
import { SearchField } from '@/components/SearchField';
import { StatePanel } from '@/components/StatePanel';
import { PersonCard } from '@/components/team/PersonCard';
import { StageCounts } from '@/components/team/StageCounts';
import type { FirstLineStage } from '@/domain/team/firstLine';
import { useFirstLine, useFirstLineCounts } from '@/hooks/team/useFirstLine';
import { usePartnerIdGuard } from '@/hooks/team/usePartnerIdGuard';
import { useSponsor } from '@/hooks/team/useSponsor';
import { useLocale } from '@/hooks/useLocale';

import { OwnSponsorCard } from './OwnSponsorCard';
import { PersonSheet } from './PersonSheet';
import { SponsorOffers } from './SponsorOffers';

interface FirstLinePaneProps {
  uid: string;
}

export function FirstLinePane({ uid }: FirstLinePaneProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const locale = useLocale();
  const withPartnerId = usePartnerIdGuard();
  const [stage, setStage] = useState<FirstLineStage | null>(null);
  const [typed, setTyped] = useState('');
  const [openedId, setOpenedId] = useState<string | null>(null);
  const people = useFirstLine(uid, stage, typed);
  const counts = useFirstLineCounts(uid);
  const { confirmed } = useSponsor();
  const opened = people.data?.find(({ id }) => id === openedId);
  if (openedId && !opened) setOpenedId(null);
  const deserted = !typed && !people.narrowed && people.data?.length === 0;
  const showAll = (): void => {
    setStage(null);
    setTyped('');
  };
  return (
    <>
      <LiveList
        live={people}
        header={
          <>
            <SponsorOffers />
            {confirmed && <OwnSponsorCard sponsorship={confirmed} />}
            <StageCounts counts={counts} selected={stage} onSelect={setStage} />
            <Button
              label={t('team.firstLine.register')}
              onPress={() => withPartnerId(() => navigate('FirstLineForm'))}
            />
            {!deserted && (
              <SearchField label={t('team.firstLine.search')} value={typed} onChangeText={setTyped} />
            )}
          </>
        }
        renderItem={(person) => (
          <PersonCard person={person} locale={locale} onPress={() => setOpenedId(person.id)} />
        )}
        empty={
          deserted ? (
            <StatePanel
              icon="people-outline"
              title={t('team.firstLine.empty.title')}
              text={t('team.firstLine.empty.text')}
            />
          ) : (
            <StatePanel
              icon="search-outline"
              title={t('common.nothingFound')}
              text={t('team.firstLine.noMatch')}
            >
              <Button look="secondary" label={t('team.firstLine.showAll')} onPress={showAll} />
            </StatePanel>
          )
        }
      />
      {opened && <PersonSheet person={opened} onClose={() => setOpenedId(null)} />}
    </>
  );
}
