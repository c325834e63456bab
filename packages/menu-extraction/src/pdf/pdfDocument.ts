import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { ScanError } from '@dishvane/core';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { createLinkError } from '../linkLimits';
import { getDocument, VerbosityLevel } from './pdfjs';

const PACKAGE_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json')
);

/** In Node.js, the "URLs" are directories that PDF.js reads from the file system. */
const OFFLINE_OPTIONS = {
  cMapUrl: `${PACKAGE_DIRECTORY}/cmaps/`,
  iccUrl: `${PACKAGE_DIRECTORY}/iccs/`,
  standardFontDataUrl: `${PACKAGE_DIRECTORY}/standard_fonts/`,
  wasmUrl: `${PACKAGE_DIRECTORY}/wasm/`,
  useWorkerFetch: false,
  isEvalSupported: false,
  enableXfa: false,
  verbosity: VerbosityLevel.ERRORS,
};

function convertPdfError(error: unknown): unknown {
  // The names of PDF.js's own errors end in "Exception".
  if (error instanceof ScanError || !(error instanceof Error) || !error.name.endsWith('Exception'))
    return error;
  const isLocked = error.name === 'PasswordException';
  return createLinkError(
    isLocked ? 'This PDF is locked with a password.' : 'This PDF is damaged or incomplete.',
    error
  );
}

/** Opens `file` for the duration of `operation`. Images above `maxImagePixels` are not decoded. */
export async function usePdfDocument<Result>(
  file: Buffer,
  maxImagePixels: number,
  operation: (document: PDFDocumentProxy) => Promise<Result>
): Promise<Result> {
  // PDF.js takes ownership of `data`, so it gets a copy.
  const data = new Uint8Array(file);
  const task = getDocument({ ...OFFLINE_OPTIONS, data, maxImageSize: maxImagePixels });
  try {
    return await operation(await task.promise);
  } catch (error) {
    throw convertPdfError(error);
  } finally {
    await task.destroy();
  }
}
