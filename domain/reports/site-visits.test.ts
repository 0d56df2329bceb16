import { pairVisitEvents, type VisitEvent } from './site-visits';

function buildEvent(
  geofenceId: string,
  type: VisitEvent['type'],
  ts: number,
): VisitEvent {
  return { geofenceId, geofenceName: geofenceId, type, ts };
}

test('visits to overlapping sites are paired by site, in any input order', () => {
  const events = [
    buildEvent('yard', 'exit', 4),
    buildEvent('depot', 'exit', 3),
    buildEvent('yard', 'enter', 2),
    buildEvent('depot', 'enter', 1),
  ];

  expect(pairVisitEvents(events)).toMatchObject([
    { site: 'depot', start: 1, end: 3 },
    { site: 'yard', start: 2, end: 4 },
  ]);
});

test('a return without an exit is a second visit with no end', () => {
  const events = [
    buildEvent('depot', 'enter', 1),
    buildEvent('depot', 'exit', 2),
    buildEvent('depot', 'enter', 3),
  ];

  expect(pairVisitEvents(events).map(visit => visit.end)).toEqual([2, null]);
});

test('an exit without an entry is no visit', () => {
  expect(pairVisitEvents([buildEvent('depot', 'exit', 1)])).toEqual([]);
});
