import type { OsmTags } from './osmEntity';

function isPavedSurface(surface = ''): boolean {
  return /^(asphalt|paved|concrete.*|paving_stones|sett)$/.test(surface);
}

function retagTrack(tags: OsmTags): OsmTags {
  const isPaved = tags.surface ? isPavedSurface(tags.surface) : tags.tracktype === 'grade1';
  return isPaved ? tags : { ...tags, surface: 'compacted' };
}

function retagPath(tags: OsmTags): OsmTags {
  const isBuiltPath =
    isPavedSurface(tags.surface) ||
    ['compacted', 'fine_gravel'].includes(tags.surface) ||
    tags.bicycle === 'designated';
  if (isBuiltPath) return tags;
  // A footway excludes bicycles by default, and a path does not.
  const allowsBicycles =
    !tags.bicycle && !tags.access && !tags.vehicle && (tags.sac_scale ?? 'hiking') === 'hiking';
  return {
    ...tags,
    highway: 'footway',
    surface: 'dirt',
    ...(allowsBicycles && { bicycle: 'yes' }),
  };
}

/**
 * Valhalla's costing barely tells a forest track from a singletrack. With unpaved tracks tagged as
 * compacted and natural paths as dirt footways, the gravel and trail options choose different ways.
 */
export function retagWay(tags: OsmTags): OsmTags {
  if (tags.highway === 'track') return retagTrack(tags);
  if (tags.highway === 'path') return retagPath(tags);
  return tags;
}
