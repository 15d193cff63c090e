import {
  addDays,
  formatMinutes,
  getMinutesInto,
  getOpenBusinessDate,
  getSeoulDate,
  parseSeoulTime,
  toMinutes,
  toStamp,
} from '..';

test('25:10 of 31 December falls in the new year and reads 25:10', () => {
  expect(toStamp('2027-12-31', 1510)).toBe('2028-01-01T01:10');
  expect(formatMinutes(toMinutes('2027-12-31', '2028-01-01T01:10'))).toBe('25:10');
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});

test('a stamp is a Seoul time', () => {
  expect(parseSeoulTime('2027-01-10T01:10').toMillis()).toBe(Date.parse('2027-01-09T16:10Z'));
  expect(getMinutesInto('2027-01-09', Date.parse('2027-01-09T16:10:30Z'))).toBe(1510.5);
});

test('today changes at midnight, and a business date passes at 06:00', () => {
  expect(getSeoulDate(Date.parse('2027-01-09T23:59+09:00'))).toBe('2027-01-09');
  expect(getSeoulDate(Date.parse('2027-01-10T00:00+09:00'))).toBe('2027-01-10');
  expect(getOpenBusinessDate(Date.parse('2027-01-10T05:59+09:00'))).toBe('2027-01-09');
  expect(getOpenBusinessDate(Date.parse('2027-01-10T06:00+09:00'))).toBe('2027-01-10');
});
