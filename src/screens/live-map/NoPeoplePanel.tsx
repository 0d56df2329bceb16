import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import type { Query } from '../../hooks/combine-queries';
import { RADII, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

const SKELETON_HEIGHTS = [44, 56, 56, 56];

interface NoPeoplePanelProps {
  query: Query<unknown>;
  onInvite: () => void;
}

/** Stands in the sheet's place while people load, fail to load or have not joined yet. */
export function NoPeoplePanel({
  query,
  onInvite,
}: NoPeoplePanelProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.panel,
        {
          backgroundColor: colors.sheet,
          boxShadow: `0 -2px 12px ${colors.shadow}`,
        },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS} hasGutters>
          {() => (
            <EmptyState
              icon={UserPlus}
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <PillButton
                icon={Plus}
                label={t('empty.action')}
                onPress={onInvite}
              />
            </EmptyState>
          )}
        </QueryState>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '75%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  content: { paddingVertical: SPACING.sm },
});
