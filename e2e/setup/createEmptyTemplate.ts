import {createServerTemplate} from '../support/testServer';

/** A global setup that makes each test start with an empty school. */
export default function createEmptyTemplate() {
  return createServerTemplate();
}
