import { distanceKm, isPlace, positionOf, type Position, type ProfileType } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bind } from '@/components/form/bind';
import { Field } from '@/components/form/field';
import { HAS_MAP, TarimaMap } from '@/components/map';
import { Chip, ChipGroup, Notice } from '@/components/ui';
import { radius } from '@/constants/layout';
import { useLocate } from '@/hooks/location';
import { useFindNearestTown } from '@/hooks/towns';
import { useFormats } from '@/hooks/use-formats';
import { useOverlay } from '@/hooks/use-overlay';
import { fillIn, useEnclosingForm } from '@/hooks/use-profile-form';
import { PasteDialog } from './paste-dialog';

/** Past this, a pin is more likely a slip than the edge of the town. */
const SUSPICIOUS_KM = 50;

/** Where a profile stands on the map. Only a place's pin is kept exactly. */
export function PinEditor({ type }: { type: ProfileType }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const form = useEnclosingForm();
  const isExact = isPlace(type);
  const pasting = useOverlay();
  const findNearestTown = useFindNearestTown();
  const [lat, lng, town] = useWatch({ control: form.control, name: ['lat', 'lng', 'town'] });
  const pin = positionOf({ lat, lng });
  const fromTown = pin && town ? distanceKm(pin, town) : 0;

  function place(position: Position): void {
    fillIn(form, { lat: position.lat, lng: position.lng });
    if (town) return;
    findNearestTown(position, {
      onSuccess(nearest) {
        if (!nearest) return;
        // A hamlet that was typed keeps its name, and takes only the country for its prices.
        if (form.getValues('city')) fillIn(form, { country: nearest.country });
        else fillIn(form, { town: nearest, town_id: nearest.id, city: nearest.name });
      },
    });
  }

  const { locate, isLocating } = useLocate(place);
  const position = pin ?? town;
  const hint = [
    !pin && t('profileForm.pin.none'),
    position && HAS_MAP && t('profileForm.pin.move'),
    t(isExact ? 'profileForm.pin.exact' : 'profileForm.pin.blurred'),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Bind control={form.control} name="lat">
      {({ ref, error }) => (
        <Field ref={ref} label={t('profileForm.fields.lat')} error={error} hint={hint}>
          {position && (
            <TarimaMap
              label={t('profileForm.pin.map')}
              pin={{ position, type, onMove: place }}
              style={styles.map}
            />
          )}
          {town && fromTown > SUSPICIOUS_KM && (
            <Notice
              icon="wrong-location"
              message={t('profileForm.pin.far', {
                distance: formats.distance(fromTown),
                town: town.name,
              })}
            />
          )}
          <ChipGroup>
            <Chip
              icon="my-location"
              label={t('profileForm.pin.locate')}
              disabled={isLocating}
              onPress={locate}
            />
            <Chip icon="content-paste" label={t('profileForm.pin.paste')} onPress={pasting.open} />
            {pin && (
              <Chip
                kind="remove"
                icon="place"
                label={[pin.lat, pin.lng]
                  .map((degrees) => degrees.toFixed(isExact ? 5 : 2))
                  .join(', ')}
                onPress={() => fillIn(form, { lat: null, lng: null })}
              />
            )}
          </ChipGroup>
          {pasting.isOpen && <PasteDialog overlay={pasting} onRead={place} />}
        </Field>
      )}
    </Bind>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: radius.lg },
});
