import { createDates } from '../dates';

const local = (text) => new Date(text).getTime();
const US_24 = { locale: 'en-US', uses24Hours: true };
const plain = (text) => text.replace(/\s/g, ' ');

test.each([
  ['2027-03-01T23:50', '2027-03-01T23:59', 'today'],
  ['2027-03-01T23:50', '2027-03-02T00:10', 'tomorrow'],
  ['2027-03-01T23:50', '2027-03-03T00:10', 'in 2 days'],
  ['2027-03-13T23:50', '2027-03-15T00:10', 'in 2 days'], // The clocks go forward on the 14th.
  ['2027-11-07T00:05', '2027-11-07T23:55', 'today'], // A day of 25 hours.
  ['2027-03-02T00:10', '2027-03-01T23:50', 'yesterday'],
  ['2027-03-05T00:10', '2027-03-01T23:50', '4 days ago'],
])('at %s, %s is %s', (now, deadline, expected) => {
  expect(createDates(local(now), US_24).relativeDay(local(deadline))).toBe(expected);
});

test('dates follow the locale and the 12 or 24-hour setting', () => {
  const [instant, now] = [local('2027-03-06T00:05'), local('2027-01-01T12:00')];
  expect(createDates(now, US_24).dateTime(instant)).toBe('Sat, Mar 6, 00:05');
  expect(plain(createDates(now, { ...US_24, uses24Hours: false }).dateTime(instant))).toBe(
    'Sat, Mar 6, 12:05 AM',
  );
  expect(createDates(now, { locale: 'de-DE', uses24Hours: true }).dateTime(instant)).toBe(
    'Sa., 6. März, 00:05',
  );
});

test('the year shows only when it is not this one', () => {
  expect(createDates(local('2027-12-30T12:00'), US_24).deadline(local('2028-01-05T09:00'))).toBe(
    'Wed, Jan 5, 2028, 09:00',
  );
  expect(createDates(local('2027-12-31T12:00'), US_24).deadline(local('2028-01-01T09:00'))).toBe(
    'Tomorrow, 09:00',
  );
});
