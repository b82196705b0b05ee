import { CITY_LIMIT, cleanText, type Town } from '@tarima/contract';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Icon,
  RetryNotice,
  Row,
  SearchField,
  Sheet,
  Spinner,
  Text,
  type SheetProps,
} from '@/components/ui';
import { space } from '@/constants/layout';
import { useTownSuggestions } from '@/hooks/towns';
import { dotted } from '@/utils/formats';

/** A listed town, or a name as it was typed. */
export interface CityChoice {
  city: string;
  town: Town | null;
}

interface TownSheetProps extends Pick<SheetProps, 'overlay' | 'title'> {
  onChoose: (choice: CityChoice) => void;
  /** For a caller that needs a position, which a typed name lacks. */
  listedOnly?: boolean;
}

/** Finds a town by its name. Its children are other ways to answer, shown until something is typed. */
export function TownSheet({
  overlay,
  title,
  onChoose,
  listedOnly = false,
  children,
}: PropsWithChildren<TownSheetProps>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const words = cleanText(typed);
  const suggestions = useTownSuggestions(words);

  function close(): void {
    setTyped('');
    overlay.close();
  }

  function choose(town: Town | null): void {
    close();
    onChoose({ city: town?.name ?? words, town });
  }

  const search = (
    <SearchField
      autoFocus
      label={t('controls.townSearch')}
      autoCapitalize="words"
      maxLength={CITY_LIMIT.max}
      value={typed}
      onChangeText={setTyped}
      boxStyle={styles.inset}
    />
  );
  const results = (
    <>
      {suggestions.isLoading && <Spinner />}
      <RetryNotice query={suggestions} message={t('controls.townsFailed')} style={styles.inset} />
      {suggestions.data?.map((town) => (
        <Row
          key={town.id}
          leading={<Icon name="place" tone="primary" />}
          title={town.name}
          detail={dotted(town.region, town.country)}
          onPress={() => choose(town)}
        />
      ))}
      {listedOnly && suggestions.data?.length === 0 && (
        <Text tone="muted" style={styles.note}>
          {t('controls.noMatch', { words })}
        </Text>
      )}
      {!listedOnly && !suggestions.isLoading && (
        <Row
          leading={<Icon name="edit-location-alt" tone="muted" />}
          title={t('controls.useWords', { words })}
          detail={t('controls.townUnlisted')}
          onPress={() => choose(null)}
        />
      )}
    </>
  );
  return (
    <Sheet tall title={title} overlay={{ isOpen: overlay.isOpen, close }} header={search}>
      {words ? results : children}
      <Text variant="caption" weight="regular" tone="muted" style={styles.note}>
        {t('controls.townCredit')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.md, marginBottom: space.sm },
  note: { padding: space.md },
});
