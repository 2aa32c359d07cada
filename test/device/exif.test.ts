import { expect, test } from 'vitest';

import { parseExifPoint, parseExifTime } from '@/services/device/exif';

test.each([
  ['unsigned, as on iOS', 23.5, 46.6],
  ['signed, as on Android', -23.5, -46.6],
])('reads a south-western position whose degrees are %s', (_case, GPSLatitude, GPSLongitude) => {
  const exif = { GPSLatitude, GPSLongitude, GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };

  expect(parseExifPoint(exif)).toEqual({ latitude: -23.5, longitude: -46.6 });
});

test.each([
  ['missing', null],
  ['redacted', { GPSLatitude: 0, GPSLongitude: 0 }],
  ['out of range', { GPSLatitude: 91, GPSLongitude: 10 }],
  ['not a number', { GPSLatitude: NaN, GPSLongitude: 10 }],
])('a position that is %s reads as null', (_case, exif) => {
  expect(parseExifPoint(exif)).toBeNull();
});

test('applies the UTC offset to the time', () => {
  const time = parseExifTime({ DateTimeOriginal: '2027:01:08 11:04:00', OffsetTimeOriginal: '+05:30' });

  expect(time).toEqual(new Date('2027-01-08T05:34:00Z'));
});

test("reads a time without an offset in the device's time zone", () => {
  expect(parseExifTime({ DateTimeOriginal: '2027:01:08 11:04:00' })).toEqual(new Date(2027, 0, 8, 11, 4));
});

test.each(['0000:00:00 00:00:00', '1904:01:01 00:00:00', ''])(
  'the unset camera time "%s" reads as null',
  (DateTimeOriginal) => {
    expect(parseExifTime({ DateTimeOriginal })).toBeNull();
  },
);
