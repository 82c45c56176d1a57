import {
  decodeHgt,
  encodeHgt,
  fillVoids,
  getCellName,
  resampleGrid,
  VOID_SAMPLE,
} from './elevationCell';

function encodeFlatCell(altM: number): Uint8Array {
  return encodeHgt({ size: 1201, samples: new Int16Array(1201 ** 2).fill(altM) });
}

test.each([
  [42.5, 1.5, 'N42E001'],
  [-0.5, -70.2, 'S01W071'],
])('%d, %d lies in %s', (lat, lng, expectedName) => {
  expect(getCellName({ lat, lng })).toBe(expectedName);
});

test.each([
  ['a truncated file', encodeFlatCell(200).slice(2), 'has 2884800 bytes'],
  ['the wrong byte order', Buffer.from(encodeFlatCell(200)).swap16(), 'expected big-endian'],
  ['a file of voids', encodeFlatCell(VOID_SAMPLE), 'no data for 100%'],
  ['a file of zeros', encodeFlatCell(0), 'holds only zeros'],
])('refuses %s', (_, bytes, expectedMessage) => {
  expect(() => decodeHgt(bytes, 'N45E010.hgt')).toThrow(expectedMessage);
});

test('fills voids from their row, and an empty row from its neighbors', () => {
  const rows = [
    [10, VOID_SAMPLE, 30],
    [VOID_SAMPLE, VOID_SAMPLE, VOID_SAMPLE],
    [VOID_SAMPLE, 40, VOID_SAMPLE],
  ];
  const grid = { size: 3, samples: Int16Array.from(rows.flat()) };

  fillVoids(grid);

  expect([...grid.samples]).toEqual([10, 20, 30, 25, 30, 35, 40, 40, 40]);
});

test('resamples bilinearly', () => {
  const { samples } = resampleGrid({ size: 2, samples: Int16Array.of(0, 20, 40, 100) }, 3);

  expect([...samples]).toEqual([0, 10, 20, 20, 40, 60, 40, 70, 100]);
});
