// Checks the product against a directory of real captures, recordings and files.
import { listActivityFileCases } from './activityFiles';
import { listAllergenCases } from './allergens';
import { listCaptureCases } from './captures';
import type { ConformanceCase } from './ConformanceCase';
import { listRecordingCases } from './recordings';
import { listZwoFileCases } from './zwoFiles';

const CASE_SETS: Record<string, (dataDirectory: string) => ConformanceCase[]> = {
  captures: listCaptureCases,
  recordings: listRecordingCases,
  allergens: listAllergenCases,
  zwoFiles: listZwoFileCases,
  activityFiles: listActivityFileCases,
};

async function runCaseSets(dataDirectory: string): Promise<void> {
  for (const [setName, listCases] of Object.entries(CASE_SETS)) {
    const cases = listCases(dataDirectory);
    let failedCount = 0;
    for (const { name, runCheck } of cases) {
      try {
        await runCheck();
      } catch (error) {
        failedCount += 1;
        process.exitCode = 1;
        console.error(`FAIL ${setName} ${name}: ${String(error)}`);
      }
    }
    console.log(
      `${setName}: ${cases.length - failedCount} passed, ${failedCount} failed, 0 skipped`,
    );
  }
}

const dataDirectory = process.argv[2];
if (dataDirectory === undefined) {
  console.error('usage: npm run conformance -- DIRECTORY');
  process.exit(2);
}
runCaseSets(dataDirectory).catch((error: unknown) => {
  console.error(String(error));
  process.exit(2);
});
