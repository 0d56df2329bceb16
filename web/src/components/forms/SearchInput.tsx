import { TextInput, type TextInputProps } from '@mantine/core';
import { Search } from 'lucide-react';
import { useState, type JSX } from 'react';

interface SearchInputProps extends Pick<TextInputProps, 'w' | 'flex'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({
  label,
  value,
  onChange,
  w = 280,
  flex,
}: SearchInputProps): JSX.Element {
  // `value` follows the URL a moment later, which would drop fast keystrokes.
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <TextInput
      type="search"
      w={w}
      flex={flex}
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      value={typedText ?? value}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        onChange(currentTarget.value);
      }}
      onBlur={() => setTypedText(null)}
    />
  );
}
