// Usage, while the emulators run: npx tsx dev/indexes/run-index-check.ts
import { checkIndexes } from './check-indexes';

checkIndexes({ requiresQueries: true }).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
