export { describeTerm } from './describeTerm';
export { getFoodName } from './profileTerms';
export { resolveProfile } from './resolveProfile';
export { TASTE_SUGGESTIONS } from './tasteSuggestions';
