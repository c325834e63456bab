import { describe, expect, it } from 'vitest';

import { emailSchema, signInCodeSchema } from '../auth';

describe('emailSchema', () => {
  it.each([
    [' Ana@Example.COM\n', 'ana@example.com'],
    ['ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'ana@example.com'],
    ['\u202Aana@example.com\u202C', 'ana@example.com'],
    ["o'neil+menu@mail.example.co.uk", "o'neil+menu@mail.example.co.uk"],
  ])('normalizes %j', (input, expectedEmail) => {
    expect(emailSchema.parse(input)).toBe(expectedEmail);
  });

  it.each([
    '',
    'ana',
    'ana@example',
    'ana@example.com, bo@example.com',
    'ana@example.com\r\nBcc: bo@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('rejects %j with one message', (input) => {
    expect(emailSchema.safeParse(input).error.issues).toHaveLength(1);
  });
});

describe('signInCodeSchema', () => {
  it.each(['012345', ' 012 345 ', '012-345', '０１２３４５'])('reads %j', (input) => {
    expect(signInCodeSchema.parse(input)).toBe('012345');
  });

  it.each(['', '12345', '1234567', '12345a'])('rejects %j', (input) => {
    expect(signInCodeSchema.safeParse(input).success).toBe(false);
  });
});
