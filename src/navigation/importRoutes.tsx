import {ImportDraftContainer} from '../containers/imports/ImportDraftContainer';
import {ImportsContainer} from '../containers/imports/ImportsContainer';
import type {ImportPreview} from '../types/api.generated';
import {AppStack} from './stacks';

export type ImportRouteParams = {
  Imports: undefined;
  /** `preview` is the upload's response. */
  ImportDraft: {preview: ImportPreview};
};

export const importRoutes = (
  <>
    <AppStack.Screen name="Imports" component={ImportsContainer} />
    <AppStack.Screen name="ImportDraft" component={ImportDraftContainer} />
  </>
);
