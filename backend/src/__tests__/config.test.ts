import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { describe, expect, it } from 'vitest';

import { parseConfig } from '../config';

const EXAMPLE_TEXT = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
const AUTH_SECRET = '0f1e2d3c4b5a69788796a5b4c3d2e1f0';
const SETTINGS = { ...parseEnv(EXAMPLE_TEXT), AUTH_SECRET };

describe('parseConfig', () => {
  it('has the defaults that .env.example shows, and takes blank values as unset', () => {
    const optionalEntries = [...EXAMPLE_TEXT.matchAll(/^# ([A-Z_]+)=(.*)$/gm)].map((match) =>
      match.slice(1)
    );
    expect(optionalEntries).toContainEqual(['PHOTO_CONCURRENCY', '']);
    expect(parseConfig({ ...SETTINGS, ...Object.fromEntries(optionalEntries) })).toEqual(
      parseConfig(SETTINGS)
    );
  });

  it('names every missing setting at once', () => {
    expect(() => parseConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*AUTH_SECRET/);
  });

  it.each([
    ['AUTH_SECRET', 'changeme'],
    ['AUTH_SECRET', 'a'.repeat(64)],
    ['DATABASE_URL', 'mysql://user:password@localhost/dishvane'],
    ['SMTP_URL', 'mail.example.com'],
    ['PORT', 'eighty'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '1'],
    ['APPLE_APP_ID', '123'],
  ])('refuses %s=%s without printing the value', (name, value) => {
    const parseSettings = () => parseConfig({ ...SETTINGS, [name]: value });
    expect(parseSettings).toThrow(name);
    expect(parseSettings).not.toThrow(value);
  });
});
