import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberGroup } from '../../../domain/admin/members';
import { IconButton } from '../../components/buttons/IconButton';
import { Row } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';
import { SIZES, SPACING } from '../../themes/tokens';

interface MemberGroupHeaderProps {
  group: MemberGroup;
  onTeamPress: (teamId: string) => void;
}

export function MemberGroupHeader({
  group,
  onTeamPress,
}: MemberGroupHeaderProps): JSX.Element {
  const { t } = useTranslation('people');
  const { teamHours } = useProfile().settings;
  const { formatWorkHours } = useFormatters();
  const ownHours = group.kind === 'team' ? teamHours[group.team.id] : undefined;

  return (
    <Row
      style={[styles.header, group.members.length === 0 && styles.emptyGroup]}
    >
      <View style={styles.text}>
        <Typography role="heading" variant="heading" numberOfLines={2}>
          {group.kind === 'team' ? group.team.name : t(`groups.${group.kind}`)}
          <Typography
            variant="secondary"
            color="textSecondary"
          >{` · ${group.members.length}`}</Typography>
        </Typography>
        {ownHours !== undefined && (
          <Typography variant="secondary" color="textSecondary">
            {formatWorkHours(ownHours)}
          </Typography>
        )}
        {group.members.length === 0 && (
          <Typography variant="secondary" color="textSecondary">
            {t('team.empty')}
          </Typography>
        )}
      </View>
      {group.kind === 'team' && (
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          label={t('team.options', { name: group.team.name })}
          onPress={() => onTeamPress(group.team.id)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, marginBottom: -SPACING.xs },
  emptyGroup: { marginBottom: SPACING.xs },
  text: { flex: 1, paddingLeft: SPACING.xs },
});
