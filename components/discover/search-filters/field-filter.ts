import { paramsOf, termName, type FilterField, type Language } from '@tarima/contract';
import {
  flagFilter,
  numberFilter,
  priceFilter,
  termsFilter,
  type Filter,
} from '@/components/filters';

/** The filter for one entry of the field table. */
export function fieldFilter(field: FilterField, language: Language, currency: string): Filter {
  const name = { label: termName(field.label, language), icon: field.icon };
  const [least, most] = ['_min', '_max'].map((end) =>
    paramsOf(field).find((param) => param === field.key + end),
  );

  switch (field.kind) {
    case 'number': {
      const { min, max, step, unit } = field;
      return numberFilter({ ...name, least, most, min, max, step, unit });
    }
    case 'price':
      return priceFilter({ ...name, least, most, currency, per: field.per });
    case 'choice':
    case 'choices':
      return termsFilter({ ...name, param: field.key, vocabulary: field.options });
    default:
      return flagFilter({ ...name, param: field.key });
  }
}
