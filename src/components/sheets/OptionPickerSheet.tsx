import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../../domain/text-search';
import { useTheme } from '../../themes/use-theme';
import { Touchable } from '../buttons/Touchable';
import { NoMatches } from '../feedback/NoMatches';
import { SearchField } from '../inputs/SearchField';
import { Divider } from '../lists/Divider';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { ModalSheet } from './ModalSheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionRowProps {
  option: PickerOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({
  option,
  isSelected,
  onPress,
}: OptionRowProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={option.label}
        subtitle={option.description}
        trailing={isSelected && <Check size={20} color={colors.accentText} />}
      />
    </Touchable>
  );
}

interface SearchableOptionsProps<Value> {
  options: readonly PickerOption<Value>[];
  renderOption: (option: PickerOption<Value>) => JSX.Element;
}

function SearchableOptions<Value>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>): JSX.Element {
  const { t } = useTranslation('common');
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label, description = '' }) =>
    matchesSearch(`${label} ${description}`, searchText),
  );
  return (
    <>
      <SearchField
        label={t('search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoMatches />}
      />
    </>
  );
}

interface OptionPickerSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly PickerOption<Value>[];
  value?: Value;
  /** Runs after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A long list of options is searchable and virtualised. */
export function OptionPickerSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionPickerSheetProps<Value>): JSX.Element {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function renderOption(option: PickerOption<Value>): JSX.Element {
    return (
      <OptionRow
        key={String(option.value)}
        option={option}
        isSelected={option.value === value}
        onPress={() => {
          sheetProps.onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  return (
    <ModalSheet {...sheetProps} hasList={isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <ListGroup isPlain>{options.map(renderOption)}</ListGroup>
      )}
    </ModalSheet>
  );
}
