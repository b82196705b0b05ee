import { answersOf, dialString, type Detailed, type ProfileDetails } from '@tarima/contract';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { Refusal } from '../refusal';

/** Writes phone numbers so that they can be dialled from anywhere: "+34 944 12 34 56". */
export function withInternationalPhones(profile: Detailed, country: string | null): ProfileDetails {
  const homeCountry = country && isSupportedCountry(country) ? country : undefined;
  const phones = answersOf(profile)
    .filter((answer) => answer.kind === 'phone')
    .map(({ key, value }) => {
      const phone = parsePhoneNumberFromString(dialString(value), homeCountry);
      if (!phone?.isPossible()) throw Refusal.ofField(`details.${key}`, 'bad_phone');
      return [key, phone.formatInternational()];
    });
  return { ...profile.details, ...Object.fromEntries(phones) };
}
