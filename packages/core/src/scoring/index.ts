export * from './combinations';
export { isKcalKnown, KCAL_PER_GRAM, MACROS, type Macro } from './nutritionFigures';
export { MACRO_NAMES } from './nutritionNotes';
export * from './rankDishes';
export * from './reliability';
export * from './scoreDish';
export * from './scoreMenu';
export * from './topPicks';
