import { gregorianEaster } from 'date-easter';
import { addDays } from '../calendar';

const FIXED_HOLIDAYS = '01-01 05-01 05-08 07-05 07-06 09-28 10-28 11-17 12-24 12-25 12-26'.split(' ');

/** Whether a day (YYYY-MM-DD) is a Czech public holiday. Good Friday and Easter Monday are; Easter Sunday is not. */
export function isCzechHoliday(day: string): boolean {
  if (FIXED_HOLIDAYS.includes(day.slice(5))) return true;
  const easter = gregorianEaster(Number(day.slice(0, 4))).toString();
  return day === addDays(easter, -2) || day === addDays(easter, 1);
}
