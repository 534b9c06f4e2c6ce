import { TurboModuleRegistry } from 'react-native';
import { getApiUrl } from './apiUrl';

afterEach(() => {
  global.__DEV__ = true;
  jest.restoreAllMocks();
});

test("a debug build defaults to port 8000 on Metro's host", () => {
  const scriptURL = 'http://192.0.2.7:8081/index.bundle?platform=ios';
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });

  expect(getApiUrl('')).toBe('http://192.0.2.7:8000');
});

test('a debug build accepts an HTTP address', () => {
  expect(getApiUrl('http://192.0.2.7:9000')).toBe('http://192.0.2.7:9000');
});

test('a release build uses an HTTPS address without its trailing slash', () => {
  global.__DEV__ = false;

  expect(getApiUrl('https://example.com/api/')).toBe('https://example.com/api');
});

test.each(['http://example.com', ''])('a release build refuses "%s"', url => {
  global.__DEV__ = false;

  expect(() => getApiUrl(url)).toThrow('must start with https://');
});
