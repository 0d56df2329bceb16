import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isBatteryLow, type LiveState } from '../../../domain/live/live-person';
import type { User } from '../../../domain/schemas/user';
import { Avatar } from '../../components/badges/Avatar';
import { Badge } from '../../components/badges/Badge';
import { MOTION_APPEARANCES } from '../../components/badges/motion-status';
import { BackButton } from '../../components/buttons/BackButton';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Stack';
import { TextBlock } from '../../components/text/TextBlock';
import { useConsentSummary } from '../../hooks/use-consent-summary';
import { useFormatters } from '../../hooks/use-formatters';
import { useLivePeople } from '../../hooks/use-live-people';
import { useMemberDescription } from '../../hooks/use-member-description';
import { useNow } from '../../hooks/use-now';
import { CONSENT_STATUS_TONES } from '../../themes/status-tones';
import { SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { CONSENT_ICONS } from '../people/ConsentBadge';
import { ConsentRecordSheet } from '../people/ConsentRecordSheet';
import { useShareDataExport } from '../privacy/use-share-data-export';
import { MemberMenuSheet } from './MemberMenuSheet';

interface MemberProps {
  member: User;
}

function ConsentSummary({ member }: MemberProps): JSX.Element | null {
  const [isOpen, setIsOpen] = useState(false);
  const summary = useConsentSummary(member);

  if (summary === undefined) {
    return null;
  }
  const { consent, status, label } = summary;
  const icon = CONSENT_ICONS[status];
  if (consent === null) {
    return <Badge icon={icon} label={label} />;
  }
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.consentTarget}>
        <Badge
          icon={icon}
          tone={status === 'given' ? 'neutral' : CONSENT_STATUS_TONES[status]}
          label={label}
        />
      </Touchable>
      {isOpen && (
        <ConsentRecordSheet
          record={{ user: member, consent, status }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function StateBadge({
  state,
  label,
}: {
  state: LiveState | undefined;
  label: string;
}): JSX.Element {
  const { tones } = useTheme();
  if (state === undefined) {
    return <Badge label={label} />;
  }
  const { icon: Icon, tone } = MOTION_APPEARANCES[state];
  const { text } = tones[tone];
  return (
    <Badge
      tone={tone}
      leading={<Icon size={12} color={text} fill={text} />}
      label={label}
    />
  );
}

function BatteryBadge({ percent }: { percent: number }): JSX.Element {
  const { t } = useTranslation('liveMap');
  const isLow = isBatteryLow(percent);
  return (
    <View accessible role="img" aria-label={t('battery', { percent })}>
      <Badge
        icon={isLow ? BatteryLow : BatteryMedium}
        tone={isLow ? 'danger' : 'neutral'}
        label={`${percent}%`}
      />
    </View>
  );
}

/** Who the member is, what their phone last reported, their consent, and the menu. */
export function MemberHeader({
  member,
  hasBadges,
}: MemberProps & { hasBadges: boolean }): JSX.Element {
  const { t } = useTranslation(['people', 'liveMap']);
  const { formatLastSeen } = useFormatters();
  const describeMember = useMemberDescription();
  const now = useNow();
  const livePerson = useLivePeople(now).currentData?.find(
    ({ user }) => user.id === member.id,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const dataExport = useShareDataExport();

  const { state, lastSeenAt = null, battery = null } = livePerson ?? {};
  const subtitleParts = [
    member.teamName,
    lastSeenAt === null
      ? null
      : t('liveMap:lastSeen', { time: formatLastSeen(lastSeenAt, now) }),
  ];

  return (
    <>
      <Row gap="xs" style={styles.header}>
        <BackButton />
        <Row style={styles.identity}>
          <Avatar name={member.name} status={state} size={48} />
          <TextBlock
            isHeading
            variant="title"
            numberOfLines={1}
            title={member.name}
            subtitle={
              subtitleParts.filter(part => part !== null).join(' · ') ||
              member.email
            }
          />
        </Row>
        <IconButton
          icon={EllipsisVertical}
          label={t('detail.options', { name: member.name })}
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      {(hasBadges || dataExport.isPending) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.badgeScroll}
        >
          <Row gap="sm" style={styles.badges}>
            <StateBadge
              state={state}
              label={describeMember(member, livePerson)}
            />
            {dataExport.isPending && (
              <Badge
                icon={Download}
                tone="accent"
                label={t('detail.preparingData')}
              />
            )}
            {battery !== null && <BatteryBadge percent={battery} />}
            {member.role === 'employee' && <ConsentSummary member={member} />}
          </Row>
        </ScrollView>
      )}
      {isMenuOpen && (
        <MemberMenuSheet
          member={member}
          onDownloadData={() => dataExport.run(member.id)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  identity: { flex: 1 },
  badgeScroll: { flexGrow: 0, flexShrink: 0 },
  badges: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  consentTarget: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
