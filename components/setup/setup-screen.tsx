import { PROFILE_TYPES, type Profile, type ProfileType } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { changeSetup, dropSetup, useSetup } from '@/store/setup';
import { toggled } from '@/utils/lists';
import { FormStep } from './form-step';
import { Slide } from './slide';
import { TypesStep } from './types-step';

interface SetupScreenProps {
  /** For a member who has yet to enter the app, rather than one who adds types. */
  isFirst: boolean;
  onFinished?: (last: Profile) => void;
}

/** Choosing types, then one form for each. Every step is kept on the device as it goes. */
export function SetupScreen({ isFirst, onFinished }: SetupScreenProps): ReactNode {
  const userId = useMe().user.id;
  const types = useSetup(userId, (setup) => setup.types);
  const current = useSetup(userId, (setup) => setup.current);
  const [direction, setDirection] = useState(0);
  const position = current ? types.indexOf(current) : -1;

  function move(by: 1 | -1): void {
    setDirection(by);
    changeSetup(userId, { current: types[position + by] ?? null, isFirst });
  }

  function toggle(type: ProfileType): void {
    const chosen = toggled(types, type);
    changeSetup(userId, { types: PROFILE_TYPES.filter((one) => chosen.includes(one)) });
  }

  function moveOn(saved: Profile): void {
    if (position < types.length - 1) return move(1);
    onFinished?.(saved);
    dropSetup(userId);
  }

  return (
    <Screen>
      <Slide key={current} direction={direction}>
        {current ? (
          <FormStep
            type={current}
            number={position + 1}
            total={types.length}
            onBack={() => move(-1)}
            onSaved={moveOn}
          />
        ) : (
          <TypesStep
            isFirst={isFirst}
            chosen={types}
            onToggle={toggle}
            onContinue={() => move(1)}
          />
        )}
      </Slide>
    </Screen>
  );
}
