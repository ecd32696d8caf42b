import {expect, it} from 'vitest';
import {parseAddress} from './parse-address.js';

it.each([
  [
    '12 Oak St., Dayton, OH 45402-1234',
    ['12 Oak St.', 'Dayton', 'OH', '45402'],
  ],
  [
    '12 Oak St\nSuite 4\nDayton, Ohio 45402\nUSA',
    ['12 Oak St, Suite 4', 'Dayton', 'OH', '45402'],
  ],
  [
    '12 Oak St NE Silver Spring MD 20910',
    ['12 Oak St NE', 'Silver Spring', 'MD', '20910'],
  ],
  ['1 Elm St S Boston MA 02110', ['1 Elm St S', 'Boston', 'MA', '02110']],
  ['1 Elm St, Boston, MA 2110', ['1 Elm St', 'Boston', 'MA', '02110']],
  ['12 Oak St, Nowhereville, OR', ['12 Oak St', 'Nowhereville', 'OR', '']],
  ['12 Oak St, Dayton', ['12 Oak St', 'Dayton', '', '']],
  ['12 Oak St 45402', ['12 Oak St', '', '', '45402']],
  ['St. Louis, MO', ['', 'St. Louis', 'MO', '']],
  ['12 Oak Ct', ['12 Oak Ct', '', '', '']],
  ['PO Box 45402', ['PO Box 45402', '', '', '']],
  ['', ['', '', '', '']],
])('splits %j', (text, [line1, city, state, zip]) => {
  expect(parseAddress(text)).toEqual({line1, city, state, zip});
});
