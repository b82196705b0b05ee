import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Row } from './row';
import { Sheet, type SheetProps } from './sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface ChoicesProps<Value> {
  choices: readonly Choice<Value>[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
}

/** Rows of which one is chosen. */
function Choices<Value extends string>({
  choices,
  chosen,
  onChoose,
}: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup">
      {choices.map(({ value, label, detail, leading }) => {
        const radio =
          value === chosen ? (
            <Icon name="radio-button-checked" tone="primary" />
          ) : (
            <Icon name="radio-button-unchecked" tone="outline" />
          );
        return (
          <Row
            key={value}
            role="radio"
            aria-checked={value === chosen}
            title={label}
            detail={detail}
            leading={leading ?? radio}
            trailing={leading && radio}
            onPress={() => onChoose(value)}
          />
        );
      })}
    </View>
  );
}

/** A sheet that closes on the choice. */
export function ChoiceSheet<Value extends string>({
  choices,
  chosen,
  onChoose,
  ...sheet
}: ChoicesProps<Value> & SheetProps): ReactNode {
  function choose(value: Value): void {
    sheet.overlay.close();
    onChoose(value);
  }
  return (
    <Sheet {...sheet}>
      <Choices choices={choices} chosen={chosen} onChoose={choose} />
    </Sheet>
  );
}
