import type { MenuLabels } from '../dataset';
import type { Random } from '../random';
import {
  addPriceColumns,
  composeItem,
  type Composition,
  getPriceColumnWidth,
  type SectionPlan,
  type SyntheticDish,
} from './composeItem';
import { createPhraseWriter } from './phraseWriter';
import { BASE_FONT_SIZE_PX, createTheme, type Theme, type TypeStyle, varyTheme } from './theme';
import {
  applyLetterCase,
  createTypesetter,
  type Frame,
  type PlacedWord,
  type TextRun,
} from './typesetter';

export interface SyntheticMenu extends MenuLabels {
  dishes: SyntheticDish[];
  theme: Theme;
  words: PlacedWord[];
  width: number;
  height: number;
}

const MARGIN_PX = 2 * BASE_FONT_SIZE_PX;
const LEGEND_MEANINGS = {
  de: ['Gluten', 'Eier', 'Fisch', 'Soja', 'Milch', 'Schalenfrüchte', 'Sellerie', 'Senf'],
  en: ['gluten', 'eggs', 'fish', 'soy', 'milk', 'tree nuts', 'celery', 'mustard'],
  diet: ['vegetarian', 'vegan', 'gluten free', 'dairy free'],
};

function createRun(text: string, style: TypeStyle, role: TextRun['role']): TextRun {
  return {
    text: role === 'mark' ? text : applyLetterCase(text, style),
    style,
    role,
    itemIndex: null,
  };
}

function addGap({ typesetter }: Composition, gapEm: number): void {
  typesetter.cursor.top += gapEm * BASE_FONT_SIZE_PX;
}

/** Calls `fillColumn` for each of `frames` from the same top, and moves below the longest. */
function fillColumns(
  { typesetter: { cursor } }: Composition,
  frames: Frame[],
  fillColumn: (frame: Frame) => void
): void {
  const { top } = cursor;
  cursor.top = Math.max(
    ...frames.map((frame) => {
      cursor.top = top;
      fillColumn(frame);
      return cursor.top;
    })
  );
}

function planSection({ random, theme, writer }: Composition): SectionPlan {
  const pricePlacement =
    !theme.isExcerpt && random.getBoolean(0.08)
      ? random.pickWeighted({ heading: 2, afterName: 2, none: 1 })
      : theme.pricePlacement;
  const hasShortNames = random.getBoolean(pricePlacement === 'heading' ? 0.6 : 0.12);
  const listSeparator =
    pricePlacement === 'heading' && random.getBoolean(0.25)
      ? random.pickElement(['/', '•', '·', '|'])
      : '';
  return {
    listSeparator,
    hasDescriptions: !listSeparator && random.getBoolean(hasShortNames ? 0.3 : 0.88),
    hasShortNames,
    pricePlacement,
    groupPrice: pricePlacement === 'heading' ? writer.writePhrase('groupPrices') : null,
    sizeCount:
      theme.columnWidthEm > 10 + 5 * theme.sizeCount && random.getBoolean(0.8)
        ? theme.sizeCount
        : 1,
  };
}

function addSectionHeader(composition: Composition, plan: SectionPlan, frame: Frame): void {
  const { random, theme, writer, typesetter } = composition;
  const { styles } = theme;
  const isPriceInline = plan.groupPrice !== null && random.getBoolean(0.7);
  const priceRun = createRun(
    plan.groupPrice ?? '',
    random.pickElement([styles.heading, styles.price]),
    'mark'
  );
  const heading =
    writer.writePhrase('headings') + (isPriceInline ? random.pickElement(['', ',', ' -']) : '');
  typesetter.addParagraph(
    [createRun(heading, styles.heading, 'heading'), ...(isPriceInline ? [priceRun] : [])],
    frame
  );
  if (!isPriceInline) typesetter.addParagraph([priceRun], frame);
  if (random.getBoolean(theme.sectionNoteShare))
    typesetter.addParagraph(
      [
        createRun(
          writer.writePhrase('sectionNotes'),
          random.pickElement([styles.note, styles.description]),
          'other'
        ),
      ],
      frame
    );
  addGap(composition, theme.headingGapEm + theme.itemGapEm / 2);
}

function addSizeLabels(composition: Composition, plan: SectionPlan, frame: Frame): void {
  const { theme, writer, typesetter } = composition;
  if (plan.sizeCount === 1 || !plan.pricePlacement.startsWith('right')) return;
  const labels = writer
    .listPhrases('sizes')
    .filter((_, index) => plan.sizeCount === 3 || index !== 1);
  const columnWidth = getPriceColumnWidth(composition);
  const frames = labels.map((_, index): Frame => ({
    ...frame,
    right: frame.right - index * columnWidth,
    alignment: 'right',
  }));
  fillColumns(composition, frames, (labelFrame) =>
    typesetter.addParagraph([createRun(labels.pop() ?? '', theme.styles.note, 'other')], labelFrame)
  );
}

function addToppingList(composition: Composition, frame: Frame): void {
  const { random, theme, writer, typesetter } = composition;
  const style = random.pickElement([theme.styles.name, theme.styles.description]);
  typesetter.addParagraph(
    [createRun(writer.writePhrase('addOnHeadings'), theme.styles.heading, 'heading')],
    frame
  );
  for (let count = random.getInteger(2, 5); count > 0; count -= 1) {
    const words = typesetter.addParagraph(
      [createRun(writer.writeIngredient(), style, 'other')],
      frame
    );
    addPriceColumns(
      composition,
      [createRun(writer.writePrice(1), style, 'mark')],
      frame,
      words.at(-1)
    );
  }
  addGap(composition, theme.sectionGapEm);
}

