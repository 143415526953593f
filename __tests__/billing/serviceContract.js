import { entitlementSchema } from '@/types/coach';
import { DAY, NOW } from '../support/fixtures';

/**
 * What the app relies on in any EntitlementService. `install` gives a fresh installation as a function that
 * launches the app and returns the service. Its store, or the store's stand-in, approves a purchase.
 */
export function honoursServiceContract(install) {
  let launch;
  beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
    launch = install();
  });
  afterEach(() => jest.useRealTimers());
  const subscribed = { active: true, source: 'STORE' };
  const trialEndsAt = new Date(NOW + 14 * DAY).toISOString();

  test('starts a trial that ends 14 days after first launch', async () => {
    expect(entitlementSchema.parse(await launch().getEntitlement())).toEqual({
      active: true,
      trialEndsAt,
      source: 'TRIAL',
    });
  });

  test('keeps that end across launches, and is not active after it', async () => {
    await launch().getEntitlement();
    jest.setSystemTime(NOW + 14 * DAY);
    expect(await launch().getEntitlement()).toEqual({ active: false, trialEndsAt, source: 'TRIAL' });
  });

  test('a purchase is active at once and after the trial', async () => {
    expect(await launch().purchase()).toMatchObject(subscribed);
    jest.setSystemTime(NOW + 20 * DAY);
    expect(await launch().getEntitlement()).toMatchObject(subscribed);
  });

  test('restores a purchase', async () => {
    await launch().purchase();
    expect(await launch().restore()).toMatchObject(subscribed);
  });
}
