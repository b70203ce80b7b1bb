import {createCallUrl} from '../contactLinks';

test.each([
  ['(555) 010-0142', 'tel:5550100142'],
  ['+1 555 010 0142 ext. 12', 'tel:+15550100142'],
  ['Cell: 555-010-0142', 'tel:5550100142'],
  ['555-010-0142, 555-010-0143', 'tel:5550100142'],
])('createCallUrl of %p is %p', (phone, expected) => {
  expect(createCallUrl(phone)).toBe(expected);
});
