import {
  getShiftTime,
  openEmployeePhone,
  type EmployeePhone,
  type EmployeePhoneOptions,
} from '../../e2e/phone/employee-phone';
import { DAY_MS } from '../../domain/time/durations';
import { DEMO_EMPLOYEES } from '../demo/demo-people';
import type { ScenarioContext } from './scenario';

const LONG_ORGANISATION_NAME =
  'Brightwell Building Services and Facilities Management Group';

/** An employee of a new organisation, for scenarios that change data. */
export function openEmployee(
  { openPhone, hasLongNames }: ScenarioContext,
  options: EmployeePhoneOptions = {},
): Promise<EmployeePhone> {
  const { name, longName } = DEMO_EMPLOYEES.maya;
  const givenAt = getShiftTime('08:47') - 28 * DAY_MS;
  return openEmployeePhone(
    {
      ...options,
      organisation: {
        ...(hasLongNames && { name: LONG_ORGANISATION_NAME }),
        ...options.organisation,
      },
      employee: { name: hasLongNames ? longName : name, ...options.employee },
      consent:
        options.consent === null ? null : { givenAt, ...options.consent },
    },
    openPhone,
  );
}
