import { isPlace, PROFILE_LIMITS, type ProfileType } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/text-field';
import { TownField } from '@/components/form/town-picker';
import type { CityChoice } from '@/components/form/town-sheet';
import { fillIn, useEnclosingForm } from '@/hooks/use-profile-form';

export function essentialFields(type: ProfileType): string[] {
  return ['display_name', 'city', 'town_id', ...(isPlace(type) ? ['address'] : [])];
}

/** What is never folded away: the required fields, and the city, by which everyone is found. */
export function Essentials({ type }: { type: ProfileType }): ReactNode {
  const { t } = useTranslation();
  const form = useEnclosingForm();

  function moveTo({ city, town }: CityChoice): void {
    const before = form.getValues();
    const isSamePlace = town ? town.id === before.town_id : city === before.city;
    const leavesPin = Boolean(before.city) && !isSamePlace;
    fillIn(form, { town, ...(leavesPin && { lat: null, lng: null }) });
  }

  return (
    <>
      <TextField
        control={form.control}
        name="display_name"
        label={t('profileForm.fields.display_name')}
        limit={PROFILE_LIMITS.display_name.max}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TownField
        control={form.control}
        name="city"
        idName="town_id"
        label={t('profileForm.fields.city')}
        hint={isPlace(type) ? undefined : t('profileForm.cityHint')}
        onChoose={moveTo}
      />
      {isPlace(type) && <AddressField hint={t('profileForm.publicAddress')} />}
    </>
  );
}

export function AddressField({ hint }: { hint?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      control={useEnclosingForm().control}
      name="address"
      label={t('profileForm.fields.address')}
      hint={hint}
      limit={PROFILE_LIMITS.address.max}
      icon="signpost"
      placeholder={t('profileForm.addressExample')}
      autoComplete="street-address"
    />
  );
}
