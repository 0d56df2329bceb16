import { createCorrectionFormSchema } from './correction-form';

const INITIAL = {
  clockIn: '09:00',
  clockOut: '17:00',
  distanceKm: '12.5',
  reason: '',
};

function parseForm(changes, unit = 'km') {
  return createCorrectionFormSchema('2027-01-11', INITIAL, unit).safeParse({
    ...INITIAL,
    reason: 'Flat battery',
    ...changes,
  });
}

test('only a changed figure is sent', () => {
  expect(parseForm({ clockOut: '18:00' }).data).toMatchObject({
    clockIn: null,
    clockOut: '18:00',
    distanceKm: null,
  });
});

test.each(['12,5', ' 12.5 ', '12.50'])(
  'the same distance typed as "%s" is not a change',
  distanceKm => {
    expect(parseForm({ distanceKm }).data.distanceKm).toBeNull();
  },
);

test('a distance in miles is sent in kilometres', () => {
  expect(parseForm({ distanceKm: '10' }, 'mi').data.distanceKm).toBeCloseTo(
    16.09344,
  );
});

test('a distance that is not a number is refused at its field', () => {
  expect(parseForm({ distanceKm: 'far' }).error.issues).toMatchObject([
    { path: ['distanceKm'], message: 'distanceOutOfRange' },
  ]);
});
