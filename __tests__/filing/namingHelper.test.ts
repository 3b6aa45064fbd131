import { openFilingDesk } from '../support/filingDesk';

const PRINTED = 'LAKESIDE ROWING CLUB\nMembership Card\nAshalata Rao';
const modelSaying = (reply) => ({ isAvailable: async () => true, ask: async () => reply });
const ask = async (reply) =>
  (await openFilingDesk(undefined, modelSaying(reply))).filing.askHelper(PRINTED);

test('whatever the model invents is dropped, parts of printed words too', async () => {
  const reply = {
    docType: 'Membership Card',
    detail: 'Gold Tier',
    issuer: 'LAKESIDE ROWING CLUB',
    owner: 'Asha',
    expiry: '2030-01-01',
  };
  expect(await ask(JSON.stringify(reply))).toEqual({
    docType: 'Membership Card',
    issuer: 'Lakeside Rowing Club',
  });
});

test('a reply that is not an answer is reported', () =>
  expect(ask('Sure! Here it is')).rejects.toThrow('gave no answer'));

test('hints fill only blanks, and are marked for a look', async () => {
  const { core, filing, drop, review } = await openFilingDesk();
  const { draft, reading } = review((await drop({ docType: 'Letter' }))[0]);
  const hints = { docType: 'Membership Card', issuer: 'Lakeside Rowing Club' };

  expect(
    filing.suggest(draft, reading.proposal, core.library.visible.getState(), hints),
  ).toMatchObject({
    name: 'Letter – Lakeside Rowing Club',
    doubtful: ['issuer'],
  });
});
