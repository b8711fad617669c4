import { createPhone } from '@/test-utils/phone';

import { deviceBillingServices } from '../billing.device';
import { entitlementRecord } from '../billing.records';
import { entitlementKeeper, startBilling } from '../entitlement';
import { billingOn } from '../storeBilling';

const KOLA = 'emume.support.kola';
const MONTHLY = 'emume.support.monthly';
const YEARLY = 'emume.support.yearly';

const purchase = (fields = {}) => ({
  productId: KOLA,
  token: 'token-1',
  state: 'purchased',
  verified: true,
  acknowledged: true,
  ...fields,
});
const failure = (code) => Object.assign(new Error(code), { code });
const settle = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The app, started over a native module that answers as each test tells it to. */
async function launch({ held = [], phone = createPhone(), ...setup } = {}) {
  const native = {
    products: jest.fn(async () => []),
    purchase: jest.fn(async () => 'purchased'),
    purchases: jest.fn(async () => held),
    acknowledge: jest.fn(async () => {}),
    sync: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove() {} })),
  };
  const billing = billingOn(native, { platform: 'android', playKey: 'KEY', ...setup });
  const services = { ...(await phone.launch()), ...billing };
  startBilling(services);
  await settle();
  return {
    ...billing,
    native,
    keeper: entitlementKeeper(services),
    stored: services.vault.open(entitlementRecord).get,
    async resume() {
      services.clock.resume();
      await settle();
    },
  };
}

describe('buying', () => {
  test('a verified purchase gives the perk and is acknowledged', async () => {
    const { native, keeper, stored } = await launch();
    native.purchases.mockResolvedValue([purchase({ productId: MONTHLY, acknowledged: false })]);
    expect(await keeper.buy(MONTHLY)).toBe('purchased');
    expect(native.purchase).toHaveBeenCalledWith(MONTHLY, true);
    expect(native.purchases).toHaveBeenLastCalledWith('KEY');
    expect(native.acknowledge.mock.calls).toEqual([['token-1']]);
    expect(stored()).toMatchObject({
      supporter: true,
      productId: MONTHLY,
      verifiedAt: Date.parse('2027-01-07T08:00Z'),
    });
  });

  test.each([
    ['whose signature fails', { verified: false }],
    ['of some other product', { productId: 'coins' }],
  ])('a purchase %s gives nothing and is left to be refunded', async (_, fields) => {
    const { native, keeper, stored } = await launch();
    native.purchases.mockResolvedValue([purchase({ ...fields, acknowledged: false })]);
    expect(await keeper.buy(KOLA)).toBe('unconfirmed');
    expect(stored().supporter).toBe(false);
    expect(native.acknowledge).not.toHaveBeenCalled();
  });

  test.each(['cancelled', 'refused'])('a %s payment changes nothing', async (outcome) => {
    for (const held of [[], [purchase()]]) {
      const { native, keeper, stored } = await launch({ held });
      const before = stored();
      native.purchase.mockResolvedValue(outcome);
      expect(await keeper.buy(MONTHLY)).toBe(outcome);
      expect(stored()).toBe(before);
    }
  });

  test('a pending payment gives nothing until it clears, and is acknowledged on resume', async () => {
    const { native, keeper, stored, resume } = await launch();
    native.purchase.mockResolvedValue('pending');
    native.purchases.mockResolvedValue([purchase({ state: 'pending', acknowledged: false })]);
    expect(await keeper.buy(KOLA)).toBe('pending');
    expect(stored()).toMatchObject({ supporter: false, pending: [KOLA] });
    expect(native.acknowledge).not.toHaveBeenCalled();

    native.purchases.mockResolvedValue([purchase({ acknowledged: false })]);
    await resume();
    expect(stored()).toMatchObject({ supporter: true, pending: [] });
    expect(native.acknowledge).toHaveBeenCalledWith('token-1');
  });

  test('an acknowledgement that fails costs no perk and is tried again', async () => {
    const { native, stored, resume } = await launch();
    native.purchases.mockResolvedValue([purchase({ acknowledged: false })]);
    native.acknowledge.mockRejectedValueOnce(failure('ERR_STORE'));
    await resume();
    expect(stored().supporter).toBe(true);
    await resume();
    expect(native.acknowledge).toHaveBeenCalledTimes(2);
  });

  test('a slow answer from before a purchase does not undo it', async () => {
    const { native, keeper, stored, resume } = await launch();
    native.purchases.mockReturnValueOnce(new Promise((answer) => setTimeout(answer, 5000, [])));
    await resume();
    native.purchases.mockResolvedValue([purchase()]);
    await keeper.buy(KOLA);
    await jest.advanceTimersByTimeAsync(5000);
    expect(stored().supporter).toBe(true);
  });
});

