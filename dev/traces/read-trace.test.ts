import { readTrace } from './read-trace';

const HEADER = 'ts,lat,lng,accuracyM,speedMps';
const ROW = '2025-03-03T09:00:00.000Z,52.6184,-1.4271,12.5,3';
const FIX = {
  ts: Date.parse('2025-03-03T09:00Z'),
  lat: 52.6184,
  lng: -1.4271,
  accuracyM: 12.5,
  speedMps: 3,
  sessionId: null,
};

test.each([
  ['a clean file', `${HEADER}\n${ROW}\n`],
  ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['a title and empty rows', `Monday's trace\n\n${HEADER}\n,,,,\n${ROW}\n\n`],
  [
    'semicolons and decimal commas',
    'ts;lat;lng;accuracyM;speedMps\n2025-03-03T09:00:00Z;52,6184;-1,4271;12,5;3',
  ],
  [
    'other column order, letter case and spacing',
    'Speed MPS, LNG, Lat, accuracy_m, TS\n3, -1.4271, 52.6184, 12.5, 2025-03-03 10:00:00+01:00',
  ],
])('reads %s', (_, csvText) => {
  expect(readTrace(csvText)).toEqual([FIX]);
});

test.each(['', '-1', 'N/A'])('reads the speed "%s" as unknown', speed => {
  const [fix] = readTrace(`${HEADER}\n${ROW.replace(/3$/, speed)}`);
  expect(fix?.speedMps).toBeNull();
});

test('reads the optional sessionId', () => {
  const [fix] = readTrace(`${HEADER},sessionId\n${ROW},morning`);
  expect(fix?.sessionId).toBe('morning');
});

test.each([
  ['a missing column', 'ts,lat,lng\n', 'No header row has the columns'],
  [
    'a time without an offset',
    `${HEADER}\n${ROW.replace('Z', '')}`,
    'Line 2: ts is "2025-03-03T09:00:00.000"',
  ],
  [
    'an empty latitude',
    `${HEADER}\n${ROW.replace('52.6184', '')}`,
    'Line 2: lat is ""',
  ],
  [
    'a latitude out of range',
    `${HEADER}\n${ROW.replace('52.6', '152.6')}`,
    'expected -90 to 90',
  ],
  [
    'a thousands separator',
    `${HEADER}\n${ROW.replace('12.5', '"1,200"')}`,
    'accuracyM is "1,200"; expected a number such as 1200.5',
  ],
  [
    'an unquoted decimal comma',
    `${HEADER}\n${ROW.replace('12.5', '12,5')}`,
    'Line 2 has 6 cells',
  ],
])('rejects %s and names the cause', (_, csvText, expectedMessage) => {
  expect(() => readTrace(csvText)).toThrow(expectedMessage);
});
