import {
  currencyOfCountry,
  detailsSchemaOf,
  isPlace,
  profileInputSchema,
  ROOM_FIELDS,
  toProfileInput,
  type Picture,
  type Profile,
  type ProfileCard,
  type ProfileDetails,
  type ProfileInput,
  type ProfileType,
  type Room,
  type Town,
} from '@tarima/contract';

/** What a profile's form holds: what it sends, and the records behind the ids in that. */
export interface ProfileValues extends ProfileInput {
  pictures?: Picture[];
  town?: Town | null;
}

/** A form fills a missing value from the room that stood at the same index, so none is left missing. */
export function roomValues(room: Room): Room {
  return { ...Object.fromEntries(ROOM_FIELDS.map(({ key }) => [key, null])), ...room };
}

export function blankValues(type: ProfileType): ProfileValues {
  return {
    type,
    display_name: '',
    city: '',
    show_address: false,
    contact_in_app: true,
    details: {},
  };
}

function picturesOf({ avatar, cover, photos }: Profile): Picture[] {
  return [avatar, cover, ...photos].filter((picture) => picture !== null);
}

export function valuesOf(profile: Profile): ProfileValues {
  const { rooms } = profile.details;
  return {
    ...toProfileInput(profile),
    details: { ...profile.details, ...(rooms && { rooms: rooms.map(roomValues) }) },
    pictures: picturesOf(profile),
    town: profile.town,
  };
}

export function currencyOf({
  currency,
  town,
  country,
}: Pick<ProfileValues, 'currency' | 'town' | 'country'>): string {
  return currency ?? currencyOfCountry(town?.country ?? country);
}

const detailsSchemas = new Map<ProfileType, ReturnType<typeof detailsSchemaOf>>();

/** The answers that could be saved as they stand. One that is half typed is left out. */
export function settledDetails({ type, details = {} }: ProfileValues): ProfileDetails {
  const schema = detailsSchemas.get(type) ?? detailsSchemaOf(type);
  detailsSchemas.set(type, schema);
  const answers = Object.entries(details).map(
    ([key, value]) => schema.safeParse({ [key]: value }).data,
  );
  return Object.assign({}, ...answers);
}

/** The card that Discover would show for a form as it stands. */
export function cardOf(values: ProfileValues, saved: Profile | undefined): ProfileCard {
  const { type, pictures = [] } = values;
  const picture = (wanted: string | null | undefined): Picture | null =>
    pictures.find(({ id }) => id === wanted) ?? null;
  const showsAddress = isPlace(type) || values.show_address;

  return {
    id: saved?.id ?? type,
    user_id: saved?.user_id ?? '',
    rating_avg: saved?.rating_avg ?? 0,
    rating_count: saved?.rating_count ?? 0,
    type,
    display_name: values.display_name.trim(),
    city: values.city ?? '',
    address: (showsAddress && values.address?.trim()) || null,
    avatar: picture(values.avatar_id),
    cover: picture(values.cover_id ?? values.photo_ids?.[0]),
    lat: values.lat ?? values.town?.lat ?? null,
    lng: values.lng ?? values.town?.lng ?? null,
    approximate: typeof values.lat !== 'number',
    time_zone: values.town?.time_zone ?? null,
    tags: values.tags ?? [],
    currency: currencyOf(values),
    details: settledDetails(values),
  };
}

/** Whether two forms would save different profiles. Unfolding a part adds blanks, which do not count. */
export function differ(a: ProfileValues, b: ProfileValues): boolean {
  const asSent = (values: ProfileValues): string =>
    JSON.stringify(profileInputSchema.safeParse({ ...values, country: null }).data);
  return asSent(a) !== asSent(b);
}
