import { listInvoices } from '@/db/invoiceRepository';
import { listTombstones } from '@/db/tombstoneRepository';
import { createTestApp } from '@test/createTestApp';
import { buildCarrier } from '@test/factories/carrier';
import { buildInvoice } from '@test/factories/invoice';
import { createSeededApp } from '@test/seedRecords';

const PHONE = buildCarrier();
const WORK = buildCarrier({ label: 'Work', code: '/WORK123', isDefault: false });
const NEW_CARRIER = { label: 'New', code: '/NEW1234', isDefault: false };
const TEN_CARRIERS = Array.from({ length: 10 }, (_, index) =>
  buildCarrier({ code: `/CODE00${index}`, isDefault: index === 0 }),
);

function listDefaultLabels({ recordsStore }) {
  const { carriers } = recordsStore.getState();
  return carriers.filter(({ isDefault }) => isDefault).map(({ label }) => label);
}

describe('saveCarrier', () => {
  test('persists the normalized code', async () => {
    const { services, adapters } = await createSeededApp();

    await services.saveCarrier({ ...NEW_CARRIER, code: '/ab12.+-' });

    const restartedApp = await createTestApp({ adapters });
    expect(restartedApp.services.recordsStore.getState().carriers).toMatchObject([
      { code: '/AB12.+-' },
    ]);
  });

  test('makes the first carrier the default', async () => {
    const { services } = await createSeededApp();

    await services.saveCarrier(NEW_CARRIER);

    expect(listDefaultLabels(services)).toEqual(['New']);
  });

  test.each([
    [true, 'New'],
    [false, 'My phone'],
  ])('with isDefault %s, the only default is %s', async (isDefault, expected) => {
    const { services } = await createSeededApp({ carriers: [WORK, PHONE] });

    await services.saveCarrier({ ...NEW_CARRIER, isDefault });

    expect(listDefaultLabels(services)).toEqual([expected]);
  });

  test('rejects a stored code in another spelling', async () => {
    const { services } = await createSeededApp({ carriers: [WORK] });

    await expect(services.saveCarrier({ ...NEW_CARRIER, code: '/work123' })).rejects.toMatchObject({
      rule: 'duplicateCarrierCode',
    });
  });

  test('rejects an eleventh carrier', async () => {
    const { services } = await createSeededApp({ carriers: TEN_CARRIERS });

    await expect(services.saveCarrier(NEW_CARRIER)).rejects.toMatchObject({ rule: 'carrierLimit' });
  });

  test('edits a carrier while ten are stored', async () => {
    const { services } = await createSeededApp({ carriers: TEN_CARRIERS });

    await services.saveCarrier({ ...TEN_CARRIERS[0], label: 'Renamed' });

    expect(listDefaultLabels(services)).toEqual(['Renamed']);
  });

  test('leaves a tombstone for the previous code', async () => {
    const { services } = await createSeededApp({ carriers: [PHONE] });

    await services.saveCarrier({ ...PHONE, code: '/NEW1234' });

    expect(await services.database.read(listTombstones)).toMatchObject([
      { kind: 'carrier', naturalKey: PHONE.code },
    ]);
  });
});

describe('deleteCarrier', () => {
  test('keeps its invoices as cloud invoices', async () => {
    const invoice = buildInvoice({ carrierId: PHONE.id, isCloudInvoice: true });
    const { services } = await createSeededApp({ carriers: [PHONE], invoices: [invoice] });

    await services.deleteCarrier(PHONE.id);

    expect(await services.database.read(listInvoices)).toEqual([{ ...invoice, carrierId: null }]);
  });

  test('makes another carrier the default', async () => {
    const { services } = await createSeededApp({ carriers: [PHONE, WORK] });

    await services.deleteCarrier(PHONE.id);

    expect(listDefaultLabels(services)).toEqual(['Work']);
  });

  test('leaves a tombstone', async () => {
    const { services } = await createSeededApp({ carriers: [PHONE] });

    await services.deleteCarrier(PHONE.id);

    expect(await services.database.read(listTombstones)).toMatchObject([
      { id: PHONE.id, naturalKey: PHONE.code },
    ]);
  });
});
