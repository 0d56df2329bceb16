import type { JSX, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../themes/use-theme';

interface ScreenProps {
  /** Lets a map or artwork extend under the status bar. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** A screen that does not scroll itself, for lists and maps. */
export function Screen({
  isFullBleed = false,
  children,
}: ScreenProps): JSX.Element {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Android does not resize an edge-to-edge window, so both platforms pad.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: isFullBleed ? 0 : insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
