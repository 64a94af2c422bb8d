import {
  createBackedUpPhone,
  createPhone,
  createSecondPhone,
  listCarrierCodes,
} from '@test/accountTestApp';
import { buildCarrier } from '@test/factories/carrier';
import { buildFavorite } from '@test/factories/content';
import { buildInvoice, buildInvoices } from '@test/factories/invoice';
import { buildCarriers, buildRecordSet } from '@test/factories/recordSet';

const cloud = buildRecordSet({
  carriers: [buildCarrier({ code: '/CLOUD01' })],
  invoices: buildInvoices(3),
  favorites: [buildFavorite()],
});
const local = buildRecordSet({ carriers: [buildCarrier({ code: '/LOCAL01' })] });

test('replace leaves exactly the cloud records, with nothing pending', async () => {
  const phone = await createSecondPhone(cloud, local);

  await phone.services.replaceWithCloudCopy();

  expect(await phone.readRecords()).toEqual(cloud);
  expect(phone.getStatus()).toBe('upToDate');
});

test('a restore reloads the stores', async () => {
  const { services } = await createSecondPhone(cloud);

  await services.replaceWithCloudCopy();

  expect(services.recordsStore.getState().carriers).toEqual(cloud.carriers);
  expect(services.favoritesStore.getState().entries.size).toBe(1);
});

test('merge uploads the records of both sides', async () => {
  const phone = await createSecondPhone(cloud, local);

  await phone.services.mergeCloudCopy();
  await phone.services.sendPendingRequests();

  expect(listCarrierCodes(phone.api.findBackup()?.document)).toEqual(['/CLOUD01', '/LOCAL01']);
});

test('merge stores the unchanged, the replaced and the added invoices', async () => {
  const updatedAt = '2030-01-01T00:00:00.000Z';
  const unchanged = buildInvoice({ number: 'AB00000001' });
  const outdated = buildInvoice({ number: 'AB00000002' });
  const cloudInvoices = [
    buildInvoice({ number: outdated.number, updatedAt }),
    buildInvoice({ number: 'AB00000003' }),
  ];
  const phone = await createSecondPhone(
    { invoices: cloudInvoices },
    { invoices: [unchanged, outdated] },
  );

  await phone.services.mergeCloudCopy();

  expect((await phone.readRecords()).invoices).toEqual([unchanged, ...cloudInvoices]);
});

test('a merge that adds nothing to the cloud uploads nothing', async () => {
  const phone = await createSecondPhone(cloud, { carriers: cloud.carriers });

  await phone.services.mergeCloudCopy();
  await phone.services.sendPendingRequests();

  expect(phone.api.findBackup()?.revision).toBe(1);
  expect(phone.getStatus()).toBe('upToDate');
});

test('merge keeps a record that was saved after the download', async () => {
  const phone = await createSecondPhone(cloud);
  await phone.addCarrier('/LATE001');

  await phone.services.mergeCloudCopy();

  expect(listCarrierCodes(await phone.readRecords())).toEqual(['/CLOUD01', '/LATE001']);
});

test("a deletion in one account removes nothing from another account's backup", async () => {
  const carrier = buildCarrier({ code: '/CLOUD01' });
  const phone = await createPhone((await createBackedUpPhone(cloud)).api);
  await phone.writeRecords({ carriers: [carrier, ...local.carriers] });
  await phone.signIn('roommate@example.com');
  await phone.services.deleteCarrier(carrier.id);
  await phone.services.signOut();
  await phone.signIn();

  await phone.services.mergeCloudCopy();

  expect(listCarrierCodes(await phone.readRecords())).toEqual(['/CLOUD01', '/LOCAL01']);
});

test.each(['mergeCloudCopy', 'replaceWithCloudCopy'] as const)(
  'a failed write during %s changes nothing',
  async (methodName) => {
    const phone = await createSecondPhone(cloud, local);
    phone.adapters.sqlite.failingStatementPattern = /insert into "favorites"/i;

    await phone.services[methodName]();

    expect(await phone.readRecords()).toEqual(local);
    expect(phone.getState().failure).toEqual({ operation: 'restore', reason: 'device' });
    expect(phone.getStatus()).toBe('paused');
  },
);

test.each([
  ['newerFormat', { formatVersion: 2 }],
  ['malformed', { formatVersion: 1, ...cloud, invoices: [{}] }],
])('a document with the failure reason %s cannot be restored', async (reason, document) => {
  const phone = await createBackedUpPhone(local);
  const body = { ...phone.api.findBackup(), revision: 2, document };
  phone.server.setHandler('GET /backup', () => ({ body }));

  await phone.services.loadCloudCopy();
  expect(phone.getState().failure).toEqual({ operation: 'download', reason });
  await phone.services.replaceWithCloudCopy();

  expect(await phone.readRecords()).toEqual(local);
});

describe('a merge above the carrier limit', () => {
  const cloudCarriers = buildCarriers(6, 'CLOUD0');
  const localCarriers = buildCarriers(6, 'LOCAL0');
  const discardedCarriers = cloudCarriers.slice(0, 2);
  const invoices = [buildInvoice({ carrierId: discardedCarriers[0]?.id })];
  const createPhoneAboveLimit = () =>
    createSecondPhone({ carriers: cloudCarriers, invoices }, { carriers: localCarriers });

  test('changes nothing until the user has chosen', async () => {
    const phone = await createPhoneAboveLimit();

    await phone.services.mergeCloudCopy();

    expect(phone.getState().carrierCandidates).toHaveLength(12);
    expect(listCarrierCodes(await phone.readRecords())).toHaveLength(6);
  });

  test('keeps the chosen carriers and every invoice', async () => {
    const phone = await createPhoneAboveLimit();

    await phone.services.mergeCloudCopy(discardedCarriers);

    const records = await phone.readRecords();
    const carriers = [...cloudCarriers.slice(2), ...localCarriers];
    expect(listCarrierCodes(records)).toEqual(listCarrierCodes({ carriers }));
    expect(records.invoices).toEqual([{ ...invoices[0], carrierId: null }]);
  });
});
