// Runs node:test files in a few shared processes. `node --test` starts one for
// each file, and loading the server takes longer than most files' tests.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { program } from 'commander';
import { createFileQueue, takeNextFile } from './file-queue';

const { processes: processCount } = program
  .argument('<files...>', 'the test files, in the order in which to start them')
  .option('--processes <count>', 'how many files run at a time', Number, 1)
  .parse()
  .opts<{ processes: number }>();

const queueDirectory = createFileQueue([...new Set(program.args)]);
process.env.TEST_QUEUE_DIRECTORY = queueDirectory;
process.on('exit', () => {
  const skippedFile = takeNextFile(queueDirectory);
  if (skippedFile) {
    console.error(`Every process ended before ${skippedFile} ran.`);
    process.exitCode = 1;
  }
  rmSync(queueDirectory, { recursive: true });
});

run({
  files: Array(processCount).fill(join(import.meta.dirname, 'worker.ts')),
  concurrency: processCount,
})
  .on('test:fail', () => {
    process.exitCode = 1;
  })
  .compose(new spec())
  .pipe(process.stdout);
