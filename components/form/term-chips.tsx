import { nameIn, type Vocabulary } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useOverlay } from '@/hooks/use-overlay';
import { toggled } from '@/utils/lists';
import type { ControlProps } from './bind';
import { Field } from './field';
import { TermSheet } from './term-sheet';

const SHOWN_AT_FIRST = 8;

interface TermChipsProps extends ControlProps<readonly string[], string[]> {
  vocabulary: Vocabulary;
  /** Also takes words that the vocabulary lacks, as tags do. */
  ownWords?: boolean;
}

/** Any number of terms. Of a long vocabulary it shows the first and the chosen, and finds the rest. */
export function TermChips({
  vocabulary,
  ownWords,
  value,
  onChange,
  ...field
}: TermChipsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useOverlay();
  const chosen = value ?? [];
  const ids = Object.keys(vocabulary);
  const shown = [...new Set([...ids.slice(0, SHOWN_AT_FIRST), ...chosen])];
  const hasMore = ownWords || ids.length > SHOWN_AT_FIRST;

  return (
    <Field {...field}>
      <ChipGroup label={field.label}>
        {shown.map((id) => (
          <Chip
            key={id}
            kind="checkbox"
            label={nameIn(vocabulary, id, language)}
            selected={chosen.includes(id)}
            onPress={() => onChange(toggled(chosen, id))}
          />
        ))}
        {hasMore && <Chip icon="search" label={t('controls.more')} onPress={sheet.open} />}
      </ChipGroup>
      {hasMore && (
        <TermSheet
          overlay={sheet}
          title={field.label}
          vocabulary={vocabulary}
          chosen={chosen}
          onChange={onChange}
          ownWords={ownWords}
        />
      )}
    </Field>
  );
}
