import { termName, type Field, type RoomField } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Bind } from '@/components/form/bind';
import { ChoiceChips } from '@/components/form/choice-chips';
import { DateTimePicker } from '@/components/form/date-time-picker';
import { LINK_INPUT } from '@/components/form/link-input';
import { Stepper } from '@/components/form/stepper';
import { TermChips } from '@/components/form/term-chips';
import { TextField } from '@/components/form/text-field';
import { useLanguage } from '@/hooks/use-language';
import { HoursEditor } from './hours-editor';
import { LinkList } from './link-list';
import { PriceInput } from './price-input';
import { YesOrNo } from './yes-or-no';

interface QuestionProps {
  asked: Field | RoomField;
  /** The path of its answer in the form. */
  name: string;
}

/** One entry of the field table, with the control made for its kind. */
export function Question({ asked, name }: QuestionProps): ReactNode {
  const language = useLanguage();
  const at = { control: useFormContext().control, name };
  const label = termName(asked.label, language);

  switch (asked.kind) {
    case 'flag':
      return (
        <Bind {...at}>{(field) => <YesOrNo {...field} label={label} icon={asked.icon} />}</Bind>
      );
    case 'choice': {
      const choices = Object.entries(asked.options).map(([value, term]) => ({
        value,
        label: termName(term, language),
      }));
      return (
        <Bind {...at}>{(field) => <ChoiceChips {...field} label={label} choices={choices} />}</Bind>
      );
    }
    case 'choices':
      return (
        <Bind {...at}>
          {(field) => <TermChips {...field} label={label} vocabulary={asked.options} />}
        </Bind>
      );
    case 'number': {
      const { min, max, step, unit } = asked;
      return (
        <Bind {...at}>
          {(field) => <Stepper {...field} {...{ label, min, max, step, unit }} />}
        </Bind>
      );
    }
    case 'price':
      return <Bind {...at}>{(field) => <PriceInput {...field} label={label} />}</Bind>;
    case 'line':
    case 'text':
      return (
        <TextField {...at} label={label} limit={asked.max} multiline={asked.kind === 'text'} />
      );
    case 'time':
      return (
        <Bind {...at}>
          {(field) => <DateTimePicker {...field} label={label} mode="time" clearable />}
        </Bind>
      );
    case 'phone':
      return <TextField {...at} label={label} icon="phone" inputMode="tel" autoComplete="tel" />;
    case 'link':
      return <TextField {...at} {...LINK_INPUT} label={label} icon="language" />;
    case 'links':
      return (
        <Bind {...at}>{(field) => <LinkList {...field} label={label} max={asked.max} />}</Bind>
      );
    case 'hours':
      return <HoursEditor />;
    case 'rooms':
      // A list of rooms is made of questions itself, so its section draws it.
      return null;
  }
}
