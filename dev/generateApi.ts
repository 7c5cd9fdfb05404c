import {generateApiFiles} from './support/apiFiles';
import {runScript} from './support/script';

runScript(generateApiFiles);
