import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EMPTY_LIVE_FILTER,
  type LiveFilter,
} from '../../../domain/live/live-filter';
import type { LivePerson } from '../../../domain/live/live-person';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Stack';
import { useIsOnline } from '../../hooks/use-is-online';
import { RADII, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { PeopleFilterRow } from './PeopleFilterRow';
import { PeopleList } from './PeopleList';

/** The handle and the search row. */
const COLLAPSED_HEIGHT = 76;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;

function SheetHandle(): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { colors } = useTheme();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Touchable
      aria-label={t('resizeList')}
      hitSlop={{ top: SPACING.xl }}
      onPress={() =>
        snapToIndex(
          Math.round(animatedIndex.get()) === RESTING_INDEX
            ? EXPANDED_INDEX
            : RESTING_INDEX,
        )
      }
      style={styles.handle}
    >
      <View style={[styles.handleBar, { backgroundColor: colors.track }]} />
    </Touchable>
  );
}

interface PeopleSheetProps {
  people: readonly LivePerson[];
  now: number;
  filter: LiveFilter;
  /** The expanded sheet stops this far from the top. */
  topInset: number;
  restingHeight: number;
  onFilterChange: (filter: LiveFilter) => void;
  onPersonPress: (userId: string) => void;
  onShowEveryone: () => void;
}

/** The draggable list over the map, and the map button above it. */
export function PeopleSheet({
  people,
  now,
  filter,
  topInset,
  restingHeight,
  onFilterChange,
  onPersonPress,
  onShowEveryone,
}: PeopleSheetProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const isOnline = useIsOnline();
  const [snapIndex, setSnapIndex] = useState(RESTING_INDEX);
  const snapPoints = useMemo(
    () => [
      COLLAPSED_HEIGHT,
      Math.max(restingHeight, COLLAPSED_HEIGHT + 1),
      '100%',
    ],
    [restingHeight],
  );
  const sheetHeight =
    snapIndex === RESTING_INDEX ? restingHeight : COLLAPSED_HEIGHT;

  return (
    <>
      {snapIndex !== EXPANDED_INDEX && (
        <IconButton
          icon={LocateFixed}
          variant="map"
          label={t('showEveryone')}
          onPress={onShowEveryone}
          style={[styles.button, { bottom: sheetHeight + SPACING.md }]}
        />
      )}
      <BottomSheet
        index={RESTING_INDEX}
        snapPoints={snapPoints}
        topInset={topInset}
        enableDynamicSizing={false}
        // The button moves as a snap starts. A drag that ends on a snap point has no animation.
        onAnimate={(_fromIndex, toIndex) => setSnapIndex(toIndex)}
        onChange={setSnapIndex}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        // By default the sheet is one element, which hides its rows from screen readers.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
      >
        <Column gap="sm" style={styles.controls}>
          <PeopleFilterRow filter={filter} onChange={onFilterChange} />
          {!isOnline && <Notice icon={CloudOff} message={t('offline')} />}
        </Column>
        <PeopleList
          people={people}
          now={now}
          onPersonPress={onPersonPress}
          onClearFilter={() => onFilterChange(EMPTY_LIVE_FILTER)}
        />
      </BottomSheet>
    </>
  );
}

function SheetBackground(): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.background,
        {
          backgroundColor: colors.sheet,
          borderColor: colors.border,
          boxShadow: `0 -2px 12px ${colors.shadow}`,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACING.lg },
  background: {
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    height: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleBar: { width: 40, height: 4, borderRadius: RADII.pill },
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
