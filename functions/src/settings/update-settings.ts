import { isDeepStrictEqual } from 'node:util';
import { listWidenedTerms } from '../../../domain/consent/widened-terms';
import type {
  EditableSettings,
  Settings,
} from '../../../domain/schemas/settings';
import type { User } from '../../../domain/schemas/user';
import { readSettings } from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import type { Server } from '../platform/server';
import { readNextRevisionTimes, writeSettings } from './write-settings';

function reviseSettings(
  server: Server,
  caller: User,
  getNextSettings: (current: Settings) => Settings,
): Promise<void> {
  return runOrganisationTransaction(server, caller, async scope => {
    const current = await readSettings(scope);
    const next = getNextSettings(current);
    if (!isDeepStrictEqual(next, current)) {
      const now = server.getTime();
      const times = await readNextRevisionTimes(scope, now, next, null);
      writeSettings(scope, next, times);
    }
  });
}

function raiseConsentVersion(settings: Settings): Settings {
  return { ...settings, consentVersion: settings.consentVersion + 1 };
}

/** A change that collects more than people agreed to asks everyone for consent again. */
export function updateSettings(
  server: Server,
  caller: User,
  edited: EditableSettings,
): Promise<void> {
  return reviseSettings(server, caller, current => {
    const next = { ...current, ...edited };
    return listWidenedTerms(current, next).length > 0
      ? raiseConsentVersion(next)
      : next;
  });
}

export function requestReconsent(server: Server, caller: User): Promise<void> {
  return reviseSettings(server, caller, raiseConsentVersion);
}
