import { Box, Group, Text, Title } from '@mantine/core';
import type { JSX, ReactNode } from 'react';
import { DocumentTitle } from './DocumentTitle';
import classes from './Page.module.css';

interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  /** Stands before the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  description,
  leading,
  actions,
}: PageHeaderProps): JSX.Element {
  return (
    <Group wrap="nowrap" mih={36}>
      <DocumentTitle title={title} />
      {leading}
      <Box flex={1} miw={0}>
        <Title order={1} lineClamp={2}>
          {title}
        </Title>
        {description && (
          <Text component="div" c="dimmed" mt={4}>
            {description}
          </Text>
        )}
      </Box>
      {actions && (
        <Group gap="xs" wrap="nowrap" className={classes.actions}>
          {actions}
        </Group>
      )}
    </Group>
  );
}

/** A column as high as the window. A `DataTable` in it scrolls by itself; other content scrolls the page. */
export function Page({
  children,
  ...header
}: PageHeaderProps & { children: ReactNode }): JSX.Element {
  return (
    <div className={classes.scroller}>
      <div className={classes.page}>
        <PageHeader {...header} />
        {children}
      </div>
    </div>
  );
}

/** A side panel and a map that fills the rest of the window. */
export function MapPage({
  panel,
  children,
}: {
  panel: ReactNode;
  children: ReactNode;
}): JSX.Element {
  return (
    <div className={classes.mapPage}>
      <div className={classes.panel}>{panel}</div>
      {children}
    </div>
  );
}
