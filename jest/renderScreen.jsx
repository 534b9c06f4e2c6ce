import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { client } from '../src/api/client';
import { SheetProvider } from '../src/components/sheets/SheetProvider';
import { ToastHost } from '../src/components/ToastHost';
import { Stack } from '../src/navigation/Stack';
import { ServicesContext } from '../src/services/ServicesContext';
import { useConnectionStore } from '../src/store/connectionStore';
import { useSessionStore } from '../src/store/sessionStore';
import { createFakeServices } from './fakeServices';

const ADMIN = {
  id: 'member-1',
  companyId: 'company-1',
  name: 'Örnek Yönetici',
  email: 'yonetici@example.com',
  modules: [],
  isAdmin: true,
  canApprove: true,
  company: { id: 'company-1', name: 'Örnek Metal', defaultVatRate: '0' },
};

/** The API, as an axios-mock-adapter. A request without a handler gets 404. */
export const server = new MockAdapter(client);

beforeEach(() => {
  server.reset();
  useConnectionStore.setState(useConnectionStore.getInitialState());
});

export function buildPage(items) {
  return { items, nextCursor: null };
}

/**
 * Renders a screen over Home, as an admin unless member differs. Navigating to
 * Home or one of otherRoutes shows the text "route: <name>".
 */
export function renderScreen(component, options = {}) {
  const { params, member, otherRoutes = [] } = options;
  const services = { ...createFakeServices(), ...options.services };
  const profile = { email: ADMIN.email, members: [{ ...ADMIN, ...member }] };
  useSessionStore.setState({ token: 'token', profile });
  const queryOptions = { retry: false, gcTime: Infinity };
  const queryClient = new QueryClient({
    defaultOptions: { queries: queryOptions, mutations: queryOptions },
  });
  const routes = [{ name: 'Home' }, { name: 'Subject', params }];

  render(
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer initialState={{ index: 1, routes }}>
            <Stack.Navigator
              screenOptions={{ headerShown: false }}
              screenLayout={renderScreenLayout}
            >
              <Stack.Screen name="Subject" component={component} />
              {['Home', ...otherRoutes].map(name => (
                <Stack.Screen key={name} name={name} component={RouteName} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
          <ToastHost />
        </QueryClientProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  return { services, queryClient };
}

function renderScreenLayout({ children }) {
  return <SheetProvider>{children}</SheetProvider>;
}

function RouteName({ route }) {
  return <Text>{`route: ${route.name}`}</Text>;
}
