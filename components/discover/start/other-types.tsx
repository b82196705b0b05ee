import { isPlace, PROFILE_TYPES, termName, TYPE_PLURALS, type ProfileType } from '@tarima/contract';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';
import { useLanguage } from '@/hooks/use-language';

const OTHER_TYPES = PROFILE_TYPES.filter((type) => !isPlace(type));

export function OtherTypes({ onChoose }: { onChoose: (type: ProfileType) => void }): ReactNode {
  const language = useLanguage();
  return (
    <ChipRow wrapsWhenWide>
      {OTHER_TYPES.map((type) => (
        <Chip
          key={type}
          icon={TYPE_ICONS[type]}
          label={termName(TYPE_PLURALS[type], language)}
          onPress={() => onChoose(type)}
        />
      ))}
    </ChipRow>
  );
}