/** Adds one section whose heading spans `frames` and whose items fill them. */
function addSection(menuComposition: Composition, frames: Frame[]): void {
  const composition = {
    ...menuComposition,
    theme: varyTheme(menuComposition.theme, menuComposition.random),
  };
  const { random, theme, dishes } = composition;
  const plan = planSection(composition);
  const headerFrame: Frame = {
    left: frames[0]?.left ?? 0,
    right: frames.at(-1)?.right ?? 0,
    alignment: theme.isHeadingCentered ? 'center' : 'left',
  };
  if (
    plan.groupPrice !== null ||
    random.getBoolean(theme.isExcerpt ? 0.45 : dishes.length > 0 ? 0.97 : 0.8)
  )
    addSectionHeader(composition, plan, headerFrame);
  const itemCount = theme.isExcerpt
    ? random.getInteger(1, 5)
    : random.getInteger(2, theme.descriptionShare > 0 ? 6 : 10);
  fillColumns(composition, frames, (frame) => {
    addSizeLabels(composition, plan, frame);
    for (let index = 0; index < itemCount; index += 1) {
      composeItem(composition, plan, frame);
      addGap(composition, theme.itemGapEm * (plan.hasDescriptions ? 1 : 0.5));
    }
    addGap(composition, theme.sectionGapEm);
    if (!theme.isCentered && random.getBoolean(0.03)) addToppingList(composition, frame);
  });
}

function writeLegend({ random, theme }: Composition): string[] {
  const isDiet = theme.markKind === 'diet';
  const codes = isDiet
    ? ['V', 'VG', 'GF', 'DF']
    : theme.markKind === 'letters'
      ? [...'ACDFGHLM']
      : ['1', '3', '4', '6', '7', '8', '9', '10'];
  const format = random.pickElement(['# = _', '# = _', '# _', '(#) _', '#: _', '# - _']);
  const entries = LEGEND_MEANINGS[isDiet ? 'diet' : theme.language === 'de' ? 'de' : 'en']
    .map((meaning, index) => format.replace('#', codes[index] ?? '').replace('_', meaning))
    .slice(0, random.getInteger(3, 8));
  return random.getBoolean(0.25)
    ? entries
    : [entries.join(random.pickElement([', ', ' · ', ' ', ' | ']))];
}

function addNotes(composition: Composition, texts: string[], frame: Frame): void {
  const { random, theme, typesetter } = composition;
  for (const text of texts) {
    const style = random.getBoolean(0.85)
      ? theme.styles.note
      : random.pickElement([theme.styles.name, theme.styles.heading]);
    typesetter.addParagraph([createRun(text, style, 'other')], frame);
  }
}

/** Composes a random menu. `unknownShare` of its foods are words outside the food vocabulary. */
export function composeMenu(random: Random, unknownShare: number): SyntheticMenu {
  const theme = createTheme(random);
  const { language, styles, columnCount, isExcerpt } = theme;
  const writer = createPhraseWriter(random, language, unknownShare);
  const alternateWriter = createPhraseWriter(
    random,
    language === 'en' ? random.pickElement(['zh', 'es', 'th', 'fr', 'ko']) : 'en',
    unknownShare
  );
  const typesetter = createTypesetter(theme, random);
  const composition: Composition = {
    random,
    theme,
    writer,
    alternateWriter,
    typesetter,
    dishes: [],
  };
  const frames = Array.from({ length: columnCount }, (_, index): Frame => {
    const left = MARGIN_PX + index * (theme.columnWidthEm + theme.gutterEm) * BASE_FONT_SIZE_PX;
    return {
      left,
      right: left + theme.columnWidthEm * BASE_FONT_SIZE_PX,
      alignment: theme.isCentered ? 'center' : 'left',
    };
  });
  const pageFrame: Frame = {
    left: MARGIN_PX,
    right: frames.at(-1)?.right ?? 0,
    alignment: theme.isHeadingCentered || random.getBoolean(0.4) ? 'center' : 'left',
  };
  const writeFooters = (probability: number) =>
    Array.from({ length: random.getBoolean(probability) ? random.getInteger(1, 3) : 0 }, () =>
      writer.writePhrase('footers')
    );

  typesetter.cursor.top = MARGIN_PX;
  const restaurantName = random.getBoolean(isExcerpt ? 0.35 : 0.55)
    ? applyLetterCase(writer.writePhrase('titles'), styles.title)
    : null;
  typesetter.addParagraph([createRun(restaurantName ?? '', styles.title, 'title')], pageFrame);
  if (random.getBoolean(0.25))
    typesetter.addParagraph(
      [
        createRun(
          writer.writePhrase('menuTitles'),
          restaurantName ? styles.heading : styles.title,
          'other'
        ),
      ],
      pageFrame
    );
  addNotes(composition, writeFooters(0.3), pageFrame);
  addGap(composition, theme.sectionGapEm);

  const addSections = (sectionFrames: Frame[]) => {
    for (let count = isExcerpt ? 1 : random.getInteger(1, 4 - columnCount); count > 0; count -= 1)
      addSection(composition, sectionFrames);
  };
  if (theme.headingsSpanColumns) addSections(frames);
  else fillColumns(composition, frames, (frame) => addSections([frame]));

  const legend =
    theme.markKind !== 'none' && random.getBoolean(0.7) ? writeLegend(composition) : [];
  addNotes(
    composition,
    [
      ...legend,
      ...(random.getBoolean(0.35) ? [writer.writePhrase('notices')] : []),
      ...writeFooters(0.4),
    ],
    pageFrame
  );
  return {
    language,
    restaurantName,
    dishes: composition.dishes,
    theme,
    words: typesetter.words,
    width: pageFrame.right + MARGIN_PX,
    height: typesetter.cursor.top + MARGIN_PX,
  };
}
