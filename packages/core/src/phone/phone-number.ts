import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const SHORT_CODE_PATTERN = /^\d{3}$/;
const NORTH_AMERICAN_CALLING_CODE = '1';

export interface PhoneNumber {
  /** "(814) 555-0111" in North America, the international format elsewhere, and a short code as it is. */
  displayText: string;
  /** The `tel:` URL that opens the dialer. */
  url: string;
}

export function isShortCode(text: string): boolean {
  return SHORT_CODE_PATTERN.test(text);
}

/** Parses an international number, a US national number or a short code such as 911. Returns null for other text. */
export function parsePhoneNumber(text: string): PhoneNumber | null {
  if (isShortCode(text)) return { displayText: text, url: `tel:${text}` };

  const parsed = parsePhoneNumberFromString(text, { defaultCountry: 'US', extract: false });
  // Only the length is checked: an installed app's table of assigned prefixes goes out of date.
  if (!parsed?.isPossible()) return null;

  const isNorthAmerican = parsed.countryCallingCode === NORTH_AMERICAN_CALLING_CODE;
  return {
    displayText: isNorthAmerican ? parsed.formatNational() : parsed.formatInternational(),
    // In the dialers of iOS and Android, a comma is the pause before an extension.
    url: `tel:${parsed.number}${parsed.ext ? `,${parsed.ext}` : ''}`,
  };
}
