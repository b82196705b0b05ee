import { isPlace, type Profile } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/field';
import { Chip, ChipGroup, type Action } from '@/components/ui';
import { fillIn, useEnclosingForm } from '@/hooks/use-profile-form';
import { valuesOf } from '@/utils/profile-values';

/** Shows a check mark once pressed, because the fields that it fills may be folded. */
function ReuseChip({ icon, label, onPress }: Action): ReactNode {
  const [isUsed, setUsed] = useState(false);

  function handlePress(): void {
    onPress();
    setUsed(true);
  }

  return (
    <Chip icon={isUsed ? 'check' : icon} label={label} selected={isUsed} onPress={handlePress} />
  );
}

/** Offers the name, pictures, address and contact of the member's previous profile, a tap each. */
export function ReuseOffer({ source }: { source: Profile }): ReactNode {
  const { t } = useTranslation();
  const form = useEnclosingForm();
  const { display_name, avatar_id, cover_id, pictures = [], ...where } = valuesOf(source);
  const { website, phone } = source.details;
  // Only places have a phone field.
  const contact = {
    ...(website && { website }),
    ...(phone && isPlace(form.getValues('type')) && { phone }),
  };
  const label = t('setup.reuse', { name: display_name });

  function takePictures(): void {
    fillIn(form, {
      pictures: [...(form.getValues('pictures') ?? []), ...pictures],
      ...(avatar_id && { avatar_id }),
      ...(cover_id && { cover_id }),
    });
  }

  function takeAddress(): void {
    const { town, town_id, city, address, lat, lng } = where;
    // A pin that was blurred for privacy would put a place's door in the wrong street.
    const pinFits = isPlace(source.type) || !isPlace(form.getValues('type'));
    const pin = pinFits ? { lat, lng } : { lat: null, lng: null };
    fillIn(form, { town, town_id, city, ...pin, ...(address && { address }) });
  }

  function takeContact(): void {
    fillIn(form, { details: { ...form.getValues('details'), ...contact } });
  }

  return (
    <Field label={label}>
      <ChipGroup label={label}>
        <ReuseChip
          icon="badge"
          label={t('profileForm.fields.display_name')}
          onPress={() => fillIn(form, { display_name })}
        />
        {Boolean(avatar_id ?? cover_id) && (
          <ReuseChip
            icon="photo-camera"
            label={t('profileForm.parts.pictures')}
            onPress={takePictures}
          />
        )}
        {Boolean(where.address || where.city) && (
          <ReuseChip
            icon="place"
            label={t(`profileForm.fields.${where.address ? 'address' : 'city'}`)}
            onPress={takeAddress}
          />
        )}
        {Object.keys(contact).length > 0 && (
          <ReuseChip icon="call" label={t('setup.reuseContact')} onPress={takeContact} />
        )}
      </ChipGroup>
    </Field>
  );
}
