import { WEEKDAYS, type OpeningHours, type PlaceType, type Weekday } from '@tarima/contract';

/** The same spans, each written as `10:00-14:00`, on a run of days. */
function open(first: Weekday, last: Weekday, ...spans: string[]): OpeningHours {
  const days = WEEKDAYS.slice(WEEKDAYS.indexOf(first), WEEKDAYS.indexOf(last) + 1);
  const times = spans.map((span) => ({ opens: span.slice(0, 5), closes: span.slice(6) }));
  return Object.fromEntries(days.map((day) => [day, times]));
}

export const ALWAYS_OPEN = open('mon', 'sun', '00:00-00:00');

export const TIMETABLES: Record<PlaceType, OpeningHours[]> = {
  rehearsal_space: [
    open('mon', 'sun', '10:00-23:30'),
    ALWAYS_OPEN,
    { ...open('mon', 'fri', '16:00-00:00'), ...open('sat', 'sun', '10:00-23:00') },
    open('mon', 'sun', '10:00-14:00', '16:30-23:00'),
    open('mon', 'sat', '09:00-20:30'),
  ],
  venue: [
    { ...open('wed', 'sun', '20:00-01:00'), ...open('fri', 'sat', '20:00-04:00') },
    open('tue', 'sun', '18:00-02:00'),
    open('thu', 'sat', '20:30-03:00'),
  ],
  studio: [
    { ...open('mon', 'fri', '10:00-20:00'), by_appointment: true },
    open('mon', 'sun', '09:00-22:00'),
    { by_appointment: true },
  ],
  shop: [
    { ...open('mon', 'fri', '10:00-14:00', '16:30-20:30'), ...open('sat', 'sat', '10:30-14:30') },
    open('mon', 'sat', '10:00-21:30'),
  ],
  training_centre: [
    { ...open('mon', 'fri', '15:30-22:00'), ...open('sat', 'sat', '10:00-14:00') },
    open('mon', 'fri', '10:00-13:30', '16:00-21:00'),
  ],
  luthier: [
    open('mon', 'fri', '09:30-14:00', '16:30-20:00'),
    { ...open('tue', 'sat', '10:00-15:00'), by_appointment: true },
    { by_appointment: true },
  ],
};
