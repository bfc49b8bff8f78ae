import { resolveLocale } from './locale';

test.each([
  ['system', 'en-US', { language: 'en', languageTag: 'en-US' }],
  ['system', 'zh-Hans-CN', { language: 'zh-Hans', languageTag: 'zh-Hans-CN' }],
  ['system', 'de-DE', { language: 'en', languageTag: 'en-GB' }],
  ['zh-Hans', 'en-US', { language: 'zh-Hans', languageTag: 'zh-Hans-CN' }],
])('preference %s on a %s device resolves to %j', (preference, deviceLanguageTag, expected) => {
  expect(resolveLocale(preference, deviceLanguageTag)).toEqual(expected);
});
