import { useColorScheme } from '@mantine/hooks';
import { useStoreSelector } from '../../../src/redux/store-hooks';
import { THEMES, type Theme } from '../../../src/themes/tokens';

/** The tokens in use, for what CSS cannot style, such as map layers. */
export function usePanelTheme(): Theme {
  const preference = useStoreSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme('light', {
    getInitialValueInEffect: false,
  });
  return THEMES[preference === 'system' ? systemScheme : preference];
}
