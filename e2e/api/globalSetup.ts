import {buildServer} from '../../dev/support/cargo';

/** Builds the server once, outside any test's timeout. Workers find it through the environment. */
export default async function setUpSuite() {
  process.env.SERVER_BINARY = await buildServer();
}
