import fc from 'fast-check';
import { buildUser } from '../../../dev/fixtures/document-builders';
import { checkInviteList } from './check-invite-list';
import { readInviteList } from './read-invite-list';

const TEAMS = [
  { id: 'north', orgId: 'org1', name: 'Logística Norte' },
  { id: 'south', orgId: 'org1', name: 'South' },
];

/** Each row as `email team` or `line: reason detail`. */
function describeList(text, members = []) {
  return checkInviteList(readInviteList(text).entries, TEAMS, members).map(
    ({ lineNumber, email, team, problem }) =>
      (problem
        ? `${lineNumber}: ${problem.reason} ${problem.detail ?? ''}`
        : `${email} ${team?.id ?? ''}`
      ).trim(),
  );
}

test.each([
  [
    'commas',
    'Name,Email,Team\nAna,ana@example.com,Logística Norte\nBen,ben@example.com,South',
  ],
  [
    'semicolons and commas in names',
    'Name;Email;Team\nRuiz, Ana;ana@example.com;Logística Norte\nCole, Ben;ben@example.com;South',
  ],
  [
    'tabs from a spreadsheet',
    'Email\tTeam\nana@example.com\tLogística Norte\nben@example.com\tSouth\n',
  ],
  [
    'a byte order mark, quotes and CRLF',
    '\uFEFF"Email","Team"\r\n"ana@example.com","Logística Norte"\r\n"ben@example.com","South"\r\n',
  ],
  [
    'other letter case and spaces',
    ' E-MAIL ADDRESS , team \n Ana@Example.com , LOGISTICA norte\nBEN@example.com\u00A0,south',
  ],
  [
    'blank rows and a rule',
    'Email,Team\n\n,\nana@example.com,Logística Norte\n-----\nben@example.com,South\n,\n',
  ],
  [
    'a title above the header',
    'Email list, spring\n\nEmail;Team\nana@example.com;Logística Norte\nben@example.com;South',
  ],
  [
    'Spanish headings',
    'Equipo;Correo electrónico\nLogística Norte;ana@example.com\nSouth;ben@example.com',
  ],
  [
    'names around the addresses',
    'Work email,Team\nAna Ruiz <ana@example.com>,Logística Norte\nmailto:ben@example.com,South',
  ],
  [
    'a manager column',
    'Manager email,Email,Team\nboss@example.com,ana@example.com,Logística Norte\nboss@example.com,ben@example.com,South',
  ],
  [
    'no header',
    'Ana,ana@example.com,Logística Norte\nBen;ben@example.com;South',
  ],
])('a table with %s gives the same people', (_description, text) => {
  expect(describeList(text)).toEqual([
    'ana@example.com north',
    'ben@example.com south',
  ]);
});

test.each([
  'ana@example.com\nben@example.com',
  'ana@example.com ben@example.com',
  'ana@example.com, ben@example.com.',
  '"Ruiz, Ana" <ana@example.com>; Ben J. Cole <ben@example.com>',
  'Ruiz, Ana <ana@example.com>; José Ibáñez <ben@example.com>;',
  'Emails:\nana@example.com, ben@example.com',
])('the pasted list %j gives both people', text => {
  expect(describeList(text)).toEqual(['ana@example.com', 'ben@example.com']);
});

test.each([
  [
    'an address without its at sign',
    'ana@example.com, ben.example.com',
    '1: emailInvalid',
  ],
  [
    'a space inside an address',
    'ana@example.com\nben cole@example.com',
    '2: emailInvalid',
  ],
  [
    'an empty Email cell',
    'Name,Email\nAna,ana@example.com\n\nBen,',
    '4: noAddress',
  ],
  ['a repeated address', 'ana@example.com\nANA@example.com', '2: duplicate 1'],
  [
    'an unknown team',
    'Email,Team\nana@example.com,\nben@example.com,West',
    '3: unknownTeam West',
  ],
  [
    'a team in a legacy encoding',
    'Email,Team\nana@example.com,\nben@example.com,Log\uFFFDstica',
    '3: unreadableTeam Log\uFFFDstica',
  ],
])('%s is named with its line', (_description, text, expected) => {
  expect(describeList(text)).toEqual(['ana@example.com', expected]);
});

test('an address above the header is reported, not dropped', () => {
  expect(describeList('ben@example.com\nEmail,Team\nana@example.com,')).toEqual(
    ['1: aboveHeader', 'ana@example.com'],
  );
});

test.each([
  ['a member', {}, '1: alreadyMember'],
  ['a deactivated member', { active: false }, '1: memberDeactivated'],
  ['a deleted account', { active: false, deletedAt: 1 }, 'ana@example.com'],
])(
  'the address of %s is treated as the server treats it',
  (_description, overrides, expected) => {
    const member = buildUser({ email: 'ana@example.com', ...overrides });

    expect(describeList('ana@example.com', [member])).toEqual([expected]);
  },
);

test.each([
  ['notUtf8Text', 'E\0m\0a\0i\0l\0'],
  ['unclosedQuote', '"Ana <ana@example.com>\nben@example.com'],
  [
    'severalEmailColumns',
    'Work email,Home email\nana@example.com,ana@home.example',
  ],
  ['noRows', 'Name,Email\n'],
])('a list is refused as %s', (problem, text) => {
  expect(readInviteList(text)).toEqual({ problem });
});

test('every accepted address is in the text, whatever surrounds it', () => {
  const piece = fc.constantFrom(
    'ana@example.com',
    'Email',
    'Team',
    'b',
    '"',
    '<',
    '>',
    '(',
    ')',
    ',',
    ';',
    '\t',
    ' ',
    '\n',
    '@',
    '.',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 14 }), pieces => {
      const text = pieces.join('');
      const accepted = (readInviteList(text).entries ?? []).filter(
        ({ problem }) => problem === null,
      );

      expect(
        accepted.filter(({ email }) => !text.toLowerCase().includes(email)),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