describe('keeping the perk', () => {
  test('a refund or expiry that the store reports ends it', async () => {
    const { native, stored } = await launch({ held: [purchase()] });
    expect(stored().supporter).toBe(true);
    native.purchases.mockResolvedValue([]);
    const [[, reportChange]] = native.addListener.mock.calls;
    reportChange();
    await settle();
    expect(stored()).toMatchObject({ supporter: false, productId: null, verifiedAt: null });
  });

  test('the last verified state outlives a failing store, and a silent one after a restart', async () => {
    const phone = createPhone();
    const first = await launch({ phone, held: [purchase()] });
    const verified = first.stored();
    first.native.purchases.mockRejectedValue(failure('ERR_STORE'));
    first.native.purchase.mockRejectedValue(failure('ERR_STORE'));
    await first.resume();
    expect(await first.keeper.buy(MONTHLY)).toBe('failed');

    const second = await launch({ phone, held: new Promise(() => {}) });
    const restoring = second.keeper.restore();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await restoring).toBe('restoreFailed');
    expect(second.stored()).toEqual({ ...verified, supporter: true });
  });

  test('only Restore makes the store ask for a sign-in', async () => {
    const { native, keeper, stored, resume } = await launch({
      platform: 'ios',
      playKey: undefined,
    });
    await resume();
    expect(native.sync).not.toHaveBeenCalled();
    expect(await keeper.restore()).toBe('nothingToRestore');
    native.sync.mockImplementation(async () => native.purchases.mockResolvedValue([purchase()]));
    expect(await keeper.restore()).toBe('restored');
    expect(stored().supporter).toBe(true);
  });
});

describe('products', () => {
  test("carry the store's prices and terms, and are left out when those are unclear", async () => {
    const { native, billing } = await launch();
    const listed = [
      { id: YEARLY, price: '£9.99', period: null },
      { id: MONTHLY, price: '£2.49', period: 'P3M' },
      { id: KOLA, price: '£0.99' },
    ];
    native.products.mockImplementation(async (ids) => listed.filter(({ id }) => ids.includes(id)));
    expect(await billing.products()).toMatchObject([
      { id: KOLA, price: '£0.99', renewal: null },
      { id: MONTHLY, price: '£2.49', renewal: { unit: 'month', count: 3 } },
    ]);
  });

  test('a phone without a store differs from a store that cannot be reached', async () => {
    const { native, billing } = await launch();
    native.products.mockRejectedValue(failure('ERR_NO_STORE'));
    expect(await billing.products()).toEqual([]);
    native.products.mockRejectedValue(failure('ERR_STORE'));
    await expect(billing.products()).rejects.toThrow();
  });

  test('Android sells nothing without the key that would verify it', async () => {
    const { native, billing, keeper } = await launch({ playKey: undefined });
    native.products.mockResolvedValue([{ id: KOLA, price: '£0.99' }]);
    expect(await billing.products()).toEqual([]);
    expect(await keeper.buy(KOLA)).toBe('failed');
    expect(native.purchase).not.toHaveBeenCalled();
  });

  test('a build without the module sells nothing and keeps the last verified state', async () => {
    const phone = createPhone();
    await launch({ phone, held: [purchase()] });
    const services = { ...(await phone.launch()), ...deviceBillingServices() };
    startBilling(services);
    await settle();
    expect(await services.billing.products()).toEqual([]);
    expect(services.vault.open(entitlementRecord).get().supporter).toBe(true);
  });
});
