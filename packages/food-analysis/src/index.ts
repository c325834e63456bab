export { analyzeDish, analyzeMenu } from './analyzeDish';
export { findAllergensInText, getFoodTextFeatures, type FoodTextFeatures } from './textFeatures';
