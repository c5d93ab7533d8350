/** The phone's regional settings. */
export interface Localization {
  /** BCP 47 tag, such as `en-GB`. */
  locale: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string | null;
  /** IANA name, such as `Europe/Warsaw`. It is read again on each return to the app. */
  timeZone: string;
  /** ISO 4217 code; not necessarily one that the app supports. */
  currency: string | null;
}
