import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { linkUrlSchema } from '../linkUrl';

describe('linkUrlSchema', () => {
  it.each([
    ['https://example.com/menu?day=1#lunch', 'https://example.com/menu?day=1#lunch'],
    ['  http://example.com/menu\n', 'http://example.com/menu'],
    ['HTTPS://Example.com/Menu', 'HTTPS://Example.com/Menu'],
    ['example.com/menu', 'https://example.com/menu'],
    ['www.café.example:8443', 'https://www.café.example:8443'],
    ['\u200Ehttps://example.com/menu\u200B', 'https://example.com/menu'],
    ['Look at this: https://example.com/menu. Tonight?', 'https://example.com/menu'],
    ['Menu | Luigi’s\nhttps://example.com/menu', 'https://example.com/menu'],
    ['Dinner at example.com/menu!', 'https://example.com/menu'],
    ['(see https://example.com/menu)', 'https://example.com/menu'],
    ['https://example.com/menu_(lunch)', 'https://example.com/menu_(lunch)'],
    ['菜单：https://example.com/菜单。谢谢', 'https://example.com/菜单'],
    ['https://example.com/Lunch menu.pdf', 'https://example.com/Lunch%20menu.pdf'],
  ])('reads %j', (input, expectedUrl) => {
    expect(linkUrlSchema.parse(input)).toBe(expectedUrl);
  });

  it.each([
    ['  ', /Paste a link/],
    ['ftp://x', /http/],
    ['ftp://example.com/menu.pdf', /http/],
    ['javascript:alert(1)', /http/],
    ['diner@example.com', /http/],
    ['https://', /http/],
    ['the pizza place', /http/],
    [`https://example.com/${'a'.repeat(481)}`, /500 characters/],
  ])('rejects %j with one message', (input, expectedMessage) => {
    expect(linkUrlSchema.safeParse(input).error.issues).toMatchObject([
      { message: expect.stringMatching(expectedMessage) },
    ]);
  });

  it('accepts a link of exactly 500 characters inside longer text', () => {
    const url = `https://example.com/${'a'.repeat(480)}`;
    expect(linkUrlSchema.parse(`Our menu: ${url}`)).toBe(url);
  });

  it('accepts its own output unchanged, so the form and the server agree', () => {
    const sharedText = fc.tuple(fc.string(), fc.webUrl(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(sharedText, (parts) => {
        const { data: url } = linkUrlSchema.safeParse(parts.join(' '));
        fc.pre(url !== undefined);
        expect(linkUrlSchema.parse(url)).toBe(url);
      }),
      { seed: 1 }
    );
  });
});
