import type { AllergenId } from '../allergenIds';
import type { FoodTerms } from '../termLists';
import { EGG_TERMS } from './egg';
import { GLUTEN_TERMS } from './gluten';
import { LUPIN_TERMS, SOY_TERMS } from './legumes';
import { MILK_TERMS } from './milk';
import { PEANUT_TERMS, TREE_NUT_TERMS } from './nuts';
import { CRUSTACEAN_TERMS, FISH_TERMS, MOLLUSC_TERMS } from './seafood';
import { CELERY_TERMS, MUSTARD_TERMS, SESAME_TERMS } from './seasonings';
import { SULPHITE_TERMS } from './sulphite';

export const ALLERGEN_TERMS: Record<AllergenId, FoodTerms> = {
  celery: CELERY_TERMS,
  crustacean: CRUSTACEAN_TERMS,
  egg: EGG_TERMS,
  fish: FISH_TERMS,
  gluten: GLUTEN_TERMS,
  lupin: LUPIN_TERMS,
  milk: MILK_TERMS,
  mollusc: MOLLUSC_TERMS,
  mustard: MUSTARD_TERMS,
  peanut: PEANUT_TERMS,
  sesame: SESAME_TERMS,
  soy: SOY_TERMS,
  sulphite: SULPHITE_TERMS,
  treeNut: TREE_NUT_TERMS,
};
