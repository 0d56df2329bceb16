import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonVariant } from './IconButton';

interface BackButtonProps {
  variant?: IconButtonVariant;
}

export function BackButton({ variant }: BackButtonProps): JSX.Element {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
