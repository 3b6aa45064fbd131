jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
// What the phones' build of nanoid does. Jest would load the one for Node.
jest.mock('nanoid', () => ({ nanoid: () => crypto.getRandomValues(new Uint8Array(21)).join('') }));

it('makes a calendar file where there is no global crypto, as in Hermes', async () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  await import('../../src/platform/shared/expoCryptography');
  const { calendarFile } = await import('../../src/services/reminders/calendarFile');

  const document = { id: 'passport', docType: 'Passport', expiryDate: '2030-05-01' };
  const library = { person: () => undefined, vehicle: () => undefined };
  const { bytes } = await calendarFile([{ document, date: '2030-03-02' }], library);

  expect(Buffer.from(bytes).toString()).toContain('DTSTART;VALUE=DATE:20300501');
});
