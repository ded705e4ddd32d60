import { expect, test } from 'vitest';
import { parsePhoneNumber } from './phone-number';

test.each([
  ['a US number in E.164', '+18145550111', '(814) 555-0111', 'tel:+18145550111'],
  ['a US number in national form', '814-555-0111', '(814) 555-0111', 'tel:+18145550111'],
  ['a fictional area code', '+15555550100', '(555) 555-0100', 'tel:+15555550100'],
  ['a short code', '911', '911', 'tel:911'],
  ['a number abroad', '+442079460958', '+44 20 7946 0958', 'tel:+442079460958'],
  ['an extension', '+1 814 555 0111 ext. 12', '(814) 555-0111 ext. 12', 'tel:+18145550111,12'],
])('parses %s', (_description, text, displayText, url) => {
  expect(parsePhoneNumber(text)).toEqual({ displayText, url });
});

test.each(['', 'none', '555-0111', '+15550111', '+1814555', '+181455501112', '12345', 'call +18145550111', '*#06#'])(
  'rejects %j',
  (text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  },
);
