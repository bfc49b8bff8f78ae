import { getCityKey } from './cityKey';

test.each([
  ['Hangzhou', ' hangzhou'],
  ['杭州', '杭州市'],
  ['ÉVORA', 'évora'],
  ['Hangzhou', '杭州'],
  ['Ｈａｎｇｚｈｏｕ', '杭州市'],
  ['Beijing', '北京市'],
  ['Harbin', '哈尔滨'],
  ["Xi'an", '西安'],
  ['Sao Paulo', 'São Paulo'],
  ['Little  Snoring ', 'little snoring'],
])('counts "%s" and "%s" as one city', (first, second) => {
  expect(getCityKey(first)).toBe(getCityKey(second));
});

test.each([
  ['苏州', '宿州'],
  ['Suzhou', '苏州'],
  ['Suzhou', '宿州'],
  ['Hangzhou', 'Huzhou'],
])('counts "%s" and "%s" as two cities', (first, second) => {
  expect(getCityKey(first)).not.toBe(getCityKey(second));
});

test.each(['', '   ', '\u3000'])('does not count the empty city "%s"', (city) => {
  expect(getCityKey(city)).toBeNull();
});
