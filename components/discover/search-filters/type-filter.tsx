import {
  isPlace,
  nameIn,
  PLACE_TYPES,
  PROFILE_TYPES,
  termName,
  TYPE_PLURALS,
} from '@tarima/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { textIn, type Filter, type Filtering } from '@/components/filters';
import { Field } from '@/components/form/field';
import { Chip, ChipGroup } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';
import { useLanguage } from '@/hooks/use-language';

const PLACES_FIRST = [...PLACE_TYPES, ...PROFILE_TYPES.filter((type) => !isPlace(type))];

/** Once a type is chosen the others give way, so that its own filters come into sight. */
function TypeControl({ values, onChange }: Filtering): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const label = t('discover.filters.type');
  const chosen = PLACES_FIRST.find((type) => type === values.type);
  return (
    <Field label={label} hint={chosen ? undefined : t('discover.filters.typeHint')}>
      <ChipGroup label={label}>
        {(chosen ? [chosen] : PLACES_FIRST).map((type) => (
          <Chip
            key={type}
            kind={chosen ? 'remove' : 'button'}
            icon={TYPE_ICONS[type]}
            label={termName(TYPE_PLURALS[type], language)}
            onPress={() => onChange({ type: chosen ? undefined : type })}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function typeFilter(t: TFunction): Filter {
  return {
    label: t('discover.filters.type'),
    icon: 'category',
    params: ['type', 'places_only'],
    describe(values, { language }) {
      const type = textIn(values, 'type');
      return type ? nameIn(TYPE_PLURALS, type, language) : t('discover.filters.places');
    },
    control: (filtering) => <TypeControl {...filtering} />,
  };
}
