import { useDocumentTitle } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

export function DocumentTitle({ title }: { title: string }): null {
  const { t } = useTranslation('auth');
  useDocumentTitle(`${title} · ${t('productName')}`);
  return null;
}
