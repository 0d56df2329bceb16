export * from './membership-functions';
export * from './payroll-functions';
export * from './tracking-functions';
