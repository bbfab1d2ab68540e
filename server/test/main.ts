// Runs every test file in one process, because loading the server costs more than most files' tests.
// These two modules register their hooks on import, and the hooks must apply to every suite.
import './support/cleanup';
import './support/testDatabase';

import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { describe } from 'node:test';

const loadModule = createRequire(__filename);

for (const fileName of readdirSync(__dirname).filter((name) => name.endsWith('.test.ts'))) {
  describe(fileName, () => {
    loadModule(`./${fileName}`);
  });
}
