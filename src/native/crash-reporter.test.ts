import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crash-reporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

function getReportedError(error: unknown): Error {
  jest.mocked(getApps).mockReturnValue([{ name: '[DEFAULT]' }]);
  createCrashReporter().recordError(error, 'upload');
  return jest.mocked(recordError).mock.lastCall[1];
}

beforeEach(() => jest.clearAllMocks());

test('without a native Firebase app, Crashlytics is never called', () => {
  jest.mocked(getApps).mockReturnValue([]);

  createCrashReporter().recordError(new Error('failed'), 'upload');

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test("a report has the context and the error's type and code", () => {
  const error = Object.assign(new TypeError('failed'), { code: 'unavailable' });

  expect(getReportedError(error).message).toBe(
    'upload: TypeError (unavailable)',
  );
});

test('a report has the original stack frames', () => {
  const error = new Error('failed');

  expect(getReportedError(error).stack).toContain(error.stack.split('\n')[1]);
});

test.each([new Error('Invalid user\nana@example.com'), 'ana@example.com'])(
  'a report omits the text of %p',
  error => {
    const { message, stack } = getReportedError(error);

    expect(`${message}${stack}`).not.toContain('ana@example.com');
  },
);
