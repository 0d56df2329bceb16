import {
  concatSources,
  limitFirstValueDelay,
  readFirstValue,
  restartAfterError,
} from './live-source';

function createManualSource() {
  const unsubscribe = jest.fn();
  const source = jest.fn(() => unsubscribe);
  return {
    source,
    unsubscribe,
    emit: value => source.mock.lastCall[0](value),
    fail: () => source.mock.lastCall[1](new Error('denied')),
  };
}

describe('concatSources', () => {
  function subscribeToTwoSources() {
    const [first, second] = [createManualSource(), createManualSource()];
    const onValue = jest.fn();
    const unsubscribe = concatSources([first.source, second.source])(
      onValue,
      jest.fn(),
    );
    return { first, second, onValue, unsubscribe };
  }

  test('starts a source once, after the one before has answered', () => {
    const { first, second } = subscribeToTwoSources();
    expect(second.source).not.toHaveBeenCalled();

    first.emit(['a']);
    first.emit(['b']);

    expect(second.source).toHaveBeenCalledTimes(1);
  });

  test('emits only complete results, and again on each change', () => {
    const { first, second, onValue } = subscribeToTwoSources();

    first.emit(['a']);
    second.emit(['b']);
    first.emit(['c']);

    expect(onValue.mock.calls).toEqual([[['a', 'b']], [['c', 'b']]]);
  });

  test('stops every started source', () => {
    const { first, second, unsubscribe } = subscribeToTwoSources();
    first.emit([]);

    unsubscribe();

    expect(first.unsubscribe).toHaveBeenCalled();
    expect(second.unsubscribe).toHaveBeenCalled();
  });

  test('of no sources is an empty list', async () => {
    expect(await readFirstValue(concatSources([]))).toEqual([]);
  });
});

describe('limitFirstValueDelay', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('fails as unreachable when the server never answers', async () => {
    const result = readFirstValue(
      limitFirstValueDelay(createManualSource().source),
    );

    jest.runAllTimers();

    await expect(result).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('does not fail after an answer', () => {
    const { source, emit } = createManualSource();
    const onError = jest.fn();
    limitFirstValueDelay(source)(jest.fn(), onError);

    emit([]);
    jest.runAllTimers();

    expect(onError).not.toHaveBeenCalled();
  });
});

describe('restartAfterError', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => jest.useRealTimers());

  function measureRestartDelayMs(fail: () => void): number {
    const start = Date.now();
    fail();
    jest.runAllTimers();
    return Date.now() - start;
  }

  test('doubles the delay from 1 s to 30 s', () => {
    const { source, fail } = createManualSource();
    restartAfterError(source)(jest.fn(), jest.fn());

    const delaysMs = Array.from({ length: 7 }, () =>
      measureRestartDelayMs(fail),
    );

    expect(delaysMs).toEqual([1, 2, 4, 8, 16, 30, 30].map(sec => sec * 1_000));
  });

  test('resets the delay after a value', () => {
    const { source, emit, fail } = createManualSource();
    restartAfterError(source)(jest.fn(), jest.fn());
    measureRestartDelayMs(fail);

    emit([]);

    expect(measureRestartDelayMs(fail)).toBe(1_000);
  });

  test('starts no listener after the error handler has unsubscribed', () => {
    const { source, fail } = createManualSource();
    const unsubscribe = restartAfterError(source)(jest.fn(), () =>
      unsubscribe(),
    );

    fail();
    jest.runAllTimers();

    expect(source).toHaveBeenCalledTimes(1);
  });
});
