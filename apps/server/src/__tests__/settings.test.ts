import { expect, test } from 'vitest';

import { parseSettings, readTlsFiles } from '../settings';

const DATABASE_URL = 'postgres://gaugewalk:secret@localhost/gaugewalk';

test.each([
  [{ DATABASE_URL }, 'TLS is required'],
  [{ DATABASE_URL, TRUST_PROXY: '' }, 'TLS is required'],
  [{ DATABASE_URL, TLS_CERT_FILE: 'cert.pem' }, 'Set both TLS_CERT_FILE and TLS_KEY_FILE'],
  [{ DATABASE_URL, TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ DATABASE_URL, TRUST_PROXY: 'loopback', PORT: 'https' }, 'PORT'],
  [{ TRUST_PROXY: 'loopback' }, 'DATABASE_URL'],
])('settings %o are refused with "%s"', (environment, message) => {
  expect(() => parseSettings(environment)).toThrow(message);
});

test('a list of proxies needs no certificate', () => {
  expect(parseSettings({ DATABASE_URL, TRUST_PROXY: '10.0.0.0/8, ::1' })).toMatchObject({
    PORT: 8443,
  });
});

test('a missing certificate file is named', () => {
  expect(() => readTlsFiles('missing.pem', 'key.pem')).toThrow('TLS_CERT_FILE missing.pem');
});
