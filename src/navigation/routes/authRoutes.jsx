import { CodeEntryScreen } from '../../screens/Auth/CodeEntryScreen';
import { OnboardingScreen } from '../../screens/Auth/OnboardingScreen';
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
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
  </Stack.Group>
);
