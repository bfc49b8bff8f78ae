import { toDialableNumber } from './phoneNumber';

test.each([
  ['0571 8800 1234', '057188001234'],
  ['(312) 555-0142', '3125550142'],
  ['＋８６ ５７１－８８００１２３４', '+8657188001234'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['Tel. 312.555.0142 ext. 12', '3125550142'],
  ['312 555 0142 / 312 555 0143', '3125550142'],
])('%s is dialled as %s', (text, expected) => {
  expect(toDialableNumber(text)).toBe(expected);
});

test.each(['', 'ask at the desk', '12', '3125550142 3125550143'])('%j holds no single number', (text) => {
  expect(toDialableNumber(text)).toBeNull();
});
