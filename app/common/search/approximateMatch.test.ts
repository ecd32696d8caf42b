import {DAYTON} from '../../../test/factories';
import {isApproximateMatch} from './approximateMatch';

it.each([
  ['12 Oak St, Dayton, OH 45402', 'zip', true],
  [' 221B 5th Ave, Dayton', 'city', true],
  ['12345 Oak St 45402', 'zip', true],
  ['12 Oak St, Dayton, OH 45402', 'address', false],
  ['45402', 'zip', false],
  ['45402-1234', 'zip', false],
  ['45402 Dayton', 'zip', false],
  ['Dayton, OH', 'city', false],
])(
  'treats "%s" with precision %s as approximate: %s',
  (text, precision, expected) => {
    expect(
      isApproximateMatch(text, {
        ...DAYTON,
        label: 'Dayton, OH 45402',
        precision,
      }),
    ).toBe(expected);
  },
);
