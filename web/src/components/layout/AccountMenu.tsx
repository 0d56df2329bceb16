import { Box, Menu, Text, UnstyledButton } from '@mantine/core';
import { Check, ChevronsUpDown, LogOut } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../../domain/schemas/primitives';
import { useProfile } from '../../../../src/hooks/use-profile';
import { updatePreferences } from '../../../../src/redux/slices/preferences-slice';
import {
  useStoreDispatch,
  useStoreSelector,
} from '../../../../src/redux/store-hooks';
import { useSignOut } from '../../hooks/use-sign-out';
import { PersonAvatar } from '../people/PersonAvatar';
import classes from './Sidebar.module.css';

const THEME_OPTIONS = ['system', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

interface OptionItemProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

function OptionItem({
  label,
  isSelected,
  onSelect,
}: OptionItemProps): JSX.Element {
  return (
    <Menu.Item
      aria-current={isSelected}
      rightSection={isSelected && <Check size={16} />}
      onClick={onSelect}
    >
      {label}
    </Menu.Item>
  );
}

export function AccountMenu(): JSX.Element {
  const { t } = useTranslation(['privacy', 'web']);
  const { user } = useProfile();
  const preferences = useStoreSelector(state => state.preferences);
  const dispatch = useStoreDispatch();
  const signOut = useSignOut();

  return (
    <Menu position="top-start" width="target" withinPortal={false}>
      <Menu.Target>
        <UnstyledButton className={classes.account}>
          <PersonAvatar name={user.name} size={34} />
          <Box flex={1} miw={0}>
            <Text fw={500} truncate>
              {user.name}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {user.email}
            </Text>
          </Box>
          <ChevronsUpDown size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('theme.title')}</Menu.Label>
        {THEME_OPTIONS.map(theme => (
          <OptionItem
            key={theme}
            label={t(`theme.${theme}`)}
            isSelected={theme === preferences.theme}
            onSelect={() => dispatch(updatePreferences({ theme }))}
          />
        ))}
        <Menu.Divider />
        <Menu.Label>{t('language.title')}</Menu.Label>
        {LANGUAGE_OPTIONS.map(language => (
          <OptionItem
            key={language}
            label={
              language === 'system'
                ? t('web:account.systemLanguage')
                : t(`language.${language}`)
            }
            isSelected={language === preferences.language}
            onSelect={() => dispatch(updatePreferences({ language }))}
          />
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<LogOut size={16} />} onClick={signOut}>
          {t('signOut.title')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
