import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCsv } from '../src/features/imports/file/read-csv';

const ROW_COUNT = 12_000;
const EXPECTED_CELLS = ['007', '🪔 a b', 'say "x"; y'];

for (const lineEnd of ['\n', '\r\n', '\r']) {
  const line = `007;"🪔 a${lineEnd}b";"say ""x""; y"${lineEnd}`;

  test(`a chunk can end anywhere in a line that ends in ${JSON.stringify(lineEnd)}`, async () => {
    for (let offset = 0; offset < line.length; offset++) {
      const text = ' '.repeat(offset) + line.repeat(ROW_COUNT);
      const { rows } = await readCsv(Buffer.from(text));
      const matchingRows = rows.filter(
        ({ cells }) => cells.join('|') === EXPECTED_CELLS.join('|'),
      );
      assert.deepEqual(
        [rows.length, matchingRows.length],
        [ROW_COUNT, ROW_COUNT],
        `offset ${offset}`,
      );
    }
  });
}
