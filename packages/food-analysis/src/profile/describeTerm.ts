import { removeDuplicates } from '../collections';
import { getIngredient, getIngredientRecords } from '../knowledge/ingredients';
import { getFoodName } from './profileTerms';
import { readTerm } from './readTerm';

/** How a restriction, like or dislike was understood. */
interface TermDescription {
  /** English names of what the text names. */
  understoodNames: string[];
  /** A few well-known foods that those names also cover. */
  coveredNames: string[];
  /** English names of the foods that the text exempts. */
  exemptNames: string[];
  /** Words that name no known food; they are matched literally against the menu. */
  literals: string[];
}

const MAX_COVERED_NAME_COUNT = 4;
/** The examples that are shown first, where a term covers them. */
const WELL_KNOWN_FOOD_IDS = (
  'beef pork lamb chicken duck turkey bacon ham chorizo sausage veal shrimp crab lobster mussel ' +
  'squid salmon tuna cod anchovy cheese butter cream yogurt cheddar mozzarella parmesan feta ' +
  'peanut almond walnut cashew hazelnut bread pasta couscous wine beer rum tomato potato eggplant ' +
  'bell_pepper onion garlic leek bean lentil chickpea tofu soy_sauce edamame miso apple orange ' +
  'lemon strawberry'
).split(' ');

export function describeTerm(text: string): TermDescription {
  const { terms, literals, exemptFoodIds } = readTerm(text);
  const understoodNames = removeDuplicates(terms.map(({ name }) => name));
  const foodIds = terms.flatMap((term) => term.foodIds ?? []).filter((id) => getIngredient(id));
  const listDescendants = (ids: Iterable<string>) =>
    [...ids].filter((id) =>
      getIngredient(id)?.ancestorIds.some((ancestorId) => foodIds.includes(ancestorId))
    );
  const coveredIds = [
    ...terms.flatMap((term) => (term.foodIds && term.foodIds.length > 1 ? term.foodIds : [])),
    ...listDescendants(WELL_KNOWN_FOOD_IDS),
    ...listDescendants(getIngredientRecords().keys()),
  ].filter((id) => !exemptFoodIds.some((exemptId) => getIngredient(id)?.lineageIds.has(exemptId)));
  const coveredNames = removeDuplicates(coveredIds.map((id) => getFoodName(id)))
    .filter((name) => !understoodNames.includes(name))
    .slice(0, MAX_COVERED_NAME_COUNT);
  const exemptNames = exemptFoodIds.map((id) => getFoodName(id));
  return { understoodNames, coveredNames, exemptNames, literals };
}
