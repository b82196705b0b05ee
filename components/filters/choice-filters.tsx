import { nameIn, type Vocabulary } from '@tarima/contract';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '@/components/form/choice-chips';
import { TermChips } from '@/components/form/term-chips';
import { TownPicker } from '@/components/form/town-picker';
import { TownSheet, type CityChoice } from '@/components/form/town-sheet';
import { Icon, ToggleRow } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/layout';
import type { Params } from '@/utils/params';
import { textIn, type Filter, type FilterName } from './filter';

interface OneParam extends FilterName {
  param: string;
}

/** On or off. */
export function flagFilter({ param, ...name }: OneParam): Filter {
  return {
    ...name,
    params: [param],
    shortcut: { [param]: true },
    describe: () => name.label,
    control: ({ values, onChange }) => (
      <ToggleRow
        title={name.label}
        leading={<Icon name={name.icon} tone="muted" />}
        value={values[param] === true}
        onChange={(isOn) => onChange({ [param]: isOn || undefined })}
        style={styles.flag}
      />
    ),
  };
}

interface ChoiceFilter extends OneParam {
  choices: readonly { value: string; label: string; icon?: IconName }[];
}

/** One of a few. */
export function choiceFilter({ param, choices, ...name }: ChoiceFilter): Filter {
  return {
    ...name,
    params: [param],
    describe(values) {
      const chosen = choices.find(({ value }) => value === textIn(values, param));
      return chosen?.label ?? name.label;
    },
    control: ({ values, onChange }) => (
      <ChoiceChips
        label={name.label}
        choices={choices}
        value={textIn(values, param)}
        onChange={(value) => onChange({ [param]: value ?? undefined })}
      />
    ),
  };
}

/** Any number of a vocabulary's terms. */
export function termsFilter({
  param,
  vocabulary,
  ...name
}: OneParam & { vocabulary: Vocabulary }): Filter {
  const idsIn = (values: Params): string[] => textIn(values, param)?.split(',') ?? [];
  return {
    ...name,
    params: [param],
    describe: (values, { language }) =>
      idsIn(values)
        .map((id) => nameIn(vocabulary, id, language))
        .join(', '),
    control: ({ values, onChange }) => (
      <TermChips
        label={name.label}
        vocabulary={vocabulary}
        value={idsIn(values)}
        onChange={(ids) => onChange({ [param]: ids })}
      />
    ),
  };
}

function toCityParams({ city, town }: CityChoice): Params {
  return { city, town_id: town?.id };
}

/** A listed town or a typed name, as `city` and `town_id`. */
export function cityFilter(label: string): Filter {
  return {
    label,
    icon: 'location-city',
    params: ['city', 'town_id'],
    describe: (values) => textIn(values, 'city') ?? label,
    control: ({ values, onChange }) => (
      <TownPicker
        label={label}
        value={textIn(values, 'city')}
        onChange={(choice) => onChange(toCityParams(choice))}
      />
    ),
    sheet: ({ onChange }, overlay) => (
      <TownSheet
        overlay={overlay}
        title={label}
        onChoose={(choice) => onChange(toCityParams(choice))}
      />
    ),
  };
}

const styles = StyleSheet.create({
  // A row is taller than its words, so it gives back some of the gap between filters.
  flag: { marginVertical: -10, paddingHorizontal: space.xs },
});
