import { parseFramesCsv } from '@/dev/camera/framesCsv';

const HEADER = 't_ms,red,green,blue';

test('accepts a byte order mark, CRLF, blank lines and repeated timestamps', () => {
  expect(parseFramesCsv(`\uFEFF${HEADER}\r\n0,40.5,89,0\r\n\r\n0, 41,88,255\r\n`)).toEqual([
    { timestampMs: 0, red: 40.5, green: 89, blue: 0 },
    { timestampMs: 0, red: 41, green: 88, blue: 255 },
  ]);
});

test.each([
  ['', `Line 1: expected the header "${HEADER}"`],
  ['t_ms,bpm\n0,57', `Line 1: expected the header "${HEADER}"`],
  [HEADER, 'Expected at least one row after the header'],
  [`${HEADER}\n0,1,2`, 'Line 2: expected 4 columns, found 3'],
  [`${HEADER}\n0,1,,3`, 'Line 2: green is not a finite number'],
  [`${HEADER}\nInfinity,1,2,3`, 'Line 2: t_ms is not a finite number'],
  [`${HEADER}\n0,256,2,3`, 'Line 2: red is outside the range 0 to 255'],
  [`${HEADER}\n33,1,2,3\n\n0,1,2,3`, 'Line 4: t_ms is less than in the previous row'],
])('rejects %j', (text, expected) => {
  expect(() => parseFramesCsv(text)).toThrow(expected);
});
