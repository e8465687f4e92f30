import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useWithPremium } from '@/data/plan/useAccess';
import { callServer } from '@/data/session/callServer';
import { useSession } from '@/data/session/sessionStore';
import { PlanSection } from '@/features/billing/sections/PlanSection';
import { billing } from '@/features/billing/services/billing.service';
import { storeAdapter } from '@/features/billing/services/storeAdapter';
import { ScreenTree } from '@/navigation/ScreenTree';
import { AppProviders } from '@/providers/AppProviders';
import { CallFailure } from '@/services/api/failure';
import { openPhoneData } from '../support/renderApp';

jest.mock('@/data/session/callServer');
jest.mock('expo-linking', () => ({ createURL: () => 'castles://' }));
jest.mock('@/features/billing/services/storeAdapter', () => ({ storeAdapter: {} }));
jest.mock('@/navigation/screens', () => ({
  SCREENS: [
    {
      name: 'Map',
      tab: 'Map',
      path: '',
      component: function Map() {
        return mockHome();
      },
    },
    {
      name: 'Paywall',
      tab: 'Map',
      path: 'premium',
      isModal: true,
      component: require('@/features/billing/screens/PaywallScreen').PaywallScreen,
    },
  ],
}));

function Home() {
  const [isOpen, setOpen] = useState(false);
  const open = useWithPremium('sheet', 'gettingThere', () => setOpen(true));
  return (
    <>
      <Button label="Locked" onPress={() => open()} />
      <PlanSection />
      {isOpen && (
        <Sheet title="Sheet" onClose={() => setOpen(false)}>
          <Text>Wanted</Text>
        </Sheet>
      )}
    </>
  );
}
const mockHome = () => <Home />;

const RECEIPT = { store: 'apple', proof: 'signed' };
const START_TRIAL = 'Start 14-day free trial';
const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
const FREE = { entitlement: 'free', entitlementExpiresAt: null, subscription: null };
const TRIAL = { ...FREE, entitlement: 'trial', entitlementExpiresAt: inDays(14) };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

let server;
const statusNow = () => ({ ...server.plan, checkedAt: inDays(0) });

beforeEach(async () => {
  server = { plan: FREE, coverage: { withStop: 2100, withParking: 0, withBackground: 1, events: 0 } };
  callServer.mockImplementation(async ({ path }) => {
    if (path === '/coverage') return server.coverage;
    return path === '/billing/status' ? statusNow() : { state: server.redeem(), status: statusNow() };
  });
  Object.assign(storeAdapter, {
    getOffers: async () => [{ planId: 'yearly', price: { amount: 590, currency: 'CZK' }, trialDays: 14 }],
    buy: async () => ({ outcome: 'bought', receipt: RECEIPT }),
    ownedReceipts: async () => [RECEIPT],
  });
  const id = expect.getState().currentTestName;
  useSession.setState({ user: { id, ...FREE }, token: id });
  await openPhoneData();
  render(
    <AppProviders>
      <ScreenTree />
    </AppProviders>,
  );
  await screen.findByText('Locked');
});

/** Sends the event that UIKit's appearance callback of the tabs' view controller becomes. */
function tabsGet(event) {
  const [tabs] = screen.UNSAFE_root.findAll(
    ({ props }) => props.screenId?.startsWith('Tabs') && props[event],
  );
  act(() => tabs.props[event]({ nativeEvent: {} }));
}

it('on iOS, the sheet that was tapped is presented only once the Paywall has finished closing', async () => {
  server.redeem = () => ((server.plan = TRIAL), 'active');
  await press('Locked');
  tabsGet('onWillDisappear');
  tabsGet('onDisappear');
  await press(START_TRIAL);
  await screen.findByText('Locked');
  tabsGet('onWillAppear');
  expect(screen.queryByText('Wanted')).toBeNull();
  tabsGet('onAppear');
  expect(await screen.findByText('Wanted')).toBeTruthy();
});

it('closing the Paywall forgets the tap', async () => {
  await press('Locked');
  await press('Close');
  server.plan = TRIAL;
  await act(billing.getEntitlement);
  expect([screen.queryByText('Wanted'), screen.getAllByText('Free trial').length]).toEqual([null, 1]);
});

describe('the Paywall promises', () => {
  it('only what the server has, with its counts', async () => {
    await press('Locked');
    expect(await screen.findByText('Stops for 2,100 places')).toBeTruthy();
    expect(screen.getByText('Dates or links for 1 place')).toBeTruthy();
    expect(screen.queryByText(/park|description|opening hours|admission|event|galler/i)).toBeNull();
  });

  it('nothing for a tapped feature that has no content', async () => {
    server.coverage = {};
    await press('Locked');
    expect(await screen.findByText('Get more from every trip')).toBeTruthy();
  });
});

it('a request for approval that Apple drops in silence leaves the trial to be started again', async () => {
  storeAdapter.buy = async () => ({ outcome: 'pending' });
  await press('Locked');
  await press(START_TRIAL);
  await press('It was declined');
  expect(await screen.findByText(START_TRIAL)).toBeTruthy();
});

describe('restore', () => {
  it.each([
    ['onHold', /as soon as the payment succeeds/],
    ['paused', /as soon as you resume it/],
  ])('finds a subscription that is %s', async (state, answer) => {
    server.plan = { ...FREE, entitlementExpiresAt: inDays(-1), subscription: { state, willRenew: true } };
    server.redeem = () => state;
    await press('Restore purchases');
    expect(await screen.findByText(answer)).toBeTruthy();
  });

  it.each([
    ['another user signs in', () => useSession.setState({ user: { id: 'other', ...FREE }, token: 'other' })],
    ['the user signs out', () => useSession.setState({ user: null, token: null })],
  ])('drops its answer when %s', async (_, change) => {
    server.redeem = () => {
      throw new CallFailure('refused', { code: 'other_account' });
    };
    await press('Restore purchases');
    await screen.findByText(/belongs to another account/);
    act(change);
    await waitFor(() => expect(screen.queryByText(/belongs to another account/)).toBeNull());
  });
});
