import { replyEnvelopeSchema } from '../records';

test.each([
  ['forbidden', 'forbidden'],
  [undefined, undefined],
  ['maintenance', undefined],
  [{ code: 7 }, undefined],
])('the reason %j reads as %j', (sent, read) => {
  const reply = { status: 'failed', fetchedAt: '2027-01-09T00:00:00.000Z', reason: sent, showings: [0] };
  expect(replyEnvelopeSchema.parse(reply)).toEqual({
    status: 'failed',
    fetchedAt: reply.fetchedAt,
    reason: read,
  });
});
