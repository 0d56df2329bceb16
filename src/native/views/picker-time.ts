import moment from 'moment';

// The pickers work in the phone's zone. No zone changed its clocks on this date.
const REFERENCE_DATE = '2020-01-15';

/** `time` is `HH:mm`. */
export function toPickerDate(time: string): Date {
  return moment(`${REFERENCE_DATE}T${time}`).toDate();
}

export function formatPickerDate(date: Date): string {
  return moment(date).format('HH:mm');
}
