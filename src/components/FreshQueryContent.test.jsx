import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { useState } from 'react';
import { renderScreen, server } from '../../jest/renderScreen';
import { expectText, pressControl } from '../../jest/userActions';
import { client } from '../api/client';
import { useApiQuery } from '../hooks/useApiQuery';
import { useConnectionStore } from '../store/connectionStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { FreshQueryContent } from './FreshQueryContent';

const QUERY_KEY = ['products', 'detail'];
const CACHED_RECORD = { name: 'cached' };

const MEMORY_COPY_OPTIONS = {
  initialData: CACHED_RECORD,
  initialDataUpdatedAt: 1,
};
const STORED_COPY_OPTIONS = {
  persister: experimental_createQueryPersister({
    storage: {
      getItem: async () =>
        JSON.stringify({
          buster: '',
          queryKey: QUERY_KEY,
          queryHash: JSON.stringify(QUERY_KEY),
          state: { data: CACHED_RECORD, dataUpdatedAt: Date.now() - 1000 },
        }),
      setItem: async () => {},
    },
    refetchOnRestore: 'always',
  }).persisterFn,
};

function InitialName({ record }) {
  const [name] = useState(record.name);
  return <AppText>{name}</AppText>;
}

function useRecord(queryOptions) {
  return useApiQuery({
    queryKey: QUERY_KEY,
    queryFn: () => client.get('/record'),
    ...queryOptions,
  });
}

function Form({ queryOptions }) {
  return (
    <FreshQueryContent query={useRecord(queryOptions)}>
      {record => <InitialName record={record} />}
    </FreshQueryContent>
  );
}

function DetailScreen() {
  const [isEditing, setIsEditing] = useState(false);
  useRecord(MEMORY_COPY_OPTIONS);
  return isEditing ? (
    <Form />
  ) : (
    <Button label="edit" onPress={() => setIsEditing(true)} />
  );
}

function renderForm(queryOptions) {
  renderScreen(() => <Form queryOptions={queryOptions} />);
}

test.each([
  ['in memory', MEMORY_COPY_OPTIONS],
  ['in storage', STORED_COPY_OPTIONS],
])('a form starts from the response, not the copy %s', async (_, options) => {
  server.onGet('/record').reply(200, { name: 'current' });
  renderForm(options);

  await expectText('current');
});

test('a form ignores a request that was sent before it opened', async () => {
  server.onGet('/record').replyOnce(() => new Promise(() => {}));
  server.onGet('/record').reply(200, { name: 'current' });
  renderScreen(DetailScreen);
  await pressControl('edit');

  await expectText('current');
});

test('a form sends one request for a record in memory', async () => {
  server.onGet('/record').reply(200, { name: 'current' });
  renderForm(MEMORY_COPY_OPTIONS);
  await expectText('current');

  expect(server.history.get).toHaveLength(1);
});

test('a form starts from the stored copy when the request fails', async () => {
  server.onGet('/record').networkError();
  renderForm(STORED_COPY_OPTIONS);

  await expectText('cached');
});

test('offline, a form does not wait for the request', async () => {
  useConnectionStore.setState({ isServerReachable: false });
  server.onGet('/record').reply(() => new Promise(() => {}));
  renderForm({ initialData: CACHED_RECORD });

  await expectText('cached');
});
