import { decodeBuffer } from 'encoding-sniffer';

/** PDF readers accept a signature anywhere in this many leading bytes. */
const HEADER_BYTE_COUNT = 1024;
const MARKUP_BYTE_COUNT = 16_384;
const IMAGE_SIGNATURE_PATTERN =
  /^(?:\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(?:hei|hev|avi|m[is]f)|GIF8|II\*\0|MM\0\*|BM.{4}\0{4})/s;
const HTML_TAG_PATTERN =
  /<(?:!doctype html|html|head|body|meta|script|main|section|article|div|table|[uod]l|h[1-6]|p|pre|br|a)[\s>/]/i;

/** `image` includes formats that `validateImage` refuses by name, such as HEIC. */
type FileKind = 'image' | 'pdf' | 'html' | 'unknown';

/** Decides by content, as file names and Content-Type headers are often wrong. */
export function detectFileKind(file: Buffer): FileKind {
  const header = file.toString('latin1', 0, HEADER_BYTE_COUNT);
  if (IMAGE_SIGNATURE_PATTERN.test(header)) return 'image';
  if (/^[^<]*%PDF-/.test(header)) return 'pdf';
  return HTML_TAG_PATTERN.test(decodeBuffer(file.subarray(0, MARKUP_BYTE_COUNT)))
    ? 'html'
    : 'unknown';
}
