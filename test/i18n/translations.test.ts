import { LANGUAGES } from '../../src/domain/settings';
import { createI18n } from '../../src/i18n/createI18n';
import { TRANSLATIONS } from '../../src/i18n/translations';

function listPlaceholders(strings, path = '') {
  if (typeof strings === 'string')
    return (strings.match(/{{.*?}}/g) ?? []).map((placeholder) => `${path} ${placeholder}`);
  return Object.entries(strings)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) => listPlaceholders(value, `${path}.${key}`))
    .sort();
}

test.each(LANGUAGES.filter((language) => language !== 'en'))('%s has the placeholders of English', (language) => {
  expect(listPlaceholders(TRANSLATIONS[language])).toEqual(listPlaceholders(TRANSLATIONS.en));
});

test.each([
  ['en', 1, '1 jump'],
  ['en', 1240, '1,240 jumps'],
  ['ja', 1, '1回'],
  ['ko', 1, '1회'],
  ['zh-Hant', 1, '1 下'],
  ['zh-Hans', 1, '1 个'],
])('%s pluralises %i jumps as "%s"', (language, count, expectedText) => {
  expect(createI18n({ language, formatTag: language }).t('amounts.jumps', { count })).toBe(expectedText);
});
