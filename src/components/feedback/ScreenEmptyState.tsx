import type { ComponentProps, JSX } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';

/** An EmptyState that fills a screen without a scroll view, and scrolls when large text overflows. */
export function ScreenEmptyState(
  props: ComponentProps<typeof EmptyState>,
): JSX.Element {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
