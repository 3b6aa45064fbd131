import { launchPhone, passport, policy } from './phone';

const linesOf = ({ bytes }) =>
  Buffer.from(bytes)
    .toString()
    .replace(/\r\n\t/g, '')
    .split(/\r\n|\r|\n/);

it('makes an all-day event, with alarms at 09:00 on the reminder’s day and on the last day', async () => {
  const phone = await launchPhone();
  await phone.set({ otherLeadDays: 0 });
  await phone.add(policy(83, { id: 'car' }));
  await phone.add(passport(358, { id: 'passport' }));

  const file = await phone.reminders.calendarFile(['car', 'passport']);
  expect(file).toMatchObject({ name: 'Expiry dates.ics', mimeType: 'text/calendar' });
  expect(linesOf(file).filter((line) => /^(UID|DTSTART|DTEND|TRIGGER)/.test(line))).toEqual([
    'UID:car@paperkin',
    'DTSTART;VALUE=DATE:20270331',
    'DTEND;VALUE=DATE:20270401',
    'TRIGGER:-P29DT15H',
    'TRIGGER:PT9H',
    'UID:passport@paperkin',
    'DTSTART;VALUE=DATE:20271231',
    'DTEND;VALUE=DATE:20280101',
    'TRIGGER:PT9H',
  ]);
});

it('keeps what the user typed as text', async () => {
  const phone = await launchPhone();
  await phone.add(policy(83, { id: 'car', docType: '../बीमा; a,b\\\rEND:VEVENT\r\nURL:x' }));

  const file = await phone.reminders.calendarFile(['car']);
  expect(file.name).not.toMatch(/[/\\\r\n]/);
  expect(linesOf(file).filter((line) => /^(SUMMARY|URL|END:VEVENT)/.test(line))).toEqual([
    'SUMMARY:Expires: ../बीमा\\; a\\,b\\\\ END:VEVENT URL:x',
    'END:VEVENT',
  ]);
});
