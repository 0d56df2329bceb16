import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { getInviteStatus } from '../../../domain/admin/invite-status';
import { formatInviteCode, type Invite } from '../../../domain/schemas/invite';
import { IconCircle } from '../../components/badges/IconCircle';
import { PillButton } from '../../components/buttons/PillButton';
import { ScreenEmptyState } from '../../components/feedback/ScreenEmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { ListRow } from '../../components/lists/ListRow';
import { SectionedList } from '../../components/lists/SectionedList';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { useGetOpenInvitesQuery } from '../../redux/endpoints/people-endpoints';
import { OpenInviteSheet } from './OpenInviteSheet';

interface InviteListProps {
  onInvite: () => void;
}

export function InviteList({ onInvite }: InviteListProps): JSX.Element {
  const { t } = useTranslation('people');
  const { formatDateOf } = useFormatters();
  const now = useNow();
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);
  const query = useGetOpenInvitesQuery();

  function renderInvite(invite: Invite): JSX.Element {
    const isExpired = getInviteStatus(invite, null, now) === 'expired';
    const expiry = t(isExpired ? 'invite.expiredOn' : 'invite.expiresOn', {
      date: formatDateOf(invite.expiresAt, 'dayMonth'),
    });
    return (
      <ListRow
        leading={
          <IconCircle
            icon={isExpired ? MailX : Mail}
            tone={isExpired ? 'warning' : 'accent'}
          />
        }
        title={invite.email}
        subtitle={`${formatInviteCode(invite.code)} · ${expiry}`}
        onPress={() => setOpenInvite(invite)}
      />
    );
  }

  return (
    <>
      <QueryState query={query} hasGutters>
        {invites =>
          invites.length === 0 ? (
            <ScreenEmptyState
              icon={Mail}
              title={t('invite.empty.title')}
              message={t('invite.empty.message')}
            >
              <PillButton
                icon={Plus}
                label={t('invite.title')}
                onPress={onInvite}
              />
            </ScreenEmptyState>
          ) : (
            <SectionedList
              sections={[{ key: 'invites', items: invites }]}
              getItemKey={invite => invite.code}
              renderItem={renderInvite}
            />
          )
        }
      </QueryState>
      {openInvite !== null && (
        <OpenInviteSheet
          invite={openInvite}
          onClose={() => setOpenInvite(null)}
        />
      )}
    </>
  );
}
