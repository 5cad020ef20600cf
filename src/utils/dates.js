import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

export const formatDate = (date) => format(date, 'MMM d, yyyy');

export const formatTime = (date) => format(date, 'p');

export const formatDay = (date) => {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return isThisYear(date) ? format(date, 'MMM d') : formatDate(date);
};

export const formatDayAndTime = (date) => `${formatDay(date)}, ${formatTime(date)}`;

export const formatElapsedTime = (date, now) => {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  return formatDistanceStrict(date, now, { addSuffix: true, roundingMethod: 'floor' });
};
