import { useState, type JSX, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Column } from './Stack';
import { Screen } from './Screen';
import { useBottomInset } from './use-bottom-inset';

const SCROLL_THROTTLE_MS = 16;

interface ScrollScreenProps {
  header?: ReactNode;
  /** A map or artwork that starts under the status bar and scrolls with the content. */
  hero?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScrollScreen({
  header,
  hero,
  footer,
  contentStyle,
  children,
}: ScrollScreenProps): JSX.Element {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasHero = hero !== undefined;
  const hasFooter = footer !== undefined;
  return (
    <Screen isFullBleed={hasHero}>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SPACING.sm)
        }
        contentContainerStyle={styles.scrollContent}
      >
        {hero}
        <Column
          gap="lg"
          style={[
            styles.content,
            { paddingBottom: hasFooter ? SPACING.md : bottomInset },
            contentStyle,
          ]}
        >
          {children}
        </Column>
      </ScrollView>
      {hasHero && isScrolled && (
        <View
          style={[
            styles.statusBarCover,
            {
              height: top,
              backgroundColor: colors.background,
            },
          ]}
        />
      )}
      {hasFooter && (
        <Column style={[styles.footer, { paddingBottom: bottomInset }]}>
          {footer}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  statusBarCover: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
