import getPort from 'get-port';
import {readVariable} from './environment';
import {ScriptError} from './script';

const DEFAULT_PORTS = {SERVER_PORT: 8080, METRO_PORT: 8081, PREVIEW_PORT: 5173};
const MAX_PORT = 65_535;

/** Returns the port that `variableName` selects. Rejects if it is invalid or in use. */
export async function getConfiguredPort(
  variableName: keyof typeof DEFAULT_PORTS,
): Promise<number> {
  const value = readVariable(variableName) ?? DEFAULT_PORTS[variableName];
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new ScriptError(
      `${variableName} must be an integer from 1 to ${MAX_PORT}, not "${value}".`,
    );
  }
  if ((await getPort({port})) !== port) {
    throw new ScriptError(
      `Port ${port} is in use. Stop the process that listens on it, or set ${variableName} to another port in .env.`,
    );
  }
  return port;
}
