import isEqual from 'fast-deep-equal';
import {useRef, useState} from 'react';
import {toApiFailure} from '../domain/failure';

type FieldValues = Record<string, unknown>;

/** The changed fields, each with the value that the user saw as `expected_<field>`. */
type FieldChanges<Values> = Partial<Values> & {
  [Field in keyof Values & string as `expected_${Field}`]?: Values[Field];
};

/** Saves a form's changes to a record that another user can change meanwhile. */
export function useRecordEdit<Values extends FieldValues>(
  loadedValues: Values,
) {
  const [initialValues] = useState(loadedValues);
  // A field that was sent once is sent again, because a failed request may have been applied.
  const expectedValues = useRef<FieldValues>({});

  function buildChanges(values: Values): FieldChanges<Values> {
    const changes = Object.entries(values).flatMap(([field, value]) => {
      if (!(field in expectedValues.current)) {
        if (isEqual(value, initialValues[field])) {
          return [];
        }
        expectedValues.current[field] = initialValues[field] ?? null;
      }
      return [
        [field, value],
        [`expected_${field}`, expectedValues.current[field]],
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
        expectedValues.current[conflict.field] = conflict.current_value;
      }
      throw error;
    }
  }

  return {initialValues, saveChanges};
}
