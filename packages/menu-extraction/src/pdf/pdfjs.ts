// On Node.js 20, PDF.js replaces these built-ins with polyfills for edge cases that it does not
// use. The polyfills slow down the whole process, so the native functions are restored.
const { push } = Array.prototype;
const { parse, stringify } = JSON;

const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
// The first worker imports a second module, which installs the polyfills again.
const worker = new pdfjs.PDFWorker();
await worker.promise;
worker.destroy();

Object.assign(Array.prototype, { push });
Object.assign(JSON, { parse, stringify });

export const { getDocument, OPS, VerbosityLevel } = pdfjs;
