import { scanSchema, type Scan } from '@dishvane/core';
import { z } from 'zod';

const compiledDishSchema = scanSchema.shape.dishes.element;

/**
 * `scanSchema`, but it validates the dishes in place, because copying them takes longer than checking
 * them. This stops compiling if `dishSchema` gains a default, which only a copy can apply.
 */
export const receivedScanSchema: z.ZodType<Scan> = scanSchema.extend({
  dishes: z.array(
    z.custom<z.input<typeof compiledDishSchema>>((dish) => z.validate(compiledDishSchema, dish))
  ),
});
