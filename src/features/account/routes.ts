import { AccountScreen } from './screens/AccountScreen';
import { BusinessProfileScreen } from './screens/BusinessProfileScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { SignInScreen } from './screens/SignInScreen';

export const accountRoutes = {
  Account: AccountScreen,
  BusinessProfile: BusinessProfileScreen,
  DeleteAccount: DeleteAccountScreen,
  SignIn: SignInScreen,
};
