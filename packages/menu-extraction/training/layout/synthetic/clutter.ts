import { getOverlapX, getOverlapY, getWidth } from '../../../src/layout/geometry';
import { estimateTextWidthEm } from '../../../src/text/characters';
import type { TextLine } from '../../../src/textPage';
import type { Random } from '../random';
import type { SyntheticMenu } from './composeMenu';

const ORNAMENT_TEXTS = '||O|ee|S8|Xo|0|IIl|CAo|8|wm|00Qe|7|2|NEW|Coca-Cola|VISA|No.1'.split('|');

/** Returns what OCR reads in a picture or an icon. */
function createOrnament(
  template: TextLine,
  { width, height }: SyntheticMenu,
  random: Random
): TextLine {
  const [left, top, fontSize] = [
    random.getNumber(0, width),
    random.getNumber(0, height),
    random.getNumber(8, 50),
  ];
  const box = {
    left,
    top,
    right: left + fontSize * random.getNumber(1, 3),
    bottom: top + fontSize,
  };
  return {
    ...template,
    text: random.pickElement(ORNAMENT_TEXTS),
    box,
    fontSize,
    confidence: random.getNumber(0.4, 0.98),
    words: undefined,
  };
}

/** Returns the end or the start of a line on the facing page, which the photo's edge cuts off. */
function createCutLine(
  template: TextLine,
  { width, height }: SyntheticMenu,
  isLeft: boolean,
  random: Random
): TextLine {
  const { text, box } = template;
  const length = Math.min(text.length, random.getInteger(3, 10));
  const cutWidth = (getWidth(box) * length) / text.length;
  const left = isLeft ? -cutWidth : width;
  return {
    ...template,
    text: isLeft ? text.slice(-length) : text.slice(0, length),
    box: { left, top: height - box.bottom, right: left + cutWidth, bottom: height - box.top },
    words: undefined,
  };
}

/** Returns a line of a sign or a package beside the menu. */
function createSignLine(
  template: TextLine,
  { width, height, dishes }: SyntheticMenu,
  random: Random
): TextLine {
  const text = random.pickElement(dishes).name.split(' ').slice(0, 2).join(' ').toUpperCase();
  const fontSize = random.getNumber(10, 60);
  const textWidth = fontSize * estimateTextWidthEm(text);
  const left = random.getBoolean(0.5)
    ? -textWidth - random.getNumber(0, 200)
    : width + random.getNumber(0, 200);
  const top = random.getNumber(-200, height + 200);
  const createColor = (): TextLine['inkColor'] => [
    random.getNumber(0, 255),
    random.getNumber(0, 255),
    random.getNumber(0, 255),
  ];
  const box = { left, top, right: left + textWidth, bottom: top + fontSize };
  return {
    ...template,
    text,
    box,
    fontSize,
    inkColor: createColor(),
    backgroundColor: createColor(),
    words: undefined,
  };
}

/** Returns lines that a photo of `menu` may show beside its `textLines`. They have no `words`. */
export function createClutter(
  textLines: readonly TextLine[],
  menu: SyntheticMenu,
  random: Random,
  severity: number
): TextLine[] {
  const cutLineShare = random.getBoolean(0.2 * severity) ? random.getNumber(0.1, 0.4) : 0;
  const isLeft = random.getBoolean(0.5);
  const clutter: TextLine[] = [];
  const addLine = (line: TextLine) => {
    const overlapsLine = ({ box }: TextLine) =>
      getOverlapX(box, line.box) >= 0 && getOverlapY(box, line.box) >= 0;
    if (!textLines.some(overlapsLine) && !clutter.some(overlapsLine)) clutter.push(line);
  };
  for (const line of textLines) {
    if (random.getBoolean(0.1 * severity)) addLine(createOrnament(line, menu, random));
    if (random.getBoolean(cutLineShare)) addLine(createCutLine(line, menu, isLeft, random));
  }
  for (
    let count = random.getBoolean(0.4 * severity) ? random.getInteger(1, 5) : 0;
    count > 0;
    count -= 1
  )
    addLine(createSignLine(random.pickElement(textLines), menu, random));
  return clutter;
}
