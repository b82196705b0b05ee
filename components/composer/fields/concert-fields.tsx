import { VENUE_ADDRESS_LIMIT, VENUE_NAME_LIMIT } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bind } from '@/components/form/bind';
import { DateTimePicker } from '@/components/form/date-time-picker';
import { Field } from '@/components/form/field';
import { LINK_INPUT } from '@/components/form/link-input';
import { PickerBox } from '@/components/form/picker-box';
import { TextField } from '@/components/form/text-field';
import { TownField } from '@/components/form/town-picker';
import type { CityChoice } from '@/components/form/town-sheet';
import { TYPE_ICONS } from '@/constants/icons';
import { useOverlay } from '@/hooks/use-overlay';
import { usePostForm, type PostForm } from '@/hooks/use-post-form';
import type { VenueValues } from '@/utils/post-form';
import { getDeviceTimeZone, getVenueValues } from '@/utils/post-form-defaults';
import { VenueSheet } from './venue-sheet';

function setVenueValues(form: PostForm, venue: Partial<VenueValues>): void {
  for (const [key, value] of Object.entries(venue)) {
    const name = `concert.${key as keyof VenueValues}` as const;
    form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid });
  }
}

export function ConcertFields(): ReactNode {
  const { t } = useTranslation();
  const form = usePostForm();
  const { control } = form;

  function changeCity({ town }: CityChoice): void {
    const time_zone = town?.time_zone ?? getDeviceTimeZone();
    setVenueValues(form, { time_zone, lat: null, lng: null });
  }

  return (
    <>
      <View style={styles.start}>
        <View style={styles.date}>
          <Bind control={control} name="concert.date">
            {(field) => (
              <DateTimePicker mode="date" label={t('composer.concert.date')} {...field} />
            )}
          </Bind>
        </View>
        <View style={styles.time}>
          <Bind control={control} name="concert.time">
            {(field) => (
              <DateTimePicker
                mode="time"
                label={t('composer.concert.time')}
                hint={t('composer.concert.timeHint')}
                {...field}
              />
            )}
          </Bind>
        </View>
      </View>
      <VenueProfileField />
      <TextField
        control={control}
        name="concert.venue_name"
        label={t('composer.concert.venueName')}
        limit={VENUE_NAME_LIMIT.max}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="concert.address"
        label={t('composer.concert.address')}
        limit={VENUE_ADDRESS_LIMIT.max}
        icon="signpost"
      />
      <TownField
        control={control}
        name="concert.city"
        idName="concert.town_id"
        label={t('trade.city')}
        onChoose={changeCity}
      />
      <TextField
        control={control}
        name="concert.ticket_url"
        label={t('composer.concert.tickets')}
        placeholder={t('composer.concert.ticketsExample')}
        {...LINK_INPUT}
      />
    </>
  );
}

function VenueProfileField(): ReactNode {
  const { t } = useTranslation();
  const form = usePostForm();
  const venueName = useWatch({ control: form.control, name: 'concert.venue_name' });
  const sheet = useOverlay();
  const label = t('composer.concert.venueProfile');
  return (
    <Bind control={form.control} name="concert.venue_profile_id">
      {({ ref, value: venueId, error }) => (
        <Field ref={ref} label={label} hint={t('composer.concert.venueProfileHint')} error={error}>
          <PickerBox
            label={label}
            icon={venueId ? TYPE_ICONS.venue : 'search'}
            text={venueId && venueName}
            placeholder={t('composer.concert.findVenue')}
            invalid={Boolean(error)}
            onPress={sheet.open}
            onClear={() => setVenueValues(form, { venue_profile_id: null, lat: null, lng: null })}
          />
          <VenueSheet
            overlay={sheet}
            onChoose={(venue) => setVenueValues(form, getVenueValues(venue))}
          />
        </Field>
      )}
    </Bind>
  );
}

const styles = StyleSheet.create({
  start: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 20 },
  date: { flexGrow: 3, flexBasis: 170 },
  time: { flexGrow: 2, flexBasis: 120 },
});
