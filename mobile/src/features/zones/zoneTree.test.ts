import type { Zone } from '@mbi/domain';

import { treeGroups, treeRows } from './zoneTree';

const zones = (...places: [string, string?, string?][]) =>
  places.map(
    ([name, aisle = null, shelf = null], index) =>
      ({ id: `zone ${index}`, name, aisle, shelf }) as Zone,
  );

const outline = (list: Zone[], isExpanded = (_key: string) => true) =>
  treeRows(list, isExpanded).map(
    row => `${'  '.repeat(row.depth)}${row.title} (${row.zones.length})`,
  );

test('zones are grouped by name and aisle, and a line without siblings takes one row', () => {
  const list = zones(['A', '1', '1'], ['a', '1', '2'], ['A', '2', '1'], ['B', '3', '2'], ['Yard']);
  expect(outline(list)).toEqual([
    'A (3)',
    '  Aisle 1 (2)',
    '    Shelf 1 (1)',
    '    Shelf 2 (1)',
    '  Aisle 2 › Shelf 1 (1)',
    'B › Aisle 3 › Shelf 2 (1)',
    'Yard (1)',
  ]);
  expect(outline(list, key => key === 'a')).toContain('  Aisle 1 (2)');
  expect(outline(list, () => false)).toEqual(['A (3)', 'B › Aisle 3 › Shelf 2 (1)', 'Yard (1)']);
});

test('zones of one name share a card, and so do single zones that follow each other', () => {
  const groups = treeGroups(zones(['A'], ['B'], ['C', '1'], ['c', '2'], ['D', '1']));
  expect(groups.map(group => [group.name, group.zones.length])).toEqual([
    [undefined, 2],
    ['C', 2],
    [undefined, 1],
  ]);
});

test('a zone that is also the heading of others has a row of its own', () => {
  expect(outline(zones(['A'], ['A', '1']))).toEqual(['A (2)', '  Rest of A (1)', '  Aisle 1 (1)']);
});

test('two places that read the same are both listed', () => {
  expect(outline(zones(['A', '3'], ['A', 'Aisle 3']))).toEqual([
    'A (2)',
    '  Aisle 3 (2)',
    '    Rest of Aisle 3 (1)',
    '    Rest of Aisle 3 (1)',
  ]);
});
