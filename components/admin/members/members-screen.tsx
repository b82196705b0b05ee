import type { Member } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, Chip, ChipGroup, PagedList, SearchField } from '@/components/ui';
import { space } from '@/constants/layout';
import { useMembers } from '@/hooks/admin';
import { useItemOverlay } from '@/hooks/use-item-overlay';
import { useTyping } from '@/hooks/use-typing';
import { AdminPage } from '../admin-page';
import { useWideLayout } from '../use-wide-layout';
import { MemberRow } from './member-row';
import { MemberSheet } from './member-sheet';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useWideLayout();
  // The search holds e-mail addresses, so it stays out of the route and the browser's history.
  const [searchText, setSearchText] = useState('');
  const [inputText, setInputText] = useTyping(searchText, setSearchText);
  const [suspended, setSuspended] = useState(false);
  const query = useMembers({ q: searchText, suspended });
  const memberSheet = useItemOverlay<Member>();

  return (
    <AdminPage title={t('admin.sections.members')}>
      <View style={styles.filters}>
        <SearchField
          label={t('admin.members.search')}
          value={inputText}
          onChangeText={setInputText}
        />
        <ChipGroup>
          <Chip
            kind="checkbox"
            icon="pause"
            label={t('admin.members.suspendedOnly')}
            selected={suspended}
            onPress={() => setSuspended(!suspended)}
          />
        </ChipGroup>
      </View>
      <PagedList
        query={query}
        subject={`${suspended} ${searchText}`}
        numColumns={isWide ? 2 : 1}
        renderItem={(member) => (
          <MemberRow member={member} onPress={() => memberSheet.open(member)} style={styles.row} />
        )}
        empty={
          <BlankSlate
            icon="person-search"
            title={t('admin.members.empty')}
            hint={t('admin.members.emptyHint')}
          />
        }
      />
      {memberSheet.item && <MemberSheet member={memberSheet.item} overlay={memberSheet} />}
    </AdminPage>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  row: { paddingHorizontal: space.md },
});
