import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, NavigationRouteContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Provider } from 'react-redux';
import { createMessagePair, createSignedInStore } from '../../../../test/assistantFixtures';
import { createFakeServices } from '../../../../test/fakeServices';
import { FakeXmlHttpRequest } from '../../../../test/FakeXmlHttpRequest';
import type { Account } from '../../../data/api';
import type { Text } from '../../components/common/Text';
import { AccountContext } from '../../hooks/useAccount';
import type { QueryState } from '../../hooks/useCachedQuery';
import { ServicesContext } from '../../hooks/useServices';
import { i18n } from '../../i18n';
import { AssistantScreen } from './AssistantScreen';

const mockRenderedTexts: string[] = [];

// Every part of the screen draws a `Text`, so recording those records what re-renders.
jest.mock('../../components/common/Text', () => {
  const { Text: ActualText } = jest.requireActual('../../components/common/Text');
  return {
    Text: (props: ComponentProps<typeof Text>) => {
      mockRenderedTexts.push([props.children].flat().join(''));
      return <ActualText {...props} />;
    },
  };
});

const ACCOUNT_QUERY = {
  data: { enabledFeatures: ['assistant'], programme: { currentDate: '2027-01-11' } },
} as QueryState<Account>;

const ROUTE = {
  key: 'assistant',
  name: 'Assistant',
  params: { question: 'Why?', linkId: 'link-1', period: { period: 'last_7_days' } },
};

const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(500));

const receiveEvent = async (name: string, data: object) => {
  act(() => FakeXmlHttpRequest.getLatest().receiveEvent(name, data));
  await flushTimers();
};

beforeEach(async () => {
  jest.useFakeTimers();
  FakeXmlHttpRequest.install();
  const store = await createSignedInStore([...createMessagePair('b'), ...createMessagePair('a')]);
  render(
    <Provider store={store}>
      <ServicesContext value={createFakeServices()}>
        <I18nextProvider i18n={i18n}>
          <AccountContext value={ACCOUNT_QUERY}>
            <NavigationContainer>
              <BottomSheetModalProvider>
                <NavigationRouteContext value={ROUTE}>
                  <AssistantScreen />
                </NavigationRouteContext>
              </BottomSheetModalProvider>
            </NavigationContainer>
          </AccountContext>
        </I18nextProvider>
      </ServicesContext>
    </Provider>,
  );
  await flushTimers();
  fireEvent(screen.getByTestId('thread-viewport'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 900 } },
  });
  await flushTimers();
});

test('sends the route’s question once, with its context', () => {
  expect(FakeXmlHttpRequest.sentRequests.map(request => request.body)).toEqual([
    { text: 'Why?', context: { period: 'last_7_days', linkId: 'link-1' } },
  ]);
});

test('shows the server’s status in the typing indicator', async () => {
  await receiveEvent('status', { text: 'Checking your funnel' });
  expect(screen.getByText('Checking your funnel')).toBeOnTheScreen();
});

test('re-renders only the streaming bubble on a delta', async () => {
  await receiveEvent('delta', { text: 'Most' });
  expect(screen.getByText('Reply a')).toBeOnTheScreen();
  mockRenderedTexts.length = 0;
  await receiveEvent('delta', { text: ' leave' });
  expect(mockRenderedTexts).toEqual(['Most leave']);
});

test('announces the complete reply to a screen reader', async () => {
  const [message, question] = createMessagePair('c', { text: 'At **sign-up**.' });
  await receiveEvent('done', { message, question });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('At sign-up.');
});
