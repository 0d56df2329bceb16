import {
  concatSources,
  limitFirstValueDelay,
  readFirstValue,
} from './live-source';

function createManualSource() {
  const unsubscribe = jest.fn();
  const source = jest.fn(() => unsubscribe);
  return { source, unsubscribe, emit: value => source.mock.calls[0][0](value) };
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
