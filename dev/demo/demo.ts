import type { Organisation } from '../../domain/schemas/organisation';
import type { Settings } from '../../domain/schemas/settings';
import type { User } from '../../domain/schemas/user';
import { getCollection } from '../../functions/src/platform/collections';
import {
  readOrganisation,
  readSettings,
} from '../../functions/src/platform/organisation-data';
import type { Server } from '../../functions/src/platform/server';
import { getDemoCalendar, type DemoCalendar } from './demo-calendar';
import {
  ADMIN_KEY,
  EMPLOYEE_KEYS,
  getDemoEmail,
  type EmployeeKey,
} from './demo-people';

export interface DemoOptions {
  hasLongNames?: boolean;
  /** Added to every email, so that another tag gives another organisation. */
  emailTag?: string;
}

export interface Demo {
  organisation: Organisation;
  settings: Settings;
  admin: User;
  employees: Record<EmployeeKey, User>;
  calendar: DemoCalendar;
}

export async function findUser(
  { firestore }: Server,
  email: string,
): Promise<User | undefined> {
  const users = getCollection(firestore, 'User');
  return (await users.where('email', '==', email).get()).docs[0]?.data();
}

export async function readUser(server: Server, email: string): Promise<User> {
  const user = await findUser(server, email);
  if (user === undefined) {
    throw new Error(
      `The demo organisation has no user with email ${email}. If its seeding was interrupted, restart the emulators.`,
    );
  }
  return user;
}

export async function readDemo(
  server: Server,
  { emailTag }: DemoOptions,
): Promise<Demo> {
  const admin = await readUser(server, getDemoEmail(ADMIN_KEY, emailTag));
  const scope = { firestore: server.firestore, orgId: admin.orgId };
  const organisation = await readOrganisation(scope);
  const employees = await Promise.all(
    EMPLOYEE_KEYS.map(async key => [
      key,
      await readUser(server, getDemoEmail(key, emailTag)),
    ]),
  );
  return {
    organisation,
    settings: await readSettings(scope),
    admin,
    employees: Object.fromEntries(employees) as Demo['employees'],
    calendar: getDemoCalendar(organisation),
  };
}

/** The same server with its clock stopped at `time`, for acting in the past. */
export function withTime(server: Server, time: number): Server {
  return { ...server, getTime: () => time };
}
