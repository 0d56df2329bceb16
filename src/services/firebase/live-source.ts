import {
  doc,
  collection,
  onSnapshot,
  query,
  type QueryConstraint,
} from 'firebase/firestore';
import { DomainError } from '../../../domain/errors';
import {
  getCollectionSchema,
  type CollectionName,
  type DocumentOf,
} from '../../../domain/schemas/collections';
import type { CrashReporter } from '../device/device';
import type { Unsubscribe } from '../observable';
import type { FirebaseClient } from './firebase-client';

/**
 * Data that a listener keeps current. It emits only what the server has
 * confirmed, so an empty cache while offline never reads as "no data". Values
 * can follow an error.
 */
export type LiveSource<Value> = (
  onValue: (value: Value) => void,
  onError: (error: unknown) => void,
) => Unsubscribe;

export interface ListenerDependencies {
  firebase: FirebaseClient;
  crashReporter: CrashReporter;
}

const FIRST_VALUE_TIMEOUT_MS = 20_000;
const FIRST_RESTART_DELAY_MS = 1_000;
const MAX_RESTART_DELAY_MS = 30_000;

// Without this, a snapshot that only changes `fromCache` is not delivered.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** A malformed document is reported and left out, so that it cannot blank a screen. */
function parseDocument<Name extends CollectionName>(
  crashReporter: CrashReporter,
  name: Name,
  data: unknown,
): DocumentOf<Name> | undefined {
  const result = getCollectionSchema(name).safeParse(data);
  if (!result.success) {
    crashReporter.recordError(result.error, `parse ${name} document`);
  }
  return result.data;
}

/** Firestore ends a listener at its first error. This reports the error and starts another, with a backoff. */
export function restartAfterError<Value>(
  source: LiveSource<Value>,
): LiveSource<Value> {
  return (onValue, onError) => {
    let delayMs = FIRST_RESTART_DELAY_MS;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe = source(handleValue, handleError);

    function handleValue(value: Value): void {
      delayMs = FIRST_RESTART_DELAY_MS;
      onValue(value);
    }

    function handleError(error: unknown): void {
      timer = setTimeout(() => {
        unsubscribe = source(handleValue, handleError);
      }, delayMs);
      delayMs = Math.min(2 * delayMs, MAX_RESTART_DELAY_MS);
      // Last, because it may unsubscribe, which must cancel the timer.
      onError(error);
    }

    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}

export function createQuerySource<Name extends CollectionName>(
  { firebase, crashReporter }: ListenerDependencies,
  name: Name,
  constraints: QueryConstraint[],
): LiveSource<DocumentOf<Name>[]> {
  return restartAfterError((onValue, onError) => {
    // Only changed documents are parsed again.
    const documentsById = new Map<string, DocumentOf<Name> | undefined>();
    return onSnapshot(
      query(collection(firebase.firestore, name), ...constraints),
      LISTEN_OPTIONS,
      snapshot => {
        for (const { type, doc: changed } of snapshot.docChanges()) {
          if (type === 'removed') {
            documentsById.delete(changed.id);
          } else {
            documentsById.set(
              changed.id,
              parseDocument(crashReporter, name, changed.data()),
            );
          }
        }
        if (!snapshot.metadata.fromCache) {
          onValue(
            snapshot.docs
              .map(({ id }) => documentsById.get(id))
              .filter(document => document !== undefined),
          );
        }
      },
      onError,
    );
  });
}

/** Emits null when the document does not exist. */
export function createDocumentSource<Name extends CollectionName>(
  { firebase, crashReporter }: ListenerDependencies,
  name: Name,
  id: string,
): LiveSource<DocumentOf<Name> | null> {
  return restartAfterError((onValue, onError) =>
    onSnapshot(
      doc(firebase.firestore, name, id),
      LISTEN_OPTIONS,
      snapshot => {
        if (snapshot.metadata.fromCache) {
          return;
        }
        const document = snapshot.exists()
          ? parseDocument(crashReporter, name, snapshot.data())
          : null;
        if (document !== undefined) {
          onValue(document);
        }
      },
      onError,
    ),
  );
}

export function mapSource<Input, Output>(
  source: LiveSource<Input>,
  transform: (value: Input) => Output,
): LiveSource<Output> {
  return (onValue, onError) =>
    source(value => onValue(transform(value)), onError);
}

/** Fails when the server has not answered in time. The listener stays, so a late answer still arrives. */
export function limitFirstValueDelay<Value>(
  source: LiveSource<Value>,
): LiveSource<Value> {
  return (onValue, onError) => {
    const timer = setTimeout(
      () => onError(new DomainError('unreachable')),
      FIRST_VALUE_TIMEOUT_MS,
    );
    const unsubscribe = source(value => {
      clearTimeout(timer);
      onValue(value);
    }, onError);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}

/**
 * The items of every source, in order. Each starts when the one before has
 * answered, so that a large result arrives in parts with a timeout each.
 */
export function concatSources<Item>(
  sources: LiveSource<Item[]>[],
): LiveSource<Item[]> {
  return (onValue, onError) => {
    const parts: Item[][] = [];
    const unsubscribes: Unsubscribe[] = [];

    function advance(): void {
      const index = parts.length;
      const source = sources[index];
      if (source === undefined) {
        onValue(parts.flat());
      } else if (index === unsubscribes.length) {
        const unsubscribe = source(items => {
          parts[index] = items;
          advance();
        }, onError);
        unsubscribes.push(unsubscribe);
      }
    }

    advance();
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  };
}

export function readFirstValue<Value>(
  source: LiveSource<Value>,
): Promise<Value> {
  let unsubscribe: Unsubscribe;
  return new Promise<Value>((resolve, reject) => {
    unsubscribe = source(resolve, reject);
  }).finally(() => unsubscribe());
}
