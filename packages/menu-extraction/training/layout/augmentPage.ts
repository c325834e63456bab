import type { TextLine, TextPage } from '../../src/textPage';
import type { Random } from './random';

/** Returns `page` as if it were set and measured differently, so that no single cue is relied on. */
export function augmentPage(page: TextPage, random: Random): TextPage {
  const caseChange = random.pickWeighted({ none: 3, upper: 1, title: 2 });
  const changeCase = (text: string) => {
    if (caseChange === 'upper')
      return text.replace(/\p{Ll}{2,}/gu, (letters) => letters.toUpperCase());
    return caseChange === 'title'
      ? text.replace(/(?<=\p{Lu})\p{Lu}{2,}/gu, (letters) => letters.toLowerCase())
      : text;
  };
  const shear = random.getNoise(0.02);
  const stretch = random.getNumber(0.95, 1.25);
  const lines = page.lines.map((line): TextLine => {
    const { left, top, right, bottom } = line.box;
    const [shiftX, shiftY] = [
      shear * top,
      (stretch - 1) * top + random.getNoise(0.05 * line.fontSize),
    ];
    const [sizeError, strokeError] = [1 + random.getNoise(0.06), 1 + random.getNoise(0.08)];
    const distortText = <T extends Pick<TextLine, 'text' | 'fontSize' | 'strokeRatio'>>(
      part: T
    ): T => ({
      ...part,
      text: changeCase(part.text),
      fontSize: part.fontSize * sizeError,
      strokeRatio: part.strokeRatio * strokeError,
    });
    return {
      ...distortText(line),
      box: {
        left: left + shiftX,
        right: right + shiftX,
        top: top + shiftY,
        bottom: bottom + shiftY,
      },
      words: line.words?.map((word) => ({
        ...distortText(word),
        left: word.left + shiftX,
        right: word.right + shiftX,
      })),
    };
  });
  return { ...page, lines };
}
