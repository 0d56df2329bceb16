export const TEAM_NAMES = ['Installations', 'Maintenance'] as const;

/**
 * What a person does on the day of seeding: `rounds` is mostly on the road,
 * `siteWork` mostly at a site, and `leavesEarly` stops sharing before noon.
 */
type Routine = 'rounds' | 'siteWork' | 'leavesEarly' | 'noConsent';

interface DemoPerson {
  name: string;
  longName: string;
  teamName: (typeof TEAM_NAMES)[number];
  routine: Routine;
}

export const DEMO_EMPLOYEES = {
  maya: {
    name: 'Maya Okafor',
    longName: 'Maya Oluwadamilola Okafor-Featherstonehaugh de Castellanos',
    teamName: 'Installations',
    routine: 'rounds',
  },
  jonas: {
    name: 'Jonas Weber',
    longName: 'Jonas Maximilian Weber von Hohenzollern-Sigmaringen',
    teamName: 'Maintenance',
    routine: 'rounds',
  },
  priya: {
    name: 'Priya Nair',
    longName: 'Priyadarshini Venkatanarasimharajuvaripeta Nair',
    teamName: 'Installations',
    routine: 'siteWork',
  },
  tom: {
    name: 'Tom Reilly',
    longName: 'Thomas-Bartholomew Fitzwilliam O’Shaughnessy-Reilly the Third',
    teamName: 'Installations',
    routine: 'leavesEarly',
  },
  daniel: {
    name: 'Daniel Reyes',
    longName: 'Daniel Alejandro Reyes de la Santísima Trinidad y Villalobos',
    teamName: 'Installations',
    routine: 'rounds',
  },
  sofia: {
    name: 'Sofia Costa',
    longName: 'Sofia Conceição Costa de Albuquerque e Vasconcelos',
    teamName: 'Maintenance',
    routine: 'rounds',
  },
  amir: {
    name: 'Amir Haddad',
    longName: 'Amir Abdulrahman ibn Muhammad al-Haddad al-Andalusi',
    teamName: 'Maintenance',
    routine: 'siteWork',
  },
  noah: {
    name: 'Noah Lindqvist',
    longName: 'Noah Valdemar Lindqvist-Gyllenhammar af Söderström',
    teamName: 'Maintenance',
    routine: 'noConsent',
  },
} satisfies Record<string, DemoPerson>;

export type EmployeeKey = keyof typeof DEMO_EMPLOYEES;

export const EMPLOYEE_KEYS = Object.keys(DEMO_EMPLOYEES) as EmployeeKey[];

export const ADMIN_KEY = 'helen';

/** `emailTag` tells apart several demo organisations in one emulator. */
export function getDemoEmail(key: string, emailTag = ''): string {
  return `${key}${emailTag && `+${emailTag}`}@brightwell.example`;
}

export const DEMO_LOGINS = [
  { email: getDemoEmail(ADMIN_KEY), description: 'Admin' },
  { email: getDemoEmail('tom'), description: 'Employee, sharing is off' },
  {
    email: getDemoEmail('maya'),
    description: 'Employee, a correction is pending',
  },
  { email: getDemoEmail('noah'), description: 'Employee, no consent yet' },
];
