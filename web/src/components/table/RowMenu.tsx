import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import type { JSX } from 'react';

interface RowMenuItem {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onClick: () => void;
}

interface RowMenuProps {
  label: string;
  items: RowMenuItem[];
  /** Replaces the ellipsis button. */
  button?: JSX.Element;
}

export function RowMenu({ label, items, button }: RowMenuProps): JSX.Element {
  return (
    <Menu>
      <Menu.Target>
        {button ?? (
          <ActionIcon aria-label={label} style={{ verticalAlign: 'middle' }}>
            <Ellipsis size={18} />
          </ActionIcon>
        )}
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {items.map(({ icon: Icon, isDestructive, ...item }) => (
          <Menu.Item
            key={item.label}
            c={isDestructive ? 'danger' : undefined}
            leftSection={<Icon size={16} />}
            onClick={item.onClick}
          >
            {item.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
