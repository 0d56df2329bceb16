import {
  getFailureKind,
  type FailureKind,
} from '../services/firebase/connection-reason';
import type { Query } from './combine-queries';

type QueryView<Data> =
  | { type: 'loading' }
  | { type: 'failure'; kind: FailureKind; canRetry: boolean }
  /** `refreshFailure` says why `data` may be out of date. */
  | { type: 'data'; data: Data; refreshFailure: FailureKind | null };

/** What a screen shows for `query`. A refusal hides data that was read before it. */
export function getQueryView<Data>({
  currentData,
  error,
  isFetching,
}: Query<Data>): QueryView<Data> {
  const kind = error === undefined || isFetching ? null : getFailureKind(error);
  if (kind === 'forbidden') {
    return { type: 'failure', kind, canRetry: false };
  }
  if (currentData !== undefined) {
    return { type: 'data', data: currentData, refreshFailure: kind };
  }
  return kind === null
    ? { type: 'loading' }
    : { type: 'failure', kind, canRetry: true };
}
