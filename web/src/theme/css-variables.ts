import type { CSSVariablesResolver } from '@mantine/core';
import { THEMES, type Theme } from '../../../src/themes/tokens';

type Variables = Record<string, string>;

/** Each token as `--color-surface-raised`, `--map-land` or `--tone-danger-tint`. */
function createTokenVariables(prefix: string, tokens: object): Variables {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      `--${prefix}-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      String(value),
    ]),
  );
}

function createSchemeVariables({ colors, mapColors, tones }: Theme): Variables {
  const toneVariables = Object.entries(tones).flatMap(([tone, toneColors]) => [
    ...Object.entries(createTokenVariables(`tone-${tone}`, toneColors)),
    [`--mantine-color-${tone}-text`, toneColors.text] as const,
  ]);
  return {
    ...createTokenVariables('color', colors),
    ...createTokenVariables('map', mapColors),
    ...Object.fromEntries(toneVariables),
    '--mantine-color-body': colors.background,
    '--mantine-color-text': colors.textPrimary,
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-placeholder': colors.textSecondary,
    '--mantine-color-error': colors.danger,
    '--mantine-color-anchor': colors.accentText,
    '--mantine-color-default': colors.control,
    '--mantine-color-default-color': colors.textPrimary,
    '--mantine-color-default-border': colors.border,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: createSchemeVariables(THEMES.light),
  dark: createSchemeVariables(THEMES.dark),
});
