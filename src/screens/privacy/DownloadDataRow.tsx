import Download from 'lucide-react-native/icons/download';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/lists/ListRow';
import { useProfile } from '../../hooks/use-profile';
import { useTheme } from '../../themes/use-theme';
import { useShareDataExport } from './use-share-data-export';

export function DownloadDataRow(): JSX.Element {
  const { t } = useTranslation('privacy');
  const { colors } = useTheme();
  const { user } = useProfile();
  const { run, isPending } = useShareDataExport();
  return (
    <ListRow
      icon={Download}
      title={t('download.title')}
      subtitle={t(isPending ? 'download.pending' : 'download.subtitle')}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : undefined
      }
      onPress={() => run(user.id)}
    />
  );
}
