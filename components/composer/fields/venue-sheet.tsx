import { SEARCH_TEXT_LIMIT, type ProfileCard } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Loaded, Row, SearchField, Sheet, Text, type SheetProps } from '@/components/ui';
import { space } from '@/constants/layout';
import { useResults } from '@/hooks/discover';
import { useTyping } from '@/hooks/use-typing';
import { dotted } from '@/utils/formats';

interface VenueSheetProps extends Pick<SheetProps, 'overlay'> {
  onChoose: (venue: ProfileCard) => void;
}

/** Searches venue profiles, those of the member's city first. */
export function VenueSheet({ overlay, onChoose }: VenueSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [text, setText] = useTyping(query, setQuery);
  const results = useResults({ type: 'venue', q: query || undefined }, overlay.isOpen);

  function chooseVenue(venue: ProfileCard): void {
    overlay.close();
    onChoose(venue);
  }

  const searchField = (
    <SearchField
      label={t('composer.concert.venueName')}
      maxLength={SEARCH_TEXT_LIMIT.max}
      value={text}
      onChangeText={setText}
      boxStyle={styles.search}
    />
  );
  return (
    <Sheet tall overlay={overlay} title={t('composer.concert.findVenue')} header={searchField}>
      <Loaded query={results}>
        {({ pages: [firstPage] }) =>
          firstPage?.items.length ? (
            firstPage.items.map((venue) => (
              <Row
                key={venue.id}
                leading={<Avatar profile={venue} />}
                title={venue.display_name}
                detail={dotted(venue.address, venue.city)}
                onPress={() => chooseVenue(venue)}
              />
            ))
          ) : (
            <Text tone="muted" style={styles.empty}>
              {t('composer.concert.noVenues')}
            </Text>
          )
        }
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.md, marginBottom: space.sm },
  empty: { padding: space.md },
});
