import * as en from './en';
import * as ptBR from './pt-BR';
import { translateError } from './translateError';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function mapKeysToPlaceholders(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/{{(?!count).+?}}/g))]),
  );
}

test('both languages have the same keys with the same placeholders', () => {
  expect(mapKeysToPlaceholders(ptBR)).toEqual(mapKeysToPlaceholders(en));
});

test('an error code is translated in one namespace only', () => {
  const codes = Object.values(en).flatMap((namespace) => Object.keys(namespace.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('an error is translated by its code', () => {
  expect(translateError({ code: 'needs_connection' })).toBe('Needs connection');
});

test('an error with an unknown code gets the general message', () => {
  expect(translateError({ code: 'E_NATIVE' })).toBe(en.common.errors.unknown);
});
