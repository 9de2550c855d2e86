const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

/** One JSON value in `directory`, which concurrent processes can share. */
exports.openCacheEntry = (directory, key) => {
  const fileName = createHash('sha1').update(key).digest('hex');
  const filePath = path.join(directory, fileName);
  return {
    readValue: () =>
      fs.existsSync(filePath)
        ? JSON.parse(fs.readFileSync(filePath, 'utf8'))
        : undefined,
    /** Returns `value`. */
    writeValue(value) {
      const temporaryPath = `${filePath}.${process.pid}`;
      fs.mkdirSync(directory, { recursive: true });
      fs.writeFileSync(temporaryPath, JSON.stringify(value));
      fs.renameSync(temporaryPath, filePath);
      return value;
    },
  };
};
