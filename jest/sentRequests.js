import { waitFor } from '@testing-library/react-native';
import { server } from './renderScreen';

/** Waits for the first request with method, and returns its JSON body. */
export async function getSentBody(method = 'post') {
  await waitFor(() => expect(server.history[method]).not.toHaveLength(0));
  return JSON.parse(server.history[method][0].data);
}
