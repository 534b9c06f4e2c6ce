import { CodeEntryScreen } from '../../screens/Auth/CodeEntryScreen';
import { CompanySetupScreen } from '../../screens/Auth/CompanySetupScreen';
import { SignInScreen } from '../../screens/Auth/SignInScreen';
import { Stack } from '../Stack';

export const signInRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
  </Stack.Group>
);

export const onboardingRoutes = (
  <Stack.Group>
    <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
  </Stack.Group>
);
