import '@/locales/i18n';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AdaptersContext } from '@/adapters/adapters';
import { Button } from '@/components/ui/Button';
import { buildRecord } from '@/store/testing/buildRecord';
import { DataLayerProvider } from '@/sync/DataProvider';
import { createTestDataLayer } from '@/sync/testing/createTestDataLayer';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { SignInScreen } from './SignInScreen';
import { useRequireAccount } from '../hooks/useRequireAccount';

const Stack = createNativeStackNavigator();
const onSettled = jest.fn();

function GuardedAction() {
  const requireAccount = useRequireAccount();
  return <Button label="Send link" onPress={() => void requireAccount().then(onSettled)} />;
}

function buildSignInResult(hasData) {
  const workspace = buildRecord('workspaces', { name: 'Oficina Avenida' });
  const member = buildRecord('members', { role: 'owner' });
  const membership = { memberId: member.id, role: 'owner', workspaceName: workspace.name, hasData };
  return {
    session: {
      access: 'a',
      refresh: 'r',
      userId: 'u1',
      email: 'ana@example.com',
      workspace,
      member,
    },
    account: { memberships: [membership], invitations: [] },
  };
}

/** Starts a guarded action as a guest with one order. */
async function startGuardedAction({ hasData = false, isSignedIn = false } = {}) {
  const dataLayer = await createTestDataLayer({
    isSignedIn,
    records: { orders: [buildRecord('orders', {})] },
    handleRequest: ({ url }) => ({
      data: url === '/auth/email/verify' ? buildSignInResult(hasData) : { resendAfterSeconds: 0 },
    }),
  });
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <AdaptersContext value={{ providerAuthorization: {} }}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider preference="light" textSize={1}>
          <DataLayerProvider dataLayer={dataLayer}>
            <NavigationContainer>
              <Stack.Navigator>
                <Stack.Screen name="Tabs" component={GuardedAction} />
                <Stack.Screen name="SignIn" component={SignInScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </DataLayerProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </AdaptersContext>,
  );
  await pressButton('Send link');
  return dataLayer;
}

async function pressButton(label) {
  fireEvent.press(await screen.findByText(label));
}

async function requestCode() {
  fireEvent.changeText(await screen.findByLabelText('Email'), 'ana@example.com');
  await pressButton('Email me a code');
}

async function signInByEmail() {
  await requestCode();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '012345');
}

function waitForSettlement(canResume) {
  return waitFor(() => expect(onSettled.mock.calls).toEqual([[canResume]]));
}

beforeEach(() => onSettled.mockClear());

test("a member's action runs without sign-in", async () => {
  await startGuardedAction({ isSignedIn: true });

  await waitForSettlement(true);
  expect(screen.queryByText('Sign in to Ditofeito')).toBeNull();
});

test("a guest's action resumes after sign-in, with their order in the account", async () => {
  const dataLayer = await startGuardedAction();

  await signInByEmail();

  await waitForSettlement(true);
  expect(dataLayer.store.isGuest).toBe(false);
  expect(dataLayer.store.records.list('orders')).toHaveLength(1);
});

test('the action is dropped when the guest continues without an account', async () => {
  await startGuardedAction();

  await pressButton('Continue without an account');

  await waitForSettlement(false);
});

test('a workspace with data is named before anything is merged', async () => {
  const dataLayer = await startGuardedAction({ hasData: true });

  await signInByEmail();

  await screen.findByText('Merge your data into “Oficina Avenida”?');
  expect(dataLayer.store.isGuest).toBe(true);
});

test('the action is dropped when the guest signs in without merging', async () => {
  const dataLayer = await startGuardedAction({ hasData: true });
  await signInByEmail();

  await pressButton('Sign in without merging');

  await waitForSettlement(false);
  expect(dataLayer.store.records.list('orders')).toEqual([]);
});

test('resending clears the digits of the previous code', async () => {
  await startGuardedAction();
  await requestCode();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '012');

  await pressButton('Resend code');

  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
});
