const FULL_WIDTH_OFFSET = 0xfee0;

/** Replaces full-width ASCII forms. Unlike NFKC, it preserves every offset in `text`. */
export function convertToHalfWidth(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (form) =>
      String.fromCharCode(form.charCodeAt(0) - FULL_WIDTH_OFFSET)
    )
    .replace(/\s/g, ' ');
}
