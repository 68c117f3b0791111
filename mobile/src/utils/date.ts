import dayjs, { type ConfigType as DateInput } from 'dayjs';
import 'dayjs/locale/it';

import { i18n } from '../i18n';

dayjs.locale('it');

const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;
const SECONDS_PER_MINUTE = 60;

/** Returns "oggi" or "ieri", or null for any other day. */
function getRelativeDayName(date: DateInput, now: DateInput): string | null {
  if (dayjs(now).isSame(date, 'day')) {
    return i18n.t('date.today');
  }
  return dayjs(now).subtract(1, 'day').isSame(date, 'day') ? i18n.t('date.yesterday') : null;
}

/** Appends the year to `template` when it is not the current one. */
function formatDay(date: DateInput, now: DateInput, template: string): string {
  return dayjs(date).format(dayjs(now).isSame(date, 'year') ? template : `${template} YYYY`);
}

/** "09:36" */
export function formatTime(date: DateInput): string {
  return dayjs(date).format('HH:mm');
}

/** "8 gennaio 2027" */
export function formatDate(date: DateInput): string {
  return dayjs(date).format('D MMMM YYYY');
}

/** "venerdì" */
export function formatWeekday(date: DateInput): string {
  return dayjs(date).format('dddd');
}

/** "oggi alle 09:36", "ieri alle 21:15", "3 gennaio alle 12:03" */
export function formatDateTime(date: DateInput, now: DateInput = Date.now()): string {
  const day = getRelativeDayName(date, now) ?? formatDay(date, now, 'D MMMM');
  return i18n.t('date.dayAndTime', { day, time: formatTime(date) });
}

/** "Oggi", "Ieri", "Domenica 3 gennaio" */
export function formatDayTitle(date: DateInput, now: DateInput = Date.now()): string {
  const title = getRelativeDayName(date, now) ?? formatDay(date, now, 'dddd D MMMM');
  return title.charAt(0).toUpperCase() + title.slice(1);
}

/** "adesso", "5 min fa", "2 ore fa", "ieri", "martedì", "3 gen" */
export function formatRelativeDate(date: DateInput, now: DateInput = Date.now()): string {
  const minuteCount = dayjs(now).diff(date, 'minute');
  if (minuteCount < 1) {
    return i18n.t('date.now');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return i18n.t('date.minutesAgo', { count: minuteCount });
  }
  if (dayjs(now).isSame(date, 'day')) {
    return i18n.t('date.hoursAgo', { count: dayjs(now).diff(date, 'hour') });
  }
  if (dayjs(now).subtract(DAYS_PER_WEEK, 'day').isBefore(date, 'day')) {
    return getRelativeDayName(date, now) ?? formatWeekday(date);
  }
  return formatDay(date, now, 'D MMM');
}

/** "0:24", "2:00" */
export function formatDuration(durationSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationSeconds));
  const seconds = String(wholeSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(wholeSeconds / SECONDS_PER_MINUTE)}:${seconds}`;
}
