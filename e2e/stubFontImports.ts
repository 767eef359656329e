// src/i18n requires font files, which only a bundler can load. Import this module before it.
import { createRequire } from 'node:module';

createRequire(__filename).extensions['.ttf'] = (module) => (module.exports = 0);
