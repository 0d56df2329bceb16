import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { Text } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../../../App';
import { createAppRuntime } from '../../runtime/app-runtime';
import { createNativeDevice } from '../native-device';
import { NativeRoot } from './NativeRoot';
import { createRuntimeLoader } from './runtime-loader';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../../App', () => ({ App: jest.fn() }));
jest.mock('../../runtime/app-runtime', () => ({ createAppRuntime: jest.fn() }));
jest.mock('../native-device', () => ({ createNativeDevice: jest.fn() }));
jest.mock('../storage/auth-persistence', () => ({
  createAuthPersistence: jest.fn(),
}));
jest.mock('../views/native-views', () => ({ nativeViews: {} }));

// The first render loads React Native's components, which is slow on a cold cache.
configure({ asyncUtilTimeout: 60_000 });

function createLoader() {
  return createRuntimeLoader({}, { recordError: jest.fn() });
}

function renderAfterKeychainFailure(): void {
  jest.mocked(createNativeDevice).mockRejectedValueOnce(new Error('locked'));
  render(<NativeRoot loadRuntime={createLoader()} />);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(App).mockReturnValue(<Text>Signed in</Text>);
  jest.mocked(createAppRuntime).mockReturnValue({});
  jest.mocked(createNativeDevice).mockResolvedValue({ openStore: jest.fn() });
});

test('the screens and a background task share one runtime', async () => {
  const loadRuntime = createLoader();

  void loadRuntime();
  render(<NativeRoot loadRuntime={loadRuntime} />);
  await screen.findByText('Signed in');

  expect(createAppRuntime).toHaveBeenCalledTimes(1);
});

test('a keychain failure replaces the splash screen with an explanation', async () => {
  renderAfterKeychainFailure();

  await screen.findByText('Dayrounds can’t open its data');

  expect(BootSplash.hide).toHaveBeenCalled();
});

test('a retry after a keychain failure opens the app', async () => {
  renderAfterKeychainFailure();

  fireEvent.press(await screen.findByRole('button'));

  expect(await screen.findByText('Signed in')).toBeTruthy();
});

test('a retry that fails too says what to do next', async () => {
  renderAfterKeychainFailure();
  jest.mocked(createNativeDevice).mockRejectedValueOnce(new Error('locked'));

  fireEvent.press(await screen.findByRole('button'));

  expect(await screen.findByText(/Restart your phone/)).toBeTruthy();
});
