import type {NameChoice} from '../../types/api.generated';

/** Returns `create`, `skip`, or the id that the name is mapped to. */
export function getChoiceValue({action, target_id}: NameChoice): string {
  return target_id ?? action;
}

/** The inverse of `getChoiceValue`. */
export function buildNameChoice(
  {name, type}: NameChoice,
  value: string,
): NameChoice {
  return value === 'create' || value === 'skip'
    ? {name, type, action: value}
    : {name, type, action: 'map', target_id: value};
}
