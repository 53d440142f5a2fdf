import ICAL from 'ical.js';

/** Parses with ical.js, which shares no code with the library that writes the feed. */
export async function fetchCalendarEvents(feedUrl) {
  const response = await fetch(feedUrl);
  const calendar = ICAL.Component.fromString(await response.text());
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, location, description, startDate, endDate } = new ICAL.Event(component);
    const status = component.getFirstPropertyValue('status');
    return {
      uid,
      summary,
      location,
      description,
      status,
      start: startDate.toString(),
      end: endDate.toString(),
    };
  });
}
