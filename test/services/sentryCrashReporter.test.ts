import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from '@/services/sentryCrashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const EMAIL = 'dana@example.com';
const TOKEN = 'Zk3v9QxLr2Tn8WcYb5Hs1JmPd7AeUo4Gi6Nf0KqRt-_';

function getInitOptions(dsn) {
  createSentryCrashReporter(dsn);
  return jest.mocked(Sentry.init).mock.lastCall![0];
}

it('removes e-mail addresses, tokens and invite codes from an event', () => {
  const { beforeSend } = getInitOptions('http://key@localhost/1');
  const event = {
    type: undefined,
    message: `Failed for ${EMAIL}`,
    user: { id: 'user-1', email: EMAIL, ip_address: '127.0.0.1' },
    request: { headers: { Authorization: `Bearer ${TOKEN}` } },
    breadcrumbs: [{ category: 'console', message: EMAIL }],
    extra: { __serialized__: { token: TOKEN } },
    exception: { values: [{ type: 'Error', value: `${TOKEN} at /join/K7PM4Q` }] },
  };

  expect(beforeSend!(event, {})).toEqual({
    message: 'Failed for [email]',
    user: { id: 'user-1' },
    exception: { values: [{ type: 'Error', value: '[token] at /join/[code]' }] },
  });
});

it('is disabled without a DSN', () => {
  expect(getInitOptions(undefined).enabled).toBe(false);
});

it('identifies the user by id only', () => {
  createSentryCrashReporter(undefined).setUserId('user-1');
  expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: 'user-1' });
});
