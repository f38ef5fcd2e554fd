import { formatPixKey, parsePixKey } from './pixKey';

test.each([
  ['cnpj', '11222333000181', '11.222.333/0001-81'],
  ['phone', '+5511987654321', '(11) 98765-4321'],
  ['email', 'pix@avenida.example', 'pix@avenida.example'],
])('a formatted %s key parses back to the stored key', (keyType, storedKey, expected) => {
  expect(formatPixKey(storedKey, keyType)).toBe(expected);
  expect(parsePixKey(expected, keyType)).toBe(storedKey);
});
