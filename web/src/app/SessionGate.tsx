import { useEffect, type JSX } from 'react';
import { useLanguage } from '../../../src/hooks/use-language';
import { ProfileContext } from '../../../src/hooks/use-profile';
import { useStoreSelector } from '../../../src/redux/store-hooks';
import { getAccessKey } from '../../../src/services/session/session-state';
import { Shell } from '../components/layout/Shell';
import { EmployeeNoticePage } from '../pages/auth/EmployeeNoticePage';
import { SignInPage } from '../pages/auth/SignInPage';

/** The page follows from the session, so a link still opens its page after sign-in. */
export function SessionGate(): JSX.Element | null {
  const session = useStoreSelector(state => state.services.session);
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  if (session.status === 'restoring') {
    return null;
  }
  if (session.status === 'signedOut') {
    return <SignInPage signOutFailure={session.failure} />;
  }
  return (
    <ProfileContext key={getAccessKey(session)} value={session.profile}>
      {session.profile.user.role === 'admin' ? (
        <Shell />
      ) : (
        <EmployeeNoticePage />
      )}
    </ProfileContext>
  );
}
