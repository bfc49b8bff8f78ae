import { createI18n } from './createI18n';
import * as en from './en';
import * as zhHans from './zh-Hans';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listParameters(message) {
  return [...new Set([...message.matchAll(/{{(\w+)/g)].map((match) => match[1]))];
}

const englishMessages = new Map(flattenMessages(en).filter(([key]) => !key.endsWith('_one')));
const chineseMessages = new Map(flattenMessages(zhHans));

test('the Chinese catalog has exactly the English keys', () => {
  expect([...chineseMessages.keys()].sort()).toEqual([...englishMessages.keys()].sort());
});

test('a Chinese message uses only parameters that the English one receives', () => {
  const invalidKeys = [...chineseMessages]
    .filter(([key, message]) =>
      listParameters(message).some(
        (name) => name !== 'count' && !listParameters(englishMessages.get(key)).includes(name),
      ),
    )
    .map(([key]) => key);
  expect(invalidKeys).toEqual([]);
});

test('no English sentence is left untranslated', () => {
  const untranslatedKeys = [...chineseMessages].filter(
    ([key, message]) => message === englishMessages.get(key) && /[a-z]{2} [a-z]{2}/.test(message),
  );
  expect(untranslatedKeys).toEqual([]);
});

test('an empty Chinese message does not fall back to English', () => {
  expect(createI18n('zh-Hans').t('memoir.note.sentenceSeparator')).toBe('');
});
