import type { OsmTags } from './osmEntity';
import { retagWay } from './retagWay';

test.each<OsmTags>([
  { highway: 'primary' },
  { highway: 'track', surface: 'concrete:plates' },
  { highway: 'track', tracktype: 'grade1' },
  { highway: 'path', surface: 'fine_gravel' },
  { highway: 'path', bicycle: 'designated' },
])('%j stays as it is', (tags) => {
  expect(retagWay(tags)).toEqual(tags);
});

test('an unpaved track becomes compacted', () => {
  expect(retagWay({ highway: 'track', tracktype: 'grade1', surface: 'gravel' }).surface).toBe(
    'compacted',
  );
});

test('a plain path becomes a dirt footway that allows bicycles', () => {
  expect(retagWay({ highway: 'path' })).toEqual({
    highway: 'footway',
    surface: 'dirt',
    bicycle: 'yes',
  });
});

test.each<OsmTags>([{ bicycle: 'no' }, { access: 'private' }, { sac_scale: 'alpine_hiking' }])(
  'a path with %j is not opened to bicycles',
  (tags) => {
    expect(retagWay({ highway: 'path', ...tags }).bicycle).not.toBe('yes');
  },
);
