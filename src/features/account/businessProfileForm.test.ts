import '@/locales/i18n';

import { pickChangedFields } from '@/domain/patches';
import { buildRecord } from '@/store/testing/buildRecord';

import { createProfileSchema, formatProfile } from './businessProfileForm';

const workspace = buildRecord('workspaces', { phone: '+5511987654321', taxId: '11222333000181' });

function parseForm(changes) {
  return createProfileSchema('BRL').safeParse({ ...formatProfile(workspace), ...changes });
}

test('an untouched form changes nothing', () => {
  expect(pickChangedFields(workspace, parseForm({}).data)).toEqual({});
});

test('the patch has the changed fields in their stored form', () => {
  const { data } = parseForm({ phone: '21 99876-5432', taxId: ' ', warrantyDays: '30' });

  expect(pickChangedFields(workspace, data)).toEqual({
    phone: '+5521998765432',
    taxId: null,
    warrantyDays: 30,
  });
});

test.each([
  ['taxId', '11.222.333/0001-80'],
  ['phone', '98765'],
  ['quoteValidityDays', ''],
  ['quoteValidityDays', '1.5'],
  ['warrantyDays', '9999'],
])('%s refuses %j', (field, text) => {
  expect(parseForm({ [field]: text }).error.issues[0].path).toEqual([field]);
});
