import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Text } from 'react-native';
import { FailureBanner, FailureNotice } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { LongList } from '@/components/ui/LongList';
import { OneFieldForm } from '@/components/ui/OneFieldForm';
import { Page } from '@/components/ui/Page';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { CallFailure } from '@/services/api/failure';
import { useToast } from '@/services/feedback/toasts';
import { useConnection } from '@/services/network/connection';
import { renderScreen } from '../support/renderApp';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(70),
  };
});

const button = (name) => screen.getByRole('button', { name });
const layoutOf = (height) => ({ nativeEvent: { layout: { width: 390, height } } });

describe('a screen reader hears', () => {
  const heard = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
  beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

  it('a field’s error and a toast, each once', async () => {
    await renderScreen(() => (
      <Page title="Form">
        <OneFieldForm label="Name" maxCharacters={9} blankError="Type a name." submitLabel="Save" />
      </Page>
    ));
    await act(async () => fireEvent.press(button('Save')));
    await screen.findByText('Type a name.');
    for (const message of ['Saved', null]) act(() => useToast.setState({ message }));
    expect(heard()).toEqual(['Type a name.', 'Saved']);
  });

  it.each([
    [true, FailureBanner, /^Our server cannot be reached/],
    [true, FailureNotice, /^This could not be loaded\. Our server cannot be reached/],
    [false, FailureNotice, /^You are offline\. This needs a connection/],
  ])(
    'whether it is the server or the connection that fails (network: %s)',
    async (hasNetwork, Failure, text) => {
      useConnection.setState({ hasNetwork, isOnline: false });
      await renderScreen(() => <Failure error={new CallFailure('unreachable')} />);
      expect(heard()).toEqual([expect.stringMatching(text)]);
    },
  );
});

it.each([
  ['page', Page],
  ['sheet', Sheet],
])('a %s has the caret kept above both the keyboard and its footer', async (_, Frame) => {
  await renderScreen(() => (
    <Frame title="Visit" footer={<Button label="Save note" />}>
      <TextField multiline label="Note" value="" />
    </Frame>
  ));
  fireEvent(button('Save note'), 'layout', layoutOf(130));
  const follower = screen.UNSAFE_root.find(({ props }) => 'bottomOffset' in props);
  expect(follower.props.bottomOffset).toBeGreaterThan(130);
  // A field that scrolled by itself would hide its caret from the page.
  expect(within(follower).getByLabelText('Note').props.scrollEnabled).toBe(false);
});

it('a double tap acts once, even when the first tap has put another button under the finger', async () => {
  function Steps() {
    const [step, setStep] = useState(1);
    return <Button key={step} label={`Step ${step}`} onPress={() => setStep(step + 1)} />;
  }
  await renderScreen(Steps);
  jest.useFakeTimers();
  const tapAt = (timestamp, pageX) =>
    fireEvent.press(button(/^Step/), { nativeEvent: { timestamp, pageX, pageY: 600 } });
  tapAt(1000, 100);
  tapAt(1180, 106);
  expect(button('Step 2')).toBeTruthy();
  tapAt(1200, 200);
  tapAt(1700, 200);
  expect(button('Step 4')).toBeTruthy();
  jest.useRealTimers();
});

it('a long list ignores the size of a row that has just left it', async () => {
  function Results() {
    const [data, setData] = useState(['a', 'b', 'c']);
    return (
      <>
        <Button label="Narrow" onPress={() => setData(['a'])} />
        <LongList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
      </>
    );
  }
  await renderScreen(Results);
  await screen.findByText('c');
  const { onLayout } = screen.UNSAFE_root.find(
    ({ type, props }) => type === 'View' && props.index === 2,
  ).props;
  await act(async () => fireEvent.press(button('Narrow')));
  expect(() => onLayout(layoutOf(70))).not.toThrow();
});
