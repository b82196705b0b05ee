import { FIELD_FILTERS, filtersOf, isPlace, type Search } from '@tarima/contract';
import { useTranslation } from 'react-i18next';
import { choiceFilter, isActive, type Filter } from '@/components/filters';
import { useActingProfile } from '@/contexts/member';
import { useTownName } from '@/hooks/towns';
import { useFormats } from '@/hooks/use-formats';
import { useLanguage } from '@/hooks/use-language';
import { fieldFilter } from './field-filter';
import { openFilter } from './open-filter';
import { typeFilter } from './type-filter';

const DISTANCES_KM = [2, 5, 10, 25, 50, 100];
const LEAST_RATINGS = [3, 4, 4.5];

/** One that is set from elsewhere: in the text, by the "near" chip or on the map. */
function whereFilter(param: keyof Search, label: string): Filter {
  return { label, icon: 'place', params: [param], describe: () => label };
}

/** The filters that suit a search, and any other that it sets, so that each can be removed. */
export function useSearchFilters(search: Search, currency?: string | null): Filter[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const formats = useFormats();
  const profile = useActingProfile();
  const town = useTownName(search.town_id);
  const nearTown = useTownName(search.near);

  const { type } = search;
  const offeredIf = (suits: boolean, filter: Filter): Filter[] =>
    suits || isActive(filter, search) ? [filter] : [];

  const own = type ? filtersOf(type) : [];
  const foreign = FIELD_FILTERS.filter(({ key }) => !own.some((field) => field.key === key));
  const fields = [...own, ...foreign].flatMap((field) =>
    offeredIf(own.includes(field), fieldFilter(field, language, currency ?? profile.currency)),
  );

  const centre = search.lat ?? search.near ?? search.town_id ?? profile.town_id;
  const distance: Filter = {
    ...choiceFilter({
      param: 'radius_km',
      label: t('discover.filters.distance'),
      icon: 'radar',
      choices: DISTANCES_KM.map((km) => ({ value: String(km), label: `${km} km` })),
    }),
    describe: () => t('discover.filters.within', { km: formats.number(search.radius_km ?? 0) }),
  };
  const rating: Filter = {
    ...choiceFilter({
      param: 'min_rating',
      label: t('discover.filters.rating'),
      icon: 'star-border',
      choices: LEAST_RATINGS.map((stars) => ({
        value: String(stars),
        label: `${formats.number(stars)}+`,
        icon: 'star',
      })),
    }),
    describe: () => t('discover.filters.stars', { stars: formats.number(search.min_rating ?? 0) }),
  };

  return [
    typeFilter(t),
    whereFilter('town_id', town),
    whereFilter('near', t('discover.near.town', { town: nearTown })),
    whereFilter('bounds', t('discover.filters.area')),
    ...fields.filter(({ shortcut }) => !shortcut),
    ...offeredIf(!type || isPlace(type), openFilter(t)),
    ...offeredIf(centre !== null, distance),
    ...fields.filter(({ shortcut }) => shortcut),
    rating,
  ];
}
