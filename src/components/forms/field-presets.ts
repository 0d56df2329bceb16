import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { TextFieldProps } from '../inputs/TextField';

type FieldPreset = Partial<TextFieldProps>;

export const EMAIL_FIELD = {
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies FieldPreset;

export const PASSWORD_FIELD = {
  icon: Lock,
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies FieldPreset;

/** For a field whose return key moves the focus, so that the keyboard stays open. */
export const NEXT_KEY = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies FieldPreset;
