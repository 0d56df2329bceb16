import { Anchor, Box, Group, Text } from '@mantine/core';
import type { JSX } from 'react';
import { Link } from 'react-router';
import type { LiveState } from '../../../../domain/live/live-person';
import { PersonAvatar } from './PersonAvatar';

interface PersonCellProps {
  name: string;
  /** Where the name links to. */
  path: string;
  detail?: string | null;
  state?: LiveState;
}

export function PersonCell({
  name,
  path,
  detail,
  state,
}: PersonCellProps): JSX.Element {
  return (
    <Group gap="sm" wrap="nowrap">
      <PersonAvatar name={name} state={state} />
      <Box miw={0}>
        <Anchor
          component={Link}
          to={path}
          title={name}
          display="block"
          size="sm"
          fw={500}
          c="inherit"
          truncate
        >
          {name}
        </Anchor>
        {detail && (
          <Text size="xs" c="dimmed" truncate>
            {detail}
          </Text>
        )}
      </Box>
    </Group>
  );
}
