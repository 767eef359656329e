import { extractSchemeText, SCHEMES, STATES } from '../../../rules';
import calculator from './calculator.json';
import common from './common.json';
import engine from './engine.json';
import finder from './finder.json';
import format from './format.json';
import onboarding from './onboarding.json';
import result from './result.json';
import saved from './saved.json';
import schemes from './schemes.json';
import settings from './settings.json';

// The English names of States and the English scheme text live in the rules pack.
const pack = Object.fromEntries(SCHEMES.map((scheme) => [scheme.id, extractSchemeText(scheme)]));
const states = Object.fromEntries(STATES.map((state) => [state.code, state.name]));

export default {
  calculator,
  common,
  engine,
  finder,
  format,
  onboarding,
  result,
  saved,
  schemes,
  settings,
  pack,
  states,
};
