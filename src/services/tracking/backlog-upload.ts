import type { Profile } from '../session/session-state';
import type { EngineContext } from './engine-context';
import { createEngineSync } from './engine-sync';
import { applyProfileRestrictions } from './restrictions';

export type BacklogUpload = ReturnType<typeof createBacklogUpload>;

/** Uploads what an admin recorded as an employee and has not sent. It reads no location. */
export function createBacklogUpload(context: EngineContext) {
  const { storage } = context;
  // No screen shows an admin's synced points.
  const sync = createEngineSync(context, () =>
    storage.queue.purgeSynced(Infinity),
  );

  return {
    context,
    update(profile: Profile): void {
      context.profile = profile;
      applyProfileRestrictions(storage, profile);
      void sync.purgeRejected();
      sync.schedule();
    },
    dispose: () => sync.dispose(),
  };
}
