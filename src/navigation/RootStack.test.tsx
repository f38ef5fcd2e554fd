import { act, screen } from '@testing-library/react-native';

import { buildRecord } from '@/store/testing/buildRecord';
import { renderApp } from '@/testing/renderApp';

import { MainTabs } from './MainTabs';
import { RootStack } from './RootStack';
import { TabBar } from './TabBar';

const member = buildRecord('members', { role: 'technician' });
const customer = buildRecord('customers');
const asset = buildRecord('assets', { customerId: customer.id, plate: 'BRA2E19' });
const contract = buildRecord('contracts', { customerId: customer.id });
const order = buildRecord('orders', {
  customerId: customer.id,
  assetId: asset.id,
  status: 'completed',
  completedAt: '2027-01-05T13:00:00.000Z',
  totalCents: 12000,
  paidCents: 10000,
});
const payment = buildRecord('payments', { orderId: order.id });
const records = {
  members: [member],
  customers: [customer],
  assets: [asset],
  contracts: [contract],
  orders: [order],
  payments: [payment],
  catalogItems: [buildRecord('catalogItems')],
  orderItems: [buildRecord('orderItems', { orderId: order.id })],
  attachments: [buildRecord('attachments', { orderId: order.id })],
  appointments: [buildRecord('appointments', { orderId: order.id })],
};

/** Every route receives all of them, and reads those that it needs. */
const params = {
  memberId: member.id,
  customerId: customer.id,
  contractId: contract.id,
  orderId: order.id,
  paymentId: payment.id,
};

const routeNames = Object.keys({ ...MainTabs.config.screens, ...RootStack.config.screens }).filter(
  (name) => name !== 'Onboarding' && name !== 'Tabs',
);

/** A phone cannot render these, whereas a browser and the test renderer accept them. */
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

describe.each([
  ['a guest', { isSignedIn: false }],
  ['an offline owner on Business', { isSignedIn: true, workspace: { plan: 'business' } }],
])('for %s', (_user, options) => {
  test.each(routeNames)('%s renders with no error', async (routeName) => {
    const logError = jest.spyOn(console, 'error').mockClear();
    await renderApp({ ...options, records });
    const { navigation } = screen.UNSAFE_getByType(TabBar).props;

    await act(async () => navigation.navigate(routeName, params));
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(listStringsOutsideText()).toEqual([]);
    // React logs each error that a boundary catches, and React Navigation an unknown route.
    expect(logError).not.toHaveBeenCalled();
  });
});
