import type { Coordinate } from '../geometry/coordinate';
import { reduceDraft, type DraftEdit, type RouteDraft } from './routeDraft';

const [A, B, C] = [1, 2, 3].map((lat) => ({ lat, lng: 0 }));

function buildDraft(waypoints: Coordinate[]): RouteDraft {
  return { request: { waypoints, surface: 'road', sport: 'ride' }, undoStack: [] };
}

const EDITS: [DraftEdit, Coordinate[]][] = [
  [{ type: 'insert', index: 2, coordinate: C }, [A, B, C]],
  [{ type: 'insert', index: 1, coordinate: C }, [A, C, B]],
  [{ type: 'move', index: 0, coordinate: C }, [C, B]],
  [{ type: 'remove', index: 0 }, [B]],
  [{ type: 'reverse' }, [B, A]],
  [{ type: 'closeLoop' }, [A, B, A]],
  [{ type: 'clear' }, []],
  [{ type: 'setWaypoints', waypoints: [C, A] }, [C, A]],
];

test.each(EDITS)('%j changes the waypoints', (edit, expectedWaypoints) => {
  expect(reduceDraft(buildDraft([A, B]), edit).request.waypoints).toEqual(expectedWaypoints);
});

test.each(EDITS)('undo takes back %j', (edit) => {
  const draft = buildDraft([A, B]);

  expect(reduceDraft(reduceDraft(draft, edit), { type: 'undo' })).toEqual(draft);
});

test('moving the start of a loop keeps it closed', () => {
  const draft = reduceDraft(buildDraft([A, B, A]), { type: 'move', index: 0, coordinate: C });

  expect(draft.request.waypoints).toEqual([C, B, C]);
});

test('choosing the current surface leaves nothing to undo', () => {
  const draft = reduceDraft(buildDraft([A, B]), { type: 'setSurface', surface: 'road' });

  expect(draft.undoStack).toEqual([]);
});

test('a waypoint past the hundredth is not added', () => {
  const draft = buildDraft(Array(100).fill(A));

  expect(reduceDraft(draft, { type: 'insert', index: 100, coordinate: B })).toBe(draft);
});
