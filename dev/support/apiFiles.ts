import {readFile, writeFile} from 'node:fs/promises';
import {buildServer} from './cargo';
import {resolveProjectPath} from './environment';
import {
  runCommand,
  startPackageBinary,
  waitForExit,
  waitForSuccess,
} from './processes';
import {ScriptError} from './script';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/types/api.generated.ts';

const GENERATOR_ARGUMENTS = [
  DOCUMENT_PATH,
  `--output=${TYPES_PATH}`,
  '--root-types',
  '--root-types-no-schema-prefix',
  // A request field that has a default value stays optional.
  '--default-non-nullable=false',
];

async function printOpenApiDocument(): Promise<string> {
  return runCommand(await buildServer(), ['print-openapi']);
}

function createStaleFileError(path: string): ScriptError {
  return new ScriptError(`${path} is stale. Run "npm run generate:api".`);
}

export async function generateApiFiles(): Promise<void> {
  await writeFile(
    resolveProjectPath(DOCUMENT_PATH),
    await printOpenApiDocument(),
  );
  await waitForSuccess(
    startPackageBinary('openapi-typescript', GENERATOR_ARGUMENTS),
  );
}

export async function checkApiFiles(): Promise<void> {
  const committedDocument = await readFile(
    resolveProjectPath(DOCUMENT_PATH),
    'utf8',
  );
  if (committedDocument !== (await printOpenApiDocument())) {
    throw createStaleFileError(DOCUMENT_PATH);
  }
  const {exitCode} = await waitForExit(
    startPackageBinary('openapi-typescript', [
      ...GENERATOR_ARGUMENTS,
      '--check',
    ]),
  );
  if (exitCode !== 0) {
    throw createStaleFileError(TYPES_PATH);
  }
}
