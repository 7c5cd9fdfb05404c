import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {toApiFailure} from '../domain/failure';

type FieldValues = Record<string, unknown>;

/** The changed fields, each with the value that the user saw as `expected_<field>`. */
type FieldChanges<Values> = Partial<Values> & {
  [Field in keyof Values & string as `expected_${Field}`]?: Values[Field];
};

/** The state behind `useRecordEdit`, for a form that edits several records. */
export function createRecordEdit<Values extends FieldValues>(
  initialValues: Values,
) {
  // A field that was sent once is sent again, because a failed request may have been applied.
  const expectedValues: FieldValues = {};

  function buildChanges(values: Values): FieldChanges<Values> {
    const changes = Object.entries(values).flatMap(([field, value]) => {
      if (!(field in expectedValues)) {
        if (isEqual(value, initialValues[field])) {
          return [];
        }
        expectedValues[field] = initialValues[field] ?? null;
      }
      return [
        [field, value],
        [`expected_${field}`, expectedValues[field]],
      ];
    });
    return Object.fromEntries(changes) as FieldChanges<Values>;
  }

  /** After the user has been shown a conflict, saving again replaces the value that it named. */
  async function saveChanges(
    values: Values,
    sendChanges: (changes: FieldChanges<Values>) => Promise<unknown>,
  ) {
    try {
      await sendChanges(buildChanges(values));
    } catch (error) {
      const {conflict} = toApiFailure(error);
      if (conflict) {
        expectedValues[conflict.field] = conflict.current_value;
      }
      throw error;
    }
  }

  return {initialValues, saveChanges};
}

/** Saves a form's changes to a record that another user can change meanwhile. */
export function useRecordEdit<Values extends FieldValues>(
  loadedValues: Values,
) {
  const [edit] = useState(() => createRecordEdit(loadedValues));
  return edit;
}
