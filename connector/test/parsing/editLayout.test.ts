import { expect, it } from 'vitest';

import { reassignColumns, setValueReplacements } from '../../src/columnLayouts/editLayout';

it('adds no rule for a column that keeps its match', () => {
  const choices = [{ header: 'Job', matchedHeaders: ['Role'], chosenHeader: 'Role' }];

  expect(reassignColumns({}, choices)).toEqual({ columns: {}, ignore: [] });
});

it('ignores a column that is left out', () => {
  const choices = [{ header: 'Job', matchedHeaders: ['Role'], chosenHeader: '' }];

  expect(reassignColumns({}, choices)).toEqual({ columns: { Role: {} }, ignore: ['Job'] });
});

it('joins the columns that have the same choice', () => {
  const choices = [
    { header: 'Street', matchedHeaders: ['Address'], chosenHeader: 'Address' },
    { header: 'Town', matchedHeaders: [], chosenHeader: 'Address' },
  ];

  expect(reassignColumns({}, choices).columns).toEqual({ Address: { from: ['Street', 'Town'] } });
});

it("keeps a rule's value replacements", () => {
  const layout = { columns: { role: { values: { B: 'Bar' } } }, ignore: ['Area'] };

  expect(
    reassignColumns(layout, [{ header: 'Area', matchedHeaders: [], chosenHeader: 'Role' }]),
  ).toEqual({
    columns: { role: { values: { B: 'Bar' }, from: ['Area'] } },
    ignore: [],
  });
});

it("keeps a column's current source when it adds a replacement", () => {
  const choices = [{ header: 'Area', matchedHeaders: ['Role'], chosenHeader: 'Role' }];

  const layout = setValueReplacements({}, [{ header: 'Role', text: 'B', value: 'Bar' }], choices);

  expect(layout.columns).toEqual({ Role: { from: ['Area'], values: { B: 'Bar' } } });
});

it('removes an omitted replacement', () => {
  const layout = { columns: { Role: { from: 'Area', values: { B: 'Bar' } } } };

  expect(setValueReplacements(layout, [], []).columns).toEqual({ Role: { from: 'Area' } });
});
