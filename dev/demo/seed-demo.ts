import { DEFAULT_SETTINGS } from '../../domain/schemas/settings';
import type { User } from '../../domain/schemas/user';
import { MINUTE_MS } from '../../domain/time/durations';
import { createOrganisation } from '../../functions/src/accounts/create-organisation';
import { joinWithInvite } from '../../functions/src/accounts/join-with-invite';
import { addHoliday } from '../../functions/src/calendar/holidays';
import { addLeave } from '../../functions/src/calendar/leave';
import { requestCorrection } from '../../functions/src/corrections/corrections';
import { markAlertsRead } from '../../functions/src/geofences/mark-alerts-read';
import { saveGeofence } from '../../functions/src/geofences/save-geofence';
import { createInvite } from '../../functions/src/invites/send-invite';
import { createSmtpSender } from '../../functions/src/mail/mail-sender';
import { getCollection } from '../../functions/src/platform/collections';
import type { Server } from '../../functions/src/platform/server';
import { updateSettings } from '../../functions/src/settings/update-settings';
import { createTeam } from '../../functions/src/teams/name-teams';
import { MAIL_CONFIG } from '../addresses';
import { buildConsent, TEST_PASSWORD } from '../fixtures/document-builders';
import { createFakePushSender } from '../push/fake-push-sender';
import {
  readDemo,
  readUser,
  withTime,
  type Demo,
  type DemoOptions,
} from './demo';
import { chooseFounding, getDemoCalendar } from './demo-calendar';
import {
  ADMIN_KEY,
  DEMO_EMPLOYEES,
  EMPLOYEE_KEYS,
  getDemoEmail,
  TEAM_NAMES,
} from './demo-people';
import { SITE_NAMES } from './town';
import { town } from './town-in-node';
import { getDemoConsentId, uploadDuePoints } from './upload-due-points';

const UNREAD_ALERT_WINDOW_MS = 15 * MINUTE_MS;
const LONG_NAME_SUFFIX = ' of the Northern and Western Districts';

/** Builds the organisation through the server's own handlers, up to a few minutes ago. */
export async function seedDemo(
  server: Server,
  options: DemoOptions,
): Promise<void> {
  const founding = chooseFounding(server.getTime());
  const pastServer = withTime(server, founding.createdAt);
  const admin = await addOrganisation(pastServer, founding.timeZone, options);
  await addEmployees(server, pastServer, admin, options);
  await addGeofences(pastServer, admin, options);
  await addTimeOffAndConsents(pastServer, await readDemo(server, options));

  const demo = await readDemo(server, options);
  const recentServer = withTime(
    server,
    server.getTime() - UNREAD_ALERT_WINDOW_MS,
  );
  await uploadDuePoints(recentServer, createFakePushSender(), demo);
  await markAlertsRead(recentServer, admin);
  await requestCorrection(server, demo.employees.maya, {
    date: demo.calendar.partialDate,
    clockIn: null,
    clockOut: '17:00',
    distanceKm: null,
    reason: 'My phone ran out of battery. I was on site until five.',
  });
  await createInvite(
    { ...server, sendMail: createSmtpSender(MAIL_CONFIG) },
    admin,
    {
      email: getDemoEmail('grace', options.emailTag),
      teamId: demo.employees.maya.teamId,
      language: 'en',
    },
  );
}

function getName(name: string, { hasLongNames }: DemoOptions): string {
  return hasLongNames ? name + LONG_NAME_SUFFIX : name;
}

async function addOrganisation(
  server: Server,
  timeZone: string,
  options: DemoOptions,
): Promise<User> {
  const { hours } = getDemoCalendar({ timeZone, createdAt: server.getTime() });
  const email = getDemoEmail(ADMIN_KEY, options.emailTag);
  await createOrganisation(server, {
    ...hours,
    timeZone,
    organisationName: getName('Brightwell Services', options),
    name: getName('Helen Brandt', options),
    email,
    password: TEST_PASSWORD,
  });
  const admin = await readUser(server, email);
  await updateSettings(server, admin, {
    ...DEFAULT_SETTINGS,
    ...hours,
    mileageRate: 0.28,
  });
  return admin;
}

/** The person without a consent joins today, and the others with the founding. */
async function addEmployees(
  server: Server,
  pastServer: Server,
  admin: User,
  options: DemoOptions,
): Promise<void> {
  for (const teamName of TEAM_NAMES) {
    const { teamId } = await createTeam(pastServer, admin, {
      name: getName(teamName, options),
    });
    for (const key of EMPLOYEE_KEYS) {
      const { name, longName, routine, ...person } = DEMO_EMPLOYEES[key];
      if (person.teamName === teamName) {
        await addEmployee(
          routine === 'noConsent' ? server : pastServer,
          admin,
          {
            name: options.hasLongNames ? longName : name,
            email: getDemoEmail(key, options.emailTag),
            teamId,
          },
        );
      }
    }
  }
}

export async function addEmployee(
  server: Server,
  admin: User,
  { name, email, teamId }: Pick<User, 'name' | 'email' | 'teamId'>,
): Promise<void> {
  const { invite } = await createInvite(
    { ...server, sendMail: () => Promise.resolve(false) },
    admin,
    { email, teamId, language: 'en' },
  );
  await joinWithInvite(server, {
    code: invite.code,
    name,
    email,
    password: TEST_PASSWORD,
  });
}

async function addGeofences(
  server: Server,
  admin: User,
  options: DemoOptions,
): Promise<void> {
  for (const [index, siteName] of SITE_NAMES.entries()) {
    const isDepot = siteName === 'Depot';
    await saveGeofence(server, admin, {
      ...town.getSite(siteName),
      geofenceId: null,
      name: getName(siteName, options),
      radiusM: isDepot ? 300 : 150,
      autoClockIn: isDepot,
      alertEnter: index < 6,
      alertExit: index < 2,
    });
  }
}

async function addTimeOffAndConsents(
  server: Server,
  { admin, employees, settings, calendar }: Demo,
): Promise<void> {
  await addHoliday(server, admin, {
    date: calendar.holidayDate,
    name: 'Founders’ Day',
  });
  await addLeave(server, admin, {
    userId: employees.priya.id,
    startDate: calendar.leaveDate,
    endDate: calendar.leaveDate,
    note: 'Annual leave',
  });
  for (const key of EMPLOYEE_KEYS) {
    if (DEMO_EMPLOYEES[key].routine !== 'noConsent') {
      const consent = buildConsent(employees[key], settings, {
        id: getDemoConsentId(employees[key]),
        givenAt: server.getTime(),
      });
      const consents = getCollection(server.firestore, 'Consent');
      await consents.doc(consent.id).set(consent);
    }
  }
}
