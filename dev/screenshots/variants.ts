import { DESKTOP_SIZE } from '../../e2e/support/browser';
import { PHONE_SIZE, SMALL_PHONE_SIZE } from '../../e2e/support/phone';

const NARROW_DESKTOP_SIZE = { width: 1024, height: 700 };

export interface Variant {
  name: string;
  hasLongNames: boolean;
  phoneSize: typeof PHONE_SIZE;
  desktopSize: typeof DESKTOP_SIZE;
  themes: ('light' | 'dark')[];
}

/** Every scenario runs once in each. */
export const VARIANTS: Variant[] = [
  {
    name: 'regular',
    hasLongNames: false,
    phoneSize: PHONE_SIZE,
    desktopSize: DESKTOP_SIZE,
    themes: ['light', 'dark'],
  },
  {
    name: 'small',
    hasLongNames: true,
    phoneSize: SMALL_PHONE_SIZE,
    desktopSize: NARROW_DESKTOP_SIZE,
    themes: ['light'],
  },
];
