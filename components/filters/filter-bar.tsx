import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useOverlay } from '@/hooks/use-overlay';
import { dotted } from '@/utils/formats';
import { without } from '@/utils/params';
import { isActive, keyOf, type Filter } from './filter';
import { FilterSheet, type FilterSheetProps } from './filter-sheet';

interface FilterBarProps extends Omit<FilterSheetProps, 'overlay'> {
  /** A chip that sets a likely value. It follows the active filters, so that those stay in view. */
  suggestion?: ReactNode;
}

/**
 * A line of chips: one for the sheet of all filters, then its children, then the filters that are
 * set, to remove, and last the others, each of which opens by itself.
 */
export function FilterBar({
  filters,
  suggestion,
  children,
  ...sheet
}: PropsWithChildren<FilterBarProps>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const overlay = useOverlay();
  const [soleKey, setSoleKey] = useState<string | null>(null);
  const { values, onChange } = sheet;
  const offered = filters.filter(({ control }) => control);
  const active = filters.filter((filter) => isActive(filter, values));
  const unused = offered.filter((filter) => !isActive(filter, values));
  const usedCount = offered.length - unused.length;
  const soleFilter = offered.find((filter) => keyOf(filter) === soleKey);

  function open(sole?: Filter): void {
    setSoleKey(sole ? keyOf(sole) : null);
    overlay.open();
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="tune"
          label={dotted(t('filters.title'), usedCount > 0 && String(usedCount))}
          onPress={() => open()}
        />
        {children}
        {active.map((filter) => (
          <Chip
            key={keyOf(filter)}
            kind="remove"
            label={filter.describe(values, { t, language })}
            onPress={() => onChange(without(filter.params))}
          />
        ))}
        {suggestion}
        {unused.map((filter) => (
          <Chip
            key={keyOf(filter)}
            kind={filter.shortcut ? 'button' : 'menu'}
            icon={filter.icon}
            label={filter.label}
            onPress={() => (filter.shortcut ? onChange(filter.shortcut) : open(filter))}
          />
        ))}
      </ChipRow>
      {soleFilter?.sheet ? (
        soleFilter.sheet({ values, onChange }, overlay)
      ) : (
        <FilterSheet overlay={overlay} filters={soleFilter ? [soleFilter] : offered} {...sheet} />
      )}
    </>
  );
}
