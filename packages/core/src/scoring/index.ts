export * from './combinations';
export {
  getMealKcalTarget,
  isKcalKnown,
  KCAL_PER_GRAM,
  MACROS,
  type Macro,
} from './nutritionFigures';
export { MACRO_NAMES } from './nutritionNotes';
export * from './rankDishes';
export * from './scoreDish';
export * from './scoreMenu';
export * from './topPicks';
