import * as fc from 'fast-check';

import { createFileName } from './fileNames';

test.each([
  ['Mochi', 'Mochi-Vet-report.pdf'],
  ['汤圆', '汤圆-Vet-report.pdf'],
  ['Zoe\u0308 Bean', 'Zoë-Bean-Vet-report.pdf'],
  ['<b>&"', 'b-Vet-report.pdf'],
  ['../x', 'x-Vet-report.pdf'],
  ['🐶', 'Vet-report.pdf'],
])('the pet name %s gives %s', (petName, expected) => {
  expect(createFileName([petName, 'Vet report'], 'pdf')).toBe(expected);
});

test('any text gives one path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      const fileName = createFileName([text, 'Vet report'], 'pdf');
      expect(fileName).toMatch(/^[^\s./\\:%#?"<>|*]+\.pdf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
