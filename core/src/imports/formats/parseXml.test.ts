import { decodeActivityFile } from '../decodeActivityFile';

function formatTrack({ type = 'cycling', name = 'Tour', day = '04' } = {}) {
  return `<trk><name>${name}</name><type>${type}</type><trkseg>
    <trkpt lat="46.0" lon="10.0"><ele>200.5</ele><time>2026-05-${day}T08:00:00Z</time></trkpt>
    <trkpt lat="46.0003" lon="10.0"><ele>201</ele><time>2026-05-${day}T08:00:10Z</time></trkpt>
  </trkseg></trk>`;
}

function decodeGpx(content: string) {
  return decodeActivityFile(Buffer.from(`<gpx>${content}</gpx>`));
}

describe('other spellings of the same track', () => {
  const gpx = `<gpx>${formatTrack({ name: 'Côte' })}</gpx>`;

  test.each([
    ['a byte order mark and blank lines', Buffer.from(`\ufeff\r\n\r\n${gpx}`)],
    ['UTF-16', Buffer.from(`\ufeff${gpx}`, 'utf16le')],
    ['Latin-1', Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${gpx}`, 'latin1')],
    ['namespace prefixes', Buffer.from(gpx.replace(/<(\/?)/g, '<$1g:'))],
    ['decimal commas', Buffer.from(gpx.replace(/(\d)\.(\d)/g, '$1,$2'))],
    ['times without a zone', Buffer.from(gpx.replace(/Z</g, '<'))],
    ['white space around values', Buffer.from(gpx.replace(/>(\d[^<]*)</g, '>\n $1\n<'))],
    ['a character reference', Buffer.from(gpx.replace('ô', '&#244;'))],
    ['a CDATA section', Buffer.from(gpx.replace('Côte', '<![CDATA[Côte]]>'))],
  ])('%s', (_description, bytes) => {
    expect(decodeActivityFile(bytes)).toEqual(decodeActivityFile(Buffer.from(gpx)));
  });
});

test('a time with an offset gives the instant and the offset', () => {
  expect(decodeGpx(formatTrack().replace(/Z</g, '+05:30<'))).toMatchObject([
    { startAt: '2026-05-04T02:30:00.000Z', utcOffsetMin: 330 },
  ]);
});

test('an entity of a document type is not expanded', () => {
  const xml = `<!DOCTYPE gpx [<!ENTITY x "expanded">]><gpx>${formatTrack({ name: '&x;' })}</gpx>`;

  expect(decodeActivityFile(Buffer.from(xml))[0].name).toBe('&x;');
});

test('tracks of different days are separate activities', () => {
  expect(decodeGpx(formatTrack({ day: '04' }) + formatTrack({ day: '05' }))).toHaveLength(2);
});

test('a track without times is a course', () => {
  expect(() => decodeGpx(formatTrack().replace(/<time>.*?<\/time>/g, ''))).toThrow(
    expect.objectContaining({ code: 'fileIsCourse' }),
  );
});

test.each([
  ['MountainBikeRide', { sport: 'ride', isEBike: false }],
  ['e_bike_fitness', { sport: 'ride', isEBike: true }],
  ['cycling_mixed_surface', { sport: 'ride' }],
  ['17', { sport: 'ride', isVirtual: true }],
  ['Trail Running', { sport: 'run' }],
  ['hiking', { sport: 'walk' }],
])('type %s is %j', (type, expected) => {
  expect(decodeGpx(formatTrack({ type }))).toMatchObject([expected]);
});

test('an unknown type is classified by speed', () => {
  // 33 m in 10 s is 12 km/h.
  expect(decodeGpx(formatTrack({ type: 'Other' }))).toMatchObject([{ sport: 'run' }]);
});

test.each(['open_water_swimming', 'motorcycling', 'AlpineSki'])('type %s is refused', (type) => {
  expect(() => decodeGpx(formatTrack({ type }))).toThrow(
    expect.objectContaining({ code: 'sportUnsupported' }),
  );
});
