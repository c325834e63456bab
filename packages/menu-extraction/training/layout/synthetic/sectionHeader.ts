import { addGap, type Composition, createRun, fillColumns, type SectionPlan } from './composition';
import { addPricedNote } from './optionLists';
import { getPriceColumnWidth } from './priceColumns';
import type { Frame } from './typesetter';

export function addSectionHeader(composition: Composition, plan: SectionPlan, frame: Frame): void {
  const { random, theme, writer, alternateWriter, typesetter, fillings } = composition;
  const { styles } = theme;
  const isPriceInline = plan.groupPrice !== null && random.getBoolean(0.55);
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
  if (theme.isFullyTranslated) {
    const style = { ...styles.heading, fontSize: 0.85 * styles.heading.fontSize };
    typesetter.addParagraph(
      [createRun(alternateWriter.writePhrase('headings'), style, 'heading')],
      frame
    );
  }
  if (plan.groupPrice !== null && !isPriceInline) {
    const design = random.pickWeighted({
      price: 4,
      fillingParagraph: 1,
      fillingTable: theme.descriptionShare > 0 ? 3 : 0,
    });
    if (design === 'fillingTable') {
      for (const filling of fillings)
        addPricedNote(composition, filling, writer.writePrice(), styles.description, frame);
      addGap(composition, 0.6);
    } else {
      const text = fillings.map((filling) => `${filling} ${writer.writePrice()}`).join(', ');
      typesetter.addParagraph(
        [design === 'price' ? priceRun : createRun(text, styles.description, 'other')],
        frame
      );
    }
  }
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

export function addSizeLabels(composition: Composition, plan: SectionPlan, frame: Frame): void {
  const { random, theme, writer, typesetter, fillings } = composition;
  if (plan.sizeCount === 1 || !plan.pricePlacement.startsWith('right')) return;
  const labels = (
    random.getBoolean(0.3)
      ? fillings.slice(0, 3).map((filling) => filling.split(' ')[0]!)
      : writer.listPhrases('sizes')
  ).filter((_, index) => plan.sizeCount === 3 || index !== 1);
  const style = random.pickElement([theme.styles.note, theme.styles.name]);
  const columnWidth = getPriceColumnWidth(composition);
  const frames = labels.map((_, index): Frame => ({
    ...frame,
    right: frame.right - index * columnWidth,
    alignment: 'right',
  }));
  fillColumns(composition, frames, (labelFrame) =>
    typesetter.addParagraph([createRun(labels.pop() ?? '', style, 'other')], labelFrame)
  );
}
