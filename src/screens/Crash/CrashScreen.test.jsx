import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createFakeServices } from '../../../jest/fakeServices';
import { pressControl } from '../../../jest/userActions';
import { SessionRoot } from '../../navigation/SessionRoot';

jest.mock('../../navigation/SessionRoot', () => ({ SessionRoot: jest.fn() }));

const RENDER_ERROR = new Error('render failed');

function renderFailingApp() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  SessionRoot.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  const services = createFakeServices();
  render(<App services={services} />);
  return services;
}

test('an error during rendering is reported', () => {
  const { crashReports } = renderFailingApp();

  expect(crashReports.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('the app restarts from the crash screen', async () => {
  renderFailingApp();
  SessionRoot.mockImplementation(() => null);
  await pressControl('Ana sayfaya dön');

  expect(screen.queryByText('Bu ekran açılamadı')).toBeNull();
});
