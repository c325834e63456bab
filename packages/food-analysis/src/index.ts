export { analyzeDish, analyzeMenu } from './analyzeDish';
export { findAllergensInText, getFoodTextFeatures, isKnownWord } from './textFeatures';
