// Faults for reaching a screen's loading, error and refusal states.
import type { Page, Route } from 'playwright-core';
import type { CallableName } from '../../domain/api/requests';
import { EMULATOR_ADDRESSES } from '../../dev/emulators/emulator-config';

/** One callable function, or every request to Auth or to Firestore. */
type RequestTarget = CallableName | 'auth' | 'firestore';

/** Ends the fault, and lets stalled requests go on. */
type RemoveFault = () => Promise<void>;

const { authPort, firestorePort } = EMULATOR_ADDRESSES;

function matchesTarget(url: URL, target: RequestTarget): boolean {
  switch (target) {
    case 'auth':
      return Number(url.port) === authPort;
    case 'firestore':
      return Number(url.port) === firestorePort;
    default:
      return url.pathname.endsWith(`/${target}`);
  }
}

async function interceptRequests(
  page: Page,
  target: RequestTarget,
  handler: (route: Route) => unknown,
): Promise<RemoveFault> {
  const matcher = (url: URL) => matchesTarget(url, target);
  await page.route(matcher, handler);
  return () => page.unroute(matcher, handler);
}

/** Requests get no answer, so the screen stays loading. */
export function stallRequests(
  page: Page,
  target: RequestTarget,
): Promise<RemoveFault> {
  return interceptRequests(page, target, () => undefined);
}

/** Requests fail although the phone has a network. */
export function failRequests(
  page: Page,
  target: RequestTarget,
): Promise<RemoveFault> {
  return interceptRequests(page, target, route => route.abort());
}

/** Requests get a 403. A Firestore listener treats that as a lost connection; single reads do not. */
export function refuseRequests(
  page: Page,
  target: RequestTarget,
): Promise<RemoveFault> {
  return interceptRequests(page, target, route =>
    route.fulfill({
      status: 403,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { status: 'PERMISSION_DENIED', message: 'Forbidden' } },
    }),
  );
}
