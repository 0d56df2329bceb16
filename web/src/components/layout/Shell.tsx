import { Button } from '@mantine/core';
import { CloudOff } from 'lucide-react';
import { useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { useIsOnline } from '../../../../src/hooks/use-is-online';
import classes from './Shell.module.css';
import { Sidebar } from './Sidebar';

export function Shell(): JSX.Element {
  const { t } = useTranslation('web');
  const isOnline = useIsOnline();
  const mainRef = useRef<HTMLElement>(null);
  return (
    <div className={classes.shell}>
      <aside className={classes.sidebar}>
        <Button
          className={classes.skip}
          onClick={() => mainRef.current?.focus()}
        >
          {t('skipToContent')}
        </Button>
        <Sidebar />
      </aside>
      <main ref={mainRef} tabIndex={-1} className={classes.main}>
        {!isOnline && (
          <div role="status" className={classes.offline}>
            <CloudOff size={16} />
            {t('offline')}
          </div>
        )}
        <Outlet />
      </main>
    </div>
  );
}
