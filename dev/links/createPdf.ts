// Writes small PDFs for tests and benchmarks. Positions are in points from the top left of A4.

const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;

const createLatinFont = (name: string) =>
  `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
/** The Japanese font is not embedded, so reading it takes Adobe's character maps. */
const createJapaneseFont = (direction: string) =>
  `<< /Type /Font /Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /UniJIS-UCS2-${direction} /DescendantFonts [<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3 /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> /FontDescriptor << /FontName /HeiseiMin-W3 /Flags 6 >> >>] >>`;
const FONTS = {
  regular: createLatinFont('Helvetica'),
  bold: createLatinFont('Helvetica-Bold'),
  italic: createLatinFont('Helvetica-Oblique'),
  japanese: createJapaneseFont('H'),
  vertical: createJapaneseFont('V'),
};

interface PdfPage {
  content: string;
  /** The JPEG that `drawImage` paints. */
  image?: { data: Buffer; info: { width: number; height: number } };
  rotation?: number;
}

interface TextOptions {
  font?: keyof typeof FONTS;
  size?: number;
  /** Graphics and text state operators, such as "2 Tc". */
  state?: string;
}

export function drawText(
  text: string,
  x: number,
  y: number,
  { font = 'regular', size = 11, state = '' }: TextOptions = {}
): string {
  const bytes =
    font === 'japanese' || font === 'vertical'
      ? Buffer.from(text, 'utf16le').swap16()
      : Buffer.from(text, 'latin1');
  return `q ${state} BT /${font} ${size} Tf ${x} ${PAGE_HEIGHT - y} Td <${bytes.toString('hex')}> Tj ET Q\n`;
}

export function drawImage(top = 0, height = PAGE_HEIGHT, width = PAGE_WIDTH): string {
  return `q ${width} 0 0 ${height} 0 ${PAGE_HEIGHT - top - height} cm /image Do Q\n`;
}

/** Draws `title` and, below it, `rows` of name, price and description. */
export function drawSection(
  title: string,
  rows: readonly string[][],
  top = 60,
  font?: TextOptions['font']
): string {
  const items = rows.map(([name = '', price = '', description = ''], index) => {
    const y = top + 36 * (index + 1);
    return (
      drawText(name, 60, y, { font: font ?? 'bold', size: 12 }) +
      drawText(price, 480, y, { font, size: 12 }) +
      drawText(description, 60, y + 13, { font, size: 10 })
    );
  });
  return drawText(title, 60, top, { font: font ?? 'bold', size: 20 }) + items.join('');
}

export function createPdf(pages: readonly PdfPage[], trailerEntries = ''): Buffer {
  const objects = ['<< /Type /Catalog /Pages 2 0 R >>', ''];
  const addObject = (body: string) => `${objects.push(body)} 0 R`;
  const addStream = (entries: string, data: string) =>
    addObject(`<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`);
  const fonts = Object.entries(FONTS).map(([name, font]) => `/${name} ${addObject(font)}`);
  const pageReferences = pages.map(({ content, image, rotation = 0 }) => {
    const imageEntries = `/Subtype /Image /Width ${image?.info.width} /Height ${image?.info.height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`;
    const images = image ? `/image ${addStream(imageEntries, image.data.toString('latin1'))}` : '';
    return addObject(
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}] /Rotate ${rotation} /Resources << /Font << ${fonts.join(' ')} >> /XObject << ${images} >> >> /Contents ${addStream('', content)} >>`
    );
  });
  objects[1] = `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}] >>`;

  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((body, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${body}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(file + table + trailer, 'latin1');
}
