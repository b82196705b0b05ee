import { z } from 'zod';

/** ISO 4217 currencies that several countries use. */
const SHARED = {
  EUR: 'AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM TF VA XK YT',
  GBP: 'GB GG GS IM JE',
  USD: 'AS BQ EC FM GU IO MH MP PA PR PW SV TC TL UM US VG VI',
  AUD: 'AU CC CX KI NF NR TV',
  CHF: 'CH LI',
  DKK: 'DK FO GL',
  ILS: 'IL PS',
  MAD: 'EH MA',
  NOK: 'NO SJ',
  NZD: 'CK NU NZ PN TK',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XPF: 'NC PF WF',
};

/** The others. Each begins with the code of its one country. */
const NATIONAL = `AED AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP
  BYN BZD CAD CDF CLP CNY COP CRC CUP CVE CZK DJF DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GNF
  GTQ GYD HKD HNL HTG HUF IDR INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK
  LBP LKR LRD LSL LYD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NPR OMR PEN
  PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL
  THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX UYU UZS VES VND VUV WST YER ZAR ZMW ZWG`.split(/\s+/);

const DEFAULT_CURRENCY = 'EUR';

/** Euro, pound and dollar come first, for pickers. */
export const CURRENCIES: readonly string[] = [...Object.keys(SHARED), ...NATIONAL];

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCIES.includes(code))
  .meta({ description: 'An ISO 4217 code', examples: [DEFAULT_CURRENCY] });

/** The currency of an ISO 3166 country, or the euro where the country is not known. */
export function currencyOfCountry(country: string | null | undefined): string {
  const code = country?.toUpperCase() ?? '';
  const shared = Object.entries(SHARED).find(([, users]) => users.split(' ').includes(code));
  return shared?.[0] ?? NATIONAL.find((own) => own.slice(0, 2) === code) ?? DEFAULT_CURRENCY;
}
