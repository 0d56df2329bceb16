import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  rem,
  type VariantColorsResolver,
} from '@mantine/core';
import { RADII, THEMES, TYPE_SCALE } from '../../../src/themes/tokens';
import classes from './components.module.css';

const { colors: light, tones } = THEMES.light;
const { colors: dark } = THEMES.dark;

function toHeadingStyle(variant: keyof typeof TYPE_SCALE) {
  const { fontSize, lineHeight } = TYPE_SCALE[variant];
  return { fontSize: rem(fontSize), lineHeight: rem(lineHeight) };
}

/** Gives a component whose `color` is a `Tone` the colours of that tone. */
const resolveVariantColors: VariantColorsResolver = input => {
  const colors = defaultVariantColorsResolver(input);
  const tone = input.color ?? input.theme.primaryColor;
  if (!(tone in tones)) {
    return colors;
  }
  const [fill, tint, text] = ['fill', 'tint', 'text'].map(
    name => `var(--tone-${tone}-${name})`,
  );
  switch (input.variant) {
    case 'filled':
      return {
        ...colors,
        hover: `color-mix(in srgb, ${fill}, white 18%)`,
        color: 'var(--color-on-accent)',
      };
    case 'light':
      return {
        ...colors,
        background: `${tint}`,
        hover: `color-mix(in srgb, ${tint}, ${fill} 10%)`,
        color: `${text}`,
      };
    case 'subtle':
      return { ...colors, hover: `${tint}`, color: `${text}` };
    default:
      return colors;
  }
};

export const mantineTheme = createTheme({
  fontFamily: "'Noto Sans', sans-serif",
  fontSizes: { xs: rem(12), sm: rem(14), md: rem(15), lg: rem(17) },
  fontWeights: { regular: '400', medium: '500', bold: '700' },
  headings: {
    sizes: {
      h1: toHeadingStyle('display'),
      h2: toHeadingStyle('title'),
      h3: toHeadingStyle('heading'),
    },
  },
  radius: { md: rem(RADII.input), lg: rem(RADII.card), xl: rem(RADII.sheet) },
  defaultRadius: 'md',
  primaryColor: 'accent',
  black: light.textPrimary,
  colors: {
    accent: colorsTuple(tones.accent.fill),
    warning: colorsTuple(tones.warning.fill),
    danger: colorsTuple(tones.danger.fill),
    neutral: colorsTuple(tones.neutral.fill),
    // Mantine takes its surfaces and borders from these two scales.
    gray: [
      light.surface,
      light.surfaceRaised,
      light.border,
      light.border,
      light.track,
      light.textSecondary,
      light.textSecondary,
      light.textSecondary,
      light.textPrimary,
      light.textPrimary,
    ],
    dark: [
      dark.textPrimary,
      dark.textSecondary,
      dark.textSecondary,
      dark.textSecondary,
      dark.border,
      dark.control,
      dark.surfaceRaised,
      dark.sheet,
      dark.surface,
      dark.background,
    ],
  },
  autoContrast: true,
  cursorType: 'pointer',
  respectReducedMotion: true,
  variantColorResolver: resolveVariantColors,
  components: {
    ActionIcon: {
      defaultProps: {
        radius: 'xl',
        size: 'lg',
        variant: 'subtle',
        color: 'neutral',
      },
    },
    Badge: {
      defaultProps: { variant: 'light' },
      classNames: { root: classes.badge, label: classes.badgeLabel },
    },
    Button: { defaultProps: { radius: 'xl' } },
    Input: {
      defaultProps: { variant: 'filled' },
      classNames: { input: classes.input },
    },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'description', 'error'],
      },
      classNames: { label: classes.inputLabel },
    },
    Menu: {
      defaultProps: {
        shadow: 'md',
        position: 'bottom-end',
        withInitialFocusPlaceholder: false,
      },
    },
    Modal: {
      defaultProps: { centered: true, radius: 'xl', padding: 'xl' },
      classNames: {
        content: classes.modal,
        header: classes.modalHeader,
        title: classes.modalTitle,
      },
    },
    Paper: { defaultProps: { radius: 'lg' } },
    SegmentedControl: {
      defaultProps: { radius: 'xl', withItemsBorders: false },
      classNames: {
        root: classes.segments,
        indicator: classes.segmentIndicator,
      },
    },
    Select: {
      defaultProps: { allowDeselect: false, checkIconPosition: 'right' },
    },
    Switch: { defaultProps: { size: 'md', withThumbIndicator: false } },
    Text: { defaultProps: { size: 'sm' } },
  },
});
