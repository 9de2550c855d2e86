import { rename, rm, writeFile } from 'node:fs/promises';
import type { TestContext } from 'node:test';

/** Until the test ends, a file in the directory's place fails every save, also for root. */
export async function breakDirectory(t: TestContext, directory: string) {
  await rename(directory, `${directory}.moved`);
  await writeFile(directory, '');
  t.after(async () => {
    await rm(directory);
    await rename(`${directory}.moved`, directory);
  });
}
