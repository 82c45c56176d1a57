import { computeBounds, type Bounds } from '@tornante/core/geometry/coordinate';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import {
  getBlockPath,
  getOverviewPath,
  isTile,
  type TerritoryBlock,
  type TerritoryOverview,
} from '@tornante/core/territories/territory';
import { loadViewportCells } from '@tornante/core/territories/viewportCells';
import fc from 'fast-check';
import { gridDisk, latLngToCell } from 'h3-js';

import type { MemberPasses } from './memberPasses';
import { buildTerritoryDocuments } from './territoryDocuments';

const NOW = new Date('2027-01-31T12:00:00.000Z');
const CENTER_HEX_ID = latLngToCell(46, 10, 8);

function buildMember(
  uid: string,
  hexIds: string[],
  startAt = '2027-01-20T08:00:00.000Z',
): MemberPasses {
  const activity = { activityId: uid, startAt, hexIds, entrySec: hexIds.map(() => 0) };
  return { uid, displayName: uid, activities: [activity] };
}

function getOverview(documents: Map<string, TerritoryBlock>) {
  return documents.get(getOverviewPath('group')) as TerritoryOverview;
}

function buildViewport(lat: number, lng: number, halfSizeDeg: number): Bounds {
  return {
    south: lat - halfSizeDeg,
    north: lat + halfSizeDeg,
    west: lng - halfSizeDeg,
    east: lng + halfSizeDeg,
  };
}

describe('buildTerritoryDocuments', () => {
  test('ranks the members by tiles held', () => {
    const members = [
      buildMember('ana', [CENTER_HEX_ID], '2027-01-10T08:00:00.000Z'),
      buildMember('ben', gridDisk(CENTER_HEX_ID, 1)),
    ];

    expect(getOverview(buildTerritoryDocuments('group', members, NOW)).standings).toMatchObject([
      { userId: 'ben', heldTileCount: 6, passedTileCount: 7 },
      { userId: 'ana', heldTileCount: 1, passedTileCount: 1 },
    ]);
  });

  test('a pass expires 30 days after its activity started', () => {
    const members = [buildMember('ana', [CENTER_HEX_ID], '2027-01-01T12:00:00.000Z')];

    expect(buildTerritoryDocuments('group', members, NOW).size).toBe(0);
  });

  test('an activity dated in the future waits for its date', () => {
    const members = [buildMember('ana', [CENTER_HEX_ID], '2027-02-02T08:00:00.000Z')];

    expect(getOverview(buildTerritoryDocuments('group', members, NOW))).toMatchObject({
      cells: [],
      nextChangeAt: '2027-02-02T08:00:00.000Z',
    });
  });

  test('one more pass changes only one block of each level', () => {
    const holder = buildMember('ana', gridDisk(CENTER_HEX_ID, 20));
    const before = buildTerritoryDocuments('group', [holder], NOW);

    const after = buildTerritoryDocuments(
      'group',
      [holder, buildMember('ben', [CENTER_HEX_ID])],
      NOW,
    );

    const changedBlocks = [...after].filter(
      ([path, { version }]) => before.get(path)?.version !== version,
    );
    expect(changedBlocks).toHaveLength(4);
  });
});

describe('loadViewportCells on 5,167 tiles', () => {
  const documents = buildTerritoryDocuments(
    'group',
    [buildMember('ana', gridDisk(CENTER_HEX_ID, 41))],
    NOW,
  );
  const allTiles = [...documents.values()].flatMap(({ cells }) => cells).filter(isTile);

  async function loadViewport(viewport: Bounds) {
    let readCount = 0;
    const cells = await loadViewportCells(getOverview(documents).cells, viewport, async (areas) => {
      readCount += areas.length;
      return areas.flatMap((area) => documents.get(getBlockPath('group', area))?.cells ?? []);
    });
    return { cells, readCount };
  }

  test('finds exactly the tiles that touch a small viewport', async () => {
    const tileBounds = allTiles.map((tile) => ({
      ...tile,
      ...computeBounds(decodePolyline(tile.vertices)),
    }));
    const offsetDeg = fc.double({ min: -0.3, max: 0.3, noNaN: true });
    const property = fc.asyncProperty(offsetDeg, offsetDeg, async (latOffset, lngOffset) => {
      const viewport = buildViewport(46 + latOffset, 10 + lngOffset, 0.04);
      const expectedHexIds = tileBounds
        .filter(({ south, north }) => north >= viewport.south && south <= viewport.north)
        .filter(({ west, east }) => east >= viewport.west && west <= viewport.east)
        .map(({ hexId }) => hexId);

      const { cells } = await loadViewport(viewport);

      expect(cells.map(({ hexId }) => hexId).sort()).toEqual(expectedHexIds.sort());
    });

    await fc.assert(property, { seed: 48 });
  });

  test('reads few blocks for a small viewport', async () => {
    const { readCount } = await loadViewport(buildViewport(46, 10, 0.04));

    expect(readCount).toBeLessThanOrEqual(15);
  });

  test('returns coarser areas when the viewport holds more than 500 tiles', async () => {
    const { cells } = await loadViewport(buildViewport(46, 10, 1));

    expect(new Set(cells.map((cell) => !isTile(cell) && cell.resolution))).toEqual(new Set([6]));
  });

  test('reads nothing for a viewport on another continent', async () => {
    expect(await loadViewport(buildViewport(-30, 140, 1))).toEqual({ cells: [], readCount: 0 });
  });
});
