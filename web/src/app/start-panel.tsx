// Mantine's styles come first, so that the panel's own override them.
import '@mantine/core/styles.css';
import '../theme/global.css';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createHashRouter, RouterProvider } from 'react-router';
import { PersistGate } from 'redux-persist/integration/react';
import logoUrl from '../../../assets/logo.svg';
import {
  createCoreRuntime,
  type CoreRuntime,
} from '../../../src/runtime/core-runtime';
import { ToastProvider } from '../components/feedback/ToastProvider';
import { PanelContext } from '../hooks/use-panel';
import { addPanelText } from '../i18n/panel-text';
import { PanelThemeProvider } from '../theme/PanelThemeProvider';
import { createBrowserDevice } from './browser-device';
import type { PanelConfig } from './panel-config';
import { routes } from './routes';

/** Starts the shared services and renders the panel into the page's `#root`. */
export function startPanel({ firebase, baseMap }: PanelConfig): CoreRuntime {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('The page has no element with the id "root"');
  }
  const runtime = createCoreRuntime(createBrowserDevice(), {
    ...firebase,
    authPersistence: browserLocalPersistence,
  });
  const { session, store, persistor, i18n } = runtime;
  addPanelText(i18n);
  // The route is in the fragment, so a reload needs no rewrite rule on the host.
  const router = createHashRouter(routes);

  createRoot(container).render(
    <PanelContext value={{ session, baseMap }}>
      <link rel="icon" href={logoUrl} />
      <I18nextProvider i18n={i18n}>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <PanelThemeProvider>
              <ToastProvider>
                <RouterProvider router={router} />
              </ToastProvider>
            </PanelThemeProvider>
          </PersistGate>
        </Provider>
      </I18nextProvider>
    </PanelContext>,
  );
  return runtime;
}
