import { TextInput, type TextInputProps } from '@mantine/core';
import { Search } from 'lucide-react';
import { useState, type JSX } from 'react';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';

interface SearchInputProps extends Pick<TextInputProps, 'w' | 'flex'> {
  label: string;
}

/** Edits the URL's `search`, which a page reads with `searchFilterSchema`. */
export function SearchInput({
  label,
  w = 280,
  flex,
}: SearchInputProps): JSX.Element {
  const [{ search }, updateFilters] = useUrlFilters(searchFilterSchema);
  // `search` follows the URL a moment later, which would drop fast keystrokes.
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <TextInput
      type="search"
      w={w}
      flex={flex}
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      value={typedText ?? search}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        updateFilters({ search: currentTarget.value });
      }}
      onBlur={() => setTypedText(null)}
    />
  );
}
