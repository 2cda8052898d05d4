import { act, renderHook } from '@testing-library/react-native';
import type { FC, PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createFakeServices } from '../../../test/fakeServices';
import { createFakeTransport } from '../../../test/fakeTransport';
import { requestSession, signOut } from '../../data/session/sessionThunks';
import { createAppStore } from '../../store/createAppStore';
import { useAccountQuery } from '../hooks/useAccount';
import { i18n } from '../i18n';
import { AccountProvider } from './AccountProvider';

const runAndFlush = (action: () => unknown) =>
  act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(100);
  });

test('does not show the previous account while the next one loads', async () => {
  jest.useFakeTimers();
  const fetchAccount = jest
    .fn()
    .mockResolvedValueOnce({ data: { email: 'first@example.com', partner: null } })
    .mockReturnValue(new Promise(() => {}));
  const tokens = { accessToken: 'access-token', refreshToken: 'refresh-token' };
  const store = createAppStore({
    services: createFakeServices(),
    apiBaseUrl: 'https://api.example',
    httpAdapter: createFakeTransport(({ url }) =>
      url === '/me' ? fetchAccount() : { data: tokens },
    ),
  });
  const Wrapper: FC<PropsWithChildren> = ({ children }) => (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <AccountProvider>{children}</AccountProvider>
      </I18nextProvider>
    </Provider>
  );
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(requestSession('/auth/login', {}));
  const { result } = renderHook(useAccountQuery, { wrapper: Wrapper });
  await runAndFlush(() => {});
  expect(result.current.data?.email).toBe('first@example.com');

  await runAndFlush(() => store.dispatch(signOut()));
  await runAndFlush(() => store.dispatch(requestSession('/auth/login', {})));

  expect(result.current.data).toBeUndefined();
});
