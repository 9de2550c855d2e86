import { groupBy } from '@muster/domain/collections/group-by';
import { addDays } from '@muster/domain/time/calendar';
import ICAL from 'ical.js';
import type { Sheet } from '../sheet/cells';
import { assertWithinLimit } from './file-errors';
import { createRowCollector, normalizeText } from './rows';

const MAX_REPEAT_COUNT = 10_000;

const HEADINGS = ['date', 'end_date', 'name', 'Event time', 'Event notes'];

/** A repeating event is expanded for `year` and the next. */
function* listOccurrences(event: ICAL.Event, year: number) {
  if (!event.isRecurring()) {
    yield { item: event, startDate: event.startDate, endDate: event.endDate };
    return;
  }
  const iterator = event.iterator();
  let start = iterator.next();
  for (let count = 1; start && start.year <= year + 1; count++) {
    assertWithinLimit(count, MAX_REPEAT_COUNT, 'repeats of one event');
    if (start.year >= year) {
      yield event.getOccurrenceDetails(start);
    }
    start = iterator.next();
  }
}

/** An exception to a repeating event shares its UID, and is read as a part of it. */
function listEvents(calendar: ICAL.Component): ICAL.Event[] {
  const groups = groupBy(calendar.getAllSubcomponents('vevent'), component =>
    component.getFirstPropertyValue('uid'),
  );
  return [...groups.values()].flatMap(group => {
    const series = group.find(component => component.hasProperty('rrule'));
    const exceptions = group.filter(
      component => series && component.hasProperty('recurrence-id'),
    );
    return group
      .filter(component => !exceptions.includes(component))
      .map(component => new ICAL.Event(component, { exceptions }));
  });
}

/** Gives an iCalendar file's events as a holiday list, whose rules then apply. */
export function readCalendar(text: string, year: number): Sheet {
  const { rows, appendRow } = createRowCollector();
  appendRow(1, HEADINGS);
  for (const event of listEvents(ICAL.Component.fromString(text))) {
    for (const { item, startDate, endDate } of listOccurrences(event, year)) {
      const [date = '', startTime = ''] = startDate.toString().split('T');
      const [end = '', endTime = ''] = endDate.toString().split('T');
      const isTimed = /[1-9]/.test(startTime + endTime);
      // DTEND is exclusive.
      const lastDate = isTimed || end === date ? end : addDays(end, -1);
      const time = isTimed ? `${startTime}-${endTime}` : '';
      const cells = [date, lastDate, item.summary, time, item.description];
      if (item.component.getFirstPropertyValue('status') !== 'CANCELLED') {
        const texts = cells.map(cell => normalizeText(cell ?? ''));
        appendRow(rows.length + 1, texts);
      }
    }
  }
  return { name: null, rows };
}
