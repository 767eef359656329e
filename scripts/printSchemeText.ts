// Prints a scheme's English text as the JSON that a translation file mirrors.
// Usage: npm run -s print:scheme-text -- <schemeId>
import { extractSchemeText, getScheme } from '../src/rules';

console.log(JSON.stringify(extractSchemeText(getScheme(process.argv[2] ?? '')), null, 2));
