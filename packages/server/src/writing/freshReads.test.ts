import { ENGINES, northGoods, startTestServer, TestUser } from '../testing';

describe.each(ENGINES)('between two commits of operations on %s', engine => {
  const codeOf = async (user: TestUser, operation: object) => {
    const [outcome] = await user.batch([operation]);
    return outcome!.status === 'applied' ? 'applied' : outcome!.code;
  };

  test.each(['this process', 'another process'])('what %s changes is seen', async who => {
    const server = await startTestServer(engine);
    const { owner, company, shop, zoneB, transfer } = await northGoods(server);
    const staff = await company.addMember('staff');
    const elsewhere =
      who === 'this process'
        ? owner
        : new TestUser(await startTestServer(engine, server.storage), owner.session);

    expect(await codeOf(staff, transfer(1))).toBe('applied');
    await company.apply([company.op('branch.archive', { id: shop })], elsewhere);
    expect(await codeOf(staff, transfer(1))).toBe('archived');
    await company.apply([company.op('branch.restore', { id: shop })], elsewhere);
    expect(await codeOf(staff, transfer(1))).toBe('applied');

    const back = transfer(2, { fromZoneId: zoneB, toZoneId: transfer(1).payload.fromZoneId });
    await company.apply([back, company.op('zone.delete', { id: zoneB })], elsewhere);
    expect(await codeOf(staff, transfer(1))).toBe('not_found');

    await elsewhere.call('PATCH', staff.memberPath, { role: 'viewer' });
    expect(await codeOf(staff, transfer(1))).toBe('forbidden');
    await elsewhere.call('DELETE', staff.memberPath);
    expect(await codeOf(staff, transfer(1))).toBe('not_a_member');
  });
});
