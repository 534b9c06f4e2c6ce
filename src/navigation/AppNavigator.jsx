import { NavigationContainer } from '@react-navigation/native';
import { SheetProvider } from '../components/sheets/SheetProvider';
import { selectMember, useSessionStore } from '../store/sessionStore';
import { colors } from '../theme';
import { companyRoutes } from './companyRoutes';
import { onboardingRoutes, signInRoutes } from './routes/authRoutes';
import { navigationRef, Stack } from './Stack';

const SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
};

function selectRoutes(session) {
  if (!session.profile) {
    return signInRoutes;
  }
  return selectMember(session) ? companyRoutes : onboardingRoutes;
}

export function AppNavigator() {
  const routes = useSessionStore(selectRoutes);
  return (
    <NavigationContainer ref={navigationRef} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}
      >
        {routes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderScreenLayout({ children }) {
  return <SheetProvider>{children}</SheetProvider>;
}
