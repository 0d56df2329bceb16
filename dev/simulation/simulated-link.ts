// One phone's connection to the simulated server, with its faults and a request log.
import { DomainError } from '../../domain/errors';
import { observeValue } from '../../src/services/observable';
import type { ProfileScope } from '../../src/services/session/session-contract';
import type { Profile } from '../../src/services/session/session-state';
import type { CreateSyncGateway } from '../../src/services/sync/sync-gateway';
import type { SimulatedServer } from './simulated-server';

/** With `responseLost` the server applies the request, and with `hung` it never sees it. */
type LinkFault = 'none' | 'unreachable' | 'hung' | 'responseLost';

interface LoggedRequest {
  kind: 'batch' | 'record' | 'consent' | 'profile' | 'userAndSettings' | 'read';
  time: number;
  pointCount: number;
}

let idCount = 0;

export function createSimulatedLink(
  server: SimulatedServer,
  getServerTime: () => number,
) {
  const requests: LoggedRequest[] = [];
  let fault: LinkFault = 'none';

  async function send<Result>(
    kind: LoggedRequest['kind'],
    handle: (now: number) => Result,
    pointCount = 0,
  ): Promise<Result> {
    const time = getServerTime();
    requests.push({ kind, time, pointCount });
    if (fault === 'hung') {
      await new Promise(() => {});
    }
    if (fault === 'none') {
      return handle(time);
    }
    if (fault === 'responseLost') {
      await Promise.allSettled([Promise.resolve(time).then(handle)]);
    }
    throw new DomainError('unreachable');
  }

  const createGateway: CreateSyncGateway = ({ id: userId }) => {
    const listSessions = (workDate: string) =>
      server
        .listSessions()
        .filter(item => item.userId === userId && item.workDate === workDate);
    return {
      createId: () => `id${String((idCount += 1)).padStart(18, '0')}`,
      writeConsent: consent =>
        send('consent', now => server.writeConsent(consent, now)),
      writeRecord: record =>
        send('record', now => server.writeRecord(userId, record, now)),
      writeBatch: (points, status) =>
        send(
          'batch',
          now => server.writeBatch(points, status, now),
          points.length,
        ),
      writeBatchKeepingStatus: points =>
        send(
          'batch',
          now => server.writePoints(userId, points, now),
          points.length,
        ),
      readStatusDeviceId: () =>
        send('read', () => server.statuses.get(userId)?.deviceId ?? null),
      readConsent: id =>
        send('read', () => server.data.consents.get(id) ?? null),
      readServerTime: () => send('read', now => now),
      readSessions: workDate => send('read', () => listSessions(workDate)),
      createSessionSource: workDate => onValue =>
        observeValue(server.sessions, () => onValue(listSessions(workDate))),
    };
  };

  return {
    createGateway,
    requests,
    /** As the session service does, it keeps the parts of `current` that are outside `scope`. */
    async readProfile(current: Profile, scope: ProfileScope): Promise<Profile> {
      const kind = scope === 'all' ? 'profile' : scope;
      const profile = await send(kind, () =>
        server.readProfile(current.user.id),
      );
      const { user, settings } = profile;
      return scope === 'all' ? profile : { ...current, user, settings };
    },
    setFault: (nextFault: LinkFault) => {
      fault = nextFault;
    },
  };
}
