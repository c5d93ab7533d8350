import { execFileSync } from 'node:child_process';

import { createTemporaryDatabase, dropDatabase } from './database-server';

const OUTPUT_PATH = 'server/src/database/tables.generated.ts';

const databaseUrl = await createTemporaryDatabase();
try {
  const options = [
    '--config-file',
    'dev/database/codegen.json',
    '--url',
    databaseUrl,
    '--out-file',
    OUTPUT_PATH,
  ];
  execFileSync('kysely-codegen', options, { stdio: 'inherit' });
  execFileSync('prettier', ['--write', OUTPUT_PATH], { stdio: 'inherit' });
} finally {
  await dropDatabase(databaseUrl);
}
