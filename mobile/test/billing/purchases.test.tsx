import { fireEvent, screen } from '@testing-library/react-native';
import { PaywallScreen } from '@/features/billing/screens/PaywallScreen';
import { billing } from '@/features/billing/services/billing.service';
import { ownedPurchases } from '@/data/plan/ownedPurchases';
import { formatPrice, monthlyShareOf, yearlySavingPercent } from '@/features/billing/services/prices';
import { resendReceipts } from '@/features/billing/services/receipts.service';
import { currentAudience, currentPlan } from '@/data/plan/planState';
import { callServer } from '@/data/session/callServer';
import { CallFailure } from '@/services/api/failure';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { useSession } from '@/data/session/sessionStore';
import { openPhoneData, renderScreen } from '../support/renderApp';

let mockAdapter = null;
jest.mock('@/features/billing/services/storeAdapter', () => ({
  get storeAdapter() {
    return mockAdapter;
  },
}));
jest.mock('@/data/session/callServer');

const RECEIPT = { store: 'apple', proof: 'signed' };
const offer = (planId, amount, trialDays = 14, currency = 'EUR') => ({
  planId,
  price: { amount, currency },
  trialDays,
});
const signInAs = (id) =>
  useSession.setState({ user: id && { id, entitlement: 'free', entitlementExpiresAt: null }, token: id });
const unsentOf = (owner) => ownedPurchases.countUnsent(phoneDatabase, owner);

function granted() {
  const [checkedAt, entitlementExpiresAt] = [0, 86_400_000].map((ms) =>
    new Date(Date.now() + ms).toISOString(),
  );
  return {
    state: 'active',
    status: { entitlement: 'trial', entitlementExpiresAt, checkedAt, subscription: null },
  };
}

beforeEach(async () => {
  await openPhoneData();
  signInAs(null);
  callServer.mockReset().mockRejectedValue(new CallFailure('unreachable'));
});

describe('the Paywall', () => {
  it('says that purchases are unavailable in a release build', async () => {
    mockAdapter = jest.requireActual('@/features/billing/services/storeAdapter').storeAdapter;
    await renderScreen(PaywallScreen, { feature: 'no such feature' });
    expect(await screen.findByText('Purchases are unavailable')).toBeTruthy();
    expect(screen.getByText('Get more from every trip')).toBeTruthy();
    expect(screen.queryByText(/trial|Subscribe/)).toBeNull();
  });

  it('takes its prices from the store, and promises a trial only where the store does', async () => {
    mockAdapter = { getOffers: async () => [offer('yearly', 23.99, 0), offer('monthly', 2.99)] };
    await renderScreen(PaywallScreen);
    expect(await screen.findByText(/^€23.99 a year, renewed until you cancel/)).toBeTruthy();
    expect(screen.queryByText(/trial/)).toBeNull();
    fireEvent.press(screen.getByText('Monthly'));
    expect(screen.getByText('Start 14-day free trial')).toBeTruthy();
  });
});

describe('a purchase', () => {
  beforeEach(() => {
    mockAdapter = {
      buy: jest.fn(async () => ({ outcome: 'bought', receipt: RECEIPT })),
      finish: jest.fn(async () => {}),
    };
  });

  it('is finished in the store only once the server has it, and is sent for its buyer alone', async () => {
    signInAs('eva');
    callServer.mockRejectedValue(new CallFailure('server'));
    expect(await billing.purchase('yearly')).toBe('unsent');
    expect(mockAdapter.buy).toHaveBeenCalledWith({ planId: 'yearly', accountId: 'eva', withTrial: true });
    expect([await unsentOf('eva'), mockAdapter.finish.mock.calls]).toEqual([1, []]);

    callServer.mockResolvedValue(granted());
    signInAs('jan');
    await resendReceipts();
    expect([await unsentOf('eva'), currentAudience()]).toEqual([1, 'free']);
    signInAs('eva');
    await resendReceipts();
    expect([await unsentOf('eva'), currentAudience()]).toEqual([0, 'trial']);
    expect(mockAdapter.finish.mock.calls).toEqual([[RECEIPT]]);
  });

  it('is not sent again after a refusal for good', async () => {
    signInAs('ota');
    callServer.mockRejectedValue(new CallFailure('refused', { code: 'bad_receipt' }));
    expect([await billing.purchase('yearly'), await unsentOf('ota')]).toEqual(['invalid', 0]);
  });

  it('does not reach a user who signed in while it was being sent', async () => {
    signInAs('iva');
    callServer.mockImplementation(async () => (signInAs('petr'), granted()));
    await billing.purchase('yearly');
    expect(currentAudience()).toBe('free');
  });

  it('waits for approval where the store gives no receipt yet', async () => {
    signInAs('ada');
    mockAdapter.buy.mockResolvedValue({ outcome: 'pending' });
    expect([await billing.purchase('yearly'), currentPlan().awaitsApproval]).toEqual(['pending', true]);
  });
});

describe('prices', () => {
  it('are written as each language writes them', () => {
    const yearly = { amount: 590, currency: 'CZK' };
    const shown = [
      formatPrice(yearly, 'cs'),
      formatPrice(monthlyShareOf(yearly), 'cs'),
      formatPrice(yearly, 'en'),
    ];
    expect(shown.map((text) => text.replace(/\s/g, ' '))).toEqual(['590 Kč', '49,17 Kč', 'CZK 590']);
  });

  it('claim a saving only where there is one, rounded down', () => {
    const saving = (...offers) => yearlySavingPercent([offer('monthly', 10), ...offers]);
    expect(saving(offer('yearly', 60.5))).toBe(49);
    expect([saving(offer('yearly', 130)), saving(offer('yearly', 60, 14, 'CZK')), saving()]).toEqual([
      0, 0, 0,
    ]);
  });
});
