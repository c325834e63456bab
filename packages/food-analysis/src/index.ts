export { analyzeDish, analyzeMenu } from './analyzeDish';
export {
  findAllergensInText,
  getFoodTextFeatures,
  isKnownWord,
  type FoodTextFeatures,
} from './textFeatures';
