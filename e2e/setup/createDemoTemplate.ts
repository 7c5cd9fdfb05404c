import {seedDemoSchool} from '../../dev/demo/seedDemoSchool';
import {createUser} from '../../dev/support/serverProcess';
import {createServerTemplate} from '../support/testServer';

/** A global setup that makes each test start with the demo school. */
export default function createDemoTemplate() {
  return createServerTemplate(server =>
    seedDemoSchool(server.url, user => createUser(server.config, user)),
  );
}
