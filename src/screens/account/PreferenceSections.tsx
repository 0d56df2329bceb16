import Languages from 'lucide-react-native/icons/languages';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../domain/schemas/primitives';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Section } from '../../components/layout/Section';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { OptionPickerSheet } from '../../components/sheets/OptionPickerSheet';
import { updatePreferences } from '../../redux/slices/preferences-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export function PreferenceSections(): JSX.Element {
  const { t } = useTranslation('privacy');
  const dispatch = useStoreDispatch();
  const { theme, language } = useStoreSelector(state => state.preferences);
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);

  return (
    <>
      <Section title={t('theme.title')}>
        <SegmentedControl
          label={t('theme.title')}
          options={THEME_PREFERENCES.map(value => ({
            value,
            label: t(`theme.${value}`),
          }))}
          value={theme}
          onChange={value => dispatch(updatePreferences({ theme: value }))}
        />
      </Section>
      <ListGroup>
        <ListRow
          icon={Languages}
          title={t('language.title')}
          value={t(`language.${language}`)}
          onPress={() => setIsPickingLanguage(true)}
        />
      </ListGroup>
      <OptionPickerSheet
        isVisible={isPickingLanguage}
        title={t('language.title')}
        options={LANGUAGE_PREFERENCES.map(value => ({
          value,
          label: t(`language.${value}`),
        }))}
        value={language}
        onSelect={value => dispatch(updatePreferences({ language: value }))}
        onClose={() => setIsPickingLanguage(false)}
      />
    </>
  );
}
