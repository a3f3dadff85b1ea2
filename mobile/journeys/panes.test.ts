import { screen } from '@testing-library/react-native';

import {
  control,
  controls,
  emptyCompany,
  eventually,
  field,
  fill,
  northGoods,
  openItem,
  openTab,
  phoneOf,
  SCREENS,
  see,
  seeNo,
  seeTotal,
  tap,
  ZONE_A,
} from '../testing';

const ON_ITS_SIDE = { width: 1000, height: 600 };

function nativeParentsOf(node) {
  const parents = [];
  for (let at = node.parent; at; at = at.parent) if (typeof at.type === 'string') parents.push(at);
  return parents;
}

test('a tab’s first screen is in its native stack, and a push leaves the views around that alone', async () => {
  await phoneOf((await northGoods()).owner);
  const parents = nativeParentsOf(control('Depot'));
  const stacks = parents.filter(({ type }) => type === 'RNSScreenStack');
  expect(stacks.length).toBe(2);

  // Fabric moves a view's children when one of these changes, which makes a transition flicker.
  const around = () =>
    parents.slice(parents.indexOf(stacks[0])).map(({ props }) => {
      const { style, pointerEvents, importantForAccessibility, accessibilityElementsHidden } =
        props;
      return { style, pointerEvents, importantForAccessibility, accessibilityElementsHidden };
    });
  const before = around();
  await tap('Depot');
  await see(ZONE_A);
  expect(around()).toEqual(before);
});

test('on a tablet no pane starts empty, and what it shows is no recent item', async () => {
  await phoneOf((await northGoods()).owner, { screen: SCREENS.tablet });
  await see('Shop', ZONE_A);
  await openTab('Items');
  await seeTotal(50);
  await openTab('Activity');
  await see('Today', 'Reverse');
  await openTab('Settings');
  await see('Sign out', 'Nothing pending');
  await openTab('Branches');
  await see('Shop');
  await seeNo('Recent items');
});

test('a tablet’s list has the tab to itself until there is something to open', async () => {
  const company = await emptyCompany();
  await phoneOf(company.owner, { screen: SCREENS.tablet });
  await see('No branches yet');
  expect(
    nativeParentsOf(screen.getByText('No branches yet')).filter(
      ({ type }) => type === 'RNSScreenStack',
    ).length,
  ).toBe(2);
  await company.create('branch', { name: 'Depot', kind: 'warehouse' });
  await see('Branches', 'No zones yet');
});

test('a tablet’s list replaces all that it had opened', async () => {
  const phone = await phoneOf((await northGoods()).owner, { screen: SCREENS.tablet });
  await tap('Depot', ZONE_A);
  await see('Bolt M6');
  await tap('Shop');
  await see('B');
  await phone.back();
  await see(ZONE_A);
  expect(controls('Back').length).toBe(0);
});

test('a filter that is chosen after a turn still reaches its list', async () => {
  const phone = await phoneOf((await northGoods()).owner, { screen: ON_ITS_SIDE });
  await openTab('Activity');
  await tap('Branch');
  await see('All branches');
  phone.turn();
  await tap('Shop');
  await see('Branch: Shop');
});

test('turning a tablet keeps the open item and the search', async () => {
  const phone = await phoneOf((await northGoods()).owner, { screen: ON_ITS_SIDE });
  await openItem('Bolt M6');
  await fill({ Search: 'bol' });
  phone.turn();
  await seeTotal(50);
  await seeNo('Search');
  await phone.back();
  await eventually(() => expect(field('Search')).toHaveDisplayValue('bol'));
});
