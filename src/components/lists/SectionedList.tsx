import { FlashList } from '@shopify/flash-list';
import type { JSX, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { useBottomInset } from '../layout/use-bottom-inset';
import { Divider } from './Divider';

interface ListSection<Item> {
  key: string;
  header?: ReactElement;
  items: readonly Item[];
}

type ListEntry<Item> =
  | { type: 'header'; key: string; header: ReactElement }
  | {
      type: 'item';
      key: string;
      item: Item;
      isFirst: boolean;
      isLast: boolean;
    };

interface SectionedListProps<Item> {
  sections: readonly ListSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

function listEntries<Item>(
  { key, header, items }: ListSection<Item>,
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  const itemEntries = items.map((item, index): ListEntry<Item> => ({
    type: 'item',
    key: getItemKey(item),
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return header === undefined
    ? itemEntries
    : [{ type: 'header', key, header }, ...itemEntries];
}

/** A virtualised list that fills the screen. The rows of each section look like one card. */
export function SectionedList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
}: SectionedListProps<Item>): JSX.Element {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();

  function renderEntry(entry: ListEntry<Item>): ReactElement {
    if (entry.type === 'header') {
      return <View style={styles.header}>{entry.header}</View>;
    }
    const { item, isFirst, isLast } = entry;
    return (
      <View
        style={[
          styles.item,
          isFirst && styles.firstItem,
          isLast && styles.lastItem,
          { backgroundColor: colors.surface },
        ]}
      >
        {renderItem(item)}
        {!isLast && <Divider />}
      </View>
    );
  }

  return (
    <FlashList
      data={sections.flatMap(section => listEntries(section, getItemKey))}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  header: { paddingBottom: SPACING.sm },
  item: { paddingHorizontal: SPACING.lg },
  firstItem: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    marginBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
