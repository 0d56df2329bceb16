import { fireEvent, render, screen } from '@testing-library/react-native';
import type { JSX } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createI18n } from '../../i18n/create-i18n';
import { ModalSheet } from './ModalSheet';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const i18n = createI18n('en');
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
const closeForm = jest.fn();
const closeCalendar = jest.fn();

function FormWithCalendar({ isCalendarOpen = false }): JSX.Element {
  return (
    <I18nextProvider i18n={i18n}>
      <ModalSheet isVisible title="Form" onClose={closeForm}>
        <ModalSheet
          isVisible={isCalendarOpen}
          title="Calendar"
          onClose={closeCalendar}
        />
      </ModalSheet>
    </I18nextProvider>
  );
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('a sheet leaves the keyboard to its own fields', () => {
  render(<FormWithCalendar />);

  expect(dismissKeyboard).not.toHaveBeenCalled();
});

test('a nested sheet dismisses the keyboard that would cover it', () => {
  render(<FormWithCalendar />);

  screen.rerender(<FormWithCalendar isCalendarOpen />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('VoiceOver’s escape gesture closes only the top sheet', () => {
  render(<FormWithCalendar isCalendarOpen />);

  fireEvent(screen.getByText('Calendar'), 'accessibilityEscape');

  expect(closeCalendar).toHaveBeenCalledTimes(1);
  expect(closeForm).not.toHaveBeenCalled();
});
