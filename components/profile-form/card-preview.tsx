import type { Profile } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResultCard } from '@/components/discover/result-card';
import { Field } from '@/components/form/field';
import { useEnclosingForm } from '@/hooks/use-profile-form';
import { cardOf } from '@/utils/profile-values';

export function CardPreview({ saved }: { saved: Profile | undefined }): ReactNode {
  const { t } = useTranslation();
  const { control } = useEnclosingForm();
  const card = useWatch({ control, compute: (values) => cardOf(values, saved) });
  const label = t('profileForm.preview');
  return (
    <View role="group" aria-label={label}>
      <Field label={label}>
        <ResultCard
          profile={{ ...card, display_name: card.display_name || t('profileForm.unnamed') }}
        />
      </Field>
    </View>
  );
}
