import { cleanText, idNamed, nameIn, suggestTerms, type Vocabulary } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  ChipGroup,
  SearchField,
  Sheet,
  Text,
  type SheetProps,
} from '@/components/ui';
import { space } from '@/constants/layout';
import { useLanguage } from '@/hooks/use-language';
import { toggled } from '@/utils/lists';

interface TermSheetProps extends Pick<SheetProps, 'overlay' | 'title'> {
  vocabulary: Vocabulary;
  chosen: readonly string[];
  onChange: (ids: string[]) => void;
  /** Takes one term, and closes on it. */
  single?: boolean;
  /** Also takes words that the vocabulary lacks. */
  ownWords?: boolean;
}

/** A whole vocabulary to search and choose from. */
export function TermSheet({
  overlay,
  title,
  vocabulary,
  chosen,
  onChange,
  single = false,
  ownWords = false,
}: TermSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const words = cleanText(typed);
  const found = words
    ? suggestTerms(vocabulary, words)
    : [...chosen.filter((id) => !Object.hasOwn(vocabulary, id)), ...Object.keys(vocabulary)];
  const offersOwn = ownWords && words !== '' && !idNamed(vocabulary, words);

  function close(): void {
    setTyped('');
    overlay.close();
  }

  function choose(ids: string[]): void {
    onChange(ids);
    if (single) close();
    else setTyped('');
  }

  function takeTyped(): void {
    if (!words) return;
    const names = single ? [words] : words.split(',').map(cleanText).filter(Boolean);
    const ids = ownWords
      ? names.map((name) => idNamed(vocabulary, name) ?? name)
      : found.slice(0, 1);
    if (ids.length > 0) choose(single ? ids : [...new Set([...chosen, ...ids])]);
  }

  function finish(): void {
    if (ownWords) takeTyped();
    close();
  }

  const search = (
    <SearchField
      label={t(ownWords ? 'controls.searchOrAdd' : 'controls.search')}
      value={typed}
      onChangeText={setTyped}
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={takeTyped}
      boxStyle={styles.search}
    />
  );
  return (
    <Sheet
      tall
      title={title}
      overlay={{ isOpen: overlay.isOpen, close }}
      header={search}
      footer={!single && <Button label={t('common.done')} onPress={finish} />}
    >
      <View style={styles.terms}>
        <ChipGroup>
          {found.map((id) => (
            <Chip
              key={id}
              kind={single ? 'radio' : 'checkbox'}
              label={nameIn(vocabulary, id, language)}
              selected={chosen.includes(id)}
              onPress={() => choose(single ? [id] : toggled(chosen, id))}
            />
          ))}
          {offersOwn && (
            <Chip icon="add" label={t('controls.useWords', { words })} onPress={takeTyped} />
          )}
        </ChipGroup>
        {found.length === 0 && !offersOwn && (
          <Text tone="muted">{t('controls.noMatch', { words })}</Text>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.md, marginBottom: space.sm },
  terms: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
