import { act, screen, waitFor } from '@testing-library/react-native';
import { EventEmitter } from 'events';
import { AppState, Text } from 'react-native';
import { io } from 'socket.io-client';
import { createFakeServices } from '../../jest/fakeServices';
import { renderScreen, server } from '../../jest/renderScreen';
import { client } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { pushService } from '../services/pushService';
import { selectMember, useSessionStore } from '../store/sessionStore';
import { useApiQuery } from './useApiQuery';
import { useLiveUpdates } from './useLiveUpdates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

let socket;

function useTestQuery(resource, dependsOn) {
  const queryFn = () => client.get(`/${resource}`);
  return useApiQuery({ queryKey: [resource], queryFn, dependsOn });
}

function LiveScreen() {
  useLiveUpdates();
  const queries = [
    useTestQuery('stock'),
    useTestQuery('products', ['stock']),
    useTestQuery('orders'),
  ];
  return <Text>{queries.some(query => query.isFetching) || 'idle'}</Text>;
}

function countRequests(url) {
  return server.history.get.filter(request => request.url === url).length;
}

async function waitForRefetch(url) {
  await waitFor(() => expect(countRequests(url)).toBe(1));
  await screen.findByText('idle');
}

function replyWithProfile(members) {
  server.onGet('/me').reply(200, { members });
}

function getMember() {
  return selectMember(useSessionStore.getState());
}

beforeEach(async () => {
  socket = Object.assign(new EventEmitter(), {
    active: true,
    off: jest.fn(),
    disconnect: jest.fn(),
  });
  io.mockReturnValue(socket);
  server.onGet(/stock|products|orders/).reply(200, {});
  renderScreen(LiveScreen, { services: { apiUrl: 'https://example.com/api' } });
  await screen.findByText('idle');
  server.resetHistory();
});

test('the socket connects under the path of the API address', () => {
  expect(io).toHaveBeenLastCalledWith(
    'https://example.com',
    expect.objectContaining({
      path: '/api/socket.io',
      auth: { token: 'token', companyId: 'company-1' },
    }),
  );
});

test('50 events refetch each dependent query once, and no other', async () => {
  for (let index = 0; index < 50; index += 1) {
    socket.emit('changed', { resources: ['stock'] });
  }
  await waitForRefetch('/stock');

  expect(['/stock', '/products', '/orders'].map(countRequests)).toEqual([
    1, 1, 0,
  ]);
});

test.each(['connect', 'connect_error'])(
  'the first read is sent only after %s',
  async event => {
    const { cacheStorage } = createFakeServices();
    const queryFn = jest.fn(async () => 'response');
    const read = createQueryClient(cacheStorage, 'scope').fetchQuery({
      queryKey: ['stock'],
      queryFn,
      gcTime: Infinity,
    });
    await act(() => new Promise(setImmediate));
    expect(queryFn).not.toHaveBeenCalled();

    socket.emit(event);

    expect(await read).toBe('response');
  },
);

test('the first connection repeats no read', async () => {
  socket.emit('connect');
  await waitForRefetch('/me');

  expect(countRequests('/stock')).toBe(0);
});

test.each(['connect', 'connect_error'])(
  'a connection after %s refetches the open screen',
  async firstEvent => {
    socket.emit(firstEvent);
    socket.emit('connect');
    await waitForRefetch('/orders');

    expect(countRequests('/stock')).toBe(1);
  },
);

test('returning to the foreground refreshes the profile', async () => {
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;
  handleStateChange('active');
  await waitForRefetch('/orders');

  expect(countRequests('/me')).toBe(1);
});

test('a deactivation closes the socket', async () => {
  replyWithProfile([]);
  socket.emit('profileChanged');
  await screen.findByText('Firmaya erişiminiz kapatıldı');

  expect(socket.disconnect).toHaveBeenCalled();
});

test('a 403 response refreshes the permissions', async () => {
  replyWithProfile([{ ...getMember(), isAdmin: false }]);
  server.onGet('/members').reply(403, { code: 'admin_required' });
  await act(() => Promise.allSettled([client.get('/members')]));
  await screen.findByText('Yetkileriniz güncellendi');

  expect(getMember().isAdmin).toBe(false);
});

test.each([
  ['token', 1],
  [null, 0],
])('pushService registered with %s delivers %i messages', (token, count) => {
  const handler = jest.fn();
  pushService.register(token);
  const unsubscribe = pushService.onMessage(handler);
  socket.emit('notification', { id: 'notification-1' });
  unsubscribe();

  expect(handler).toHaveBeenCalledTimes(count);
});
