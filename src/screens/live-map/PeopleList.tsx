import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LivePerson } from '../../../domain/live/live-person';
import { PillButton } from '../../components/buttons/PillButton';
import { Column } from '../../components/layout/Stack';
import { Divider } from '../../components/lists/Divider';
import { Typography } from '../../components/text/Typography';
import { SIZES, SPACING } from '../../themes/tokens';
import { PersonRow } from './PersonRow';

interface PeopleListProps {
  people: readonly LivePerson[];
  now: number;
  onPersonPress: (userId: string) => void;
  onClearFilter: () => void;
}

function RowSeparator(): JSX.Element {
  return (
    <View style={styles.separator}>
      <Divider />
    </View>
  );
}

export function PeopleList({
  people,
  now,
  onPersonPress,
  onClearFilter,
}: PeopleListProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { height: windowHeight } = useWindowDimensions();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const renderRow = useCallback(
    ({ item }: { item: LivePerson }) => (
      <PersonRow person={item} now={now} onPress={onPersonPress} />
    ),
    [now, onPersonPress],
  );

  return (
    <FlashList
      data={people}
      // The sheet has no height until its first layout, and an unbounded list renders every row.
      style={{ maxHeight: windowHeight }}
      keyExtractor={person => person.user.id}
      renderItem={renderRow}
      renderScrollComponent={SheetScrollView}
      ItemSeparatorComponent={RowSeparator}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <Column gap="xs" style={styles.noMatches}>
          <Typography role="heading" variant="heading" align="center">
            {t('noMatches.title')}
          </Typography>
          <Typography color="textSecondary" align="center">
            {t('noMatches.message')}
          </Typography>
          <PillButton
            variant="link"
            label={t('noMatches.action')}
            onPress={onClearFilter}
          />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  separator: {
    paddingLeft: SPACING.lg + SIZES.touchTarget + SPACING.md,
    paddingRight: SPACING.lg,
  },
  noMatches: { padding: SPACING.lg },
});
