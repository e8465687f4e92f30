import './missingParts';
import { answers } from './rules';

// Escaped, so that the answers do not depend on the terminal's encoding.
print(encodeURI(JSON.stringify(answers())));
