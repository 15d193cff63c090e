import { listFiles } from '../files/disk';
import { readSnapshot, saveSnapshot } from '../snapshotFiles';

const EMPTY = {
  fetchedAt: '2027-01-09T00:00:00.000Z',
  status: 'ok',
  showings: [],
  unconfirmedIds: [],
  isWithdrawn: false,
  filmOrder: [],
};

test('the 25th snapshot takes the place of the one for the furthest date', () => {
  saveSnapshot({ ...EMPTY, cinemaId: 'A:far', date: '2027-01-15' });
  for (let branch = 0; branch < 24; branch++)
    saveSnapshot({ ...EMPTY, cinemaId: `A:${branch}`, date: '2027-01-09' });
  expect(listFiles()).toHaveLength(24);
  expect(readSnapshot('2027-01-15.A-far')).toBeNull();
});
