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
import pack from './pack';
import states from './states.json';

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
