import { useNavigate } from 'react-router';
import { useToastAction } from '../../../src/hooks/use-toast';
import { usePanel } from './use-panel';

/** Also leaves the page, whose URL can hold a searched name or a route for the next account to open. */
export function useSignOut(): () => void {
  const { session } = usePanel();
  const navigate = useNavigate();
  const { run } = useToastAction(async () => {
    await session.signOut();
    await navigate('/', { replace: true });
  });
  return run;
}
