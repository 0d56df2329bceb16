import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/badges/Avatar';
import { Badge } from '../../components/badges/Badge';
import { Card } from '../../components/cards/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Row } from '../../components/layout/Stack';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { TextBlock } from '../../components/text/TextBlock';
import { useProfile } from '../../hooks/use-profile';
import { DownloadDataRow } from '../privacy/DownloadDataRow';
import { DeletionSection } from './DeletionSection';
import { PreferenceSections } from './PreferenceSections';
import { SignOutRow } from './SignOutRow';

export function AccountScreen(): JSX.Element {
  const { t } = useTranslation('privacy');
  const { user, organisation } = useProfile();
  return (
    <ScrollScreen header={<StackHeader title={t('account.title')} />}>
      <Card>
        <Row>
          <Avatar name={user.name} size={60} />
          <TextBlock
            variant="heading"
            title={user.name}
            subtitle={user.email}
          />
        </Row>
        <Row isWrapping gap="sm">
          <Badge tone="accent" label={t(`account.role.${user.role}`)} />
          <Badge label={organisation.name} />
          {user.teamName !== null && <Badge label={user.teamName} />}
        </Row>
      </Card>
      <PreferenceSections />
      <ListGroup>
        {user.role === 'admin' && <DownloadDataRow />}
        <SignOutRow />
      </ListGroup>
      <DeletionSection />
    </ScrollScreen>
  );
}
