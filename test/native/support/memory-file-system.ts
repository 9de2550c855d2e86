import path from 'node:path';

/** File contents by absolute path. */
export const fileContents = new Map<string, string>();

const directories = new Set<string>();

export function resetFileSystem(): void {
  fileContents.clear();
  directories.clear();
}

function readContent(file: string): string {
  const content = fileContents.get(file);
  if (content === undefined) {
    throw new Error(`ENOENT: ${file}`);
  }
  return content;
}

// The functions below follow the library on iOS, the stricter platform.

async function exists(target: string): Promise<boolean> {
  return fileContents.has(target) || directories.has(target);
}

const mkdir = jest.fn(async (directory: string) => {
  for (
    let current = directory;
    current !== '/';
    current = path.dirname(current)
  ) {
    directories.add(current);
  }
});

async function writeFile(file: string, content: string): Promise<void> {
  if (!directories.has(path.dirname(file))) {
    throw new Error(`ENOENT: ${path.dirname(file)}`);
  }
  fileContents.set(file, content);
}

async function copyFile(source: string, target: string): Promise<void> {
  if (fileContents.has(target)) {
    throw new Error(`EEXIST: ${target}`);
  }
  await writeFile(target, readContent(source));
}

async function moveFile(source: string, target: string): Promise<void> {
  await copyFile(source, target);
  fileContents.delete(source);
}

async function unlink(target: string): Promise<void> {
  if (!(await exists(target))) {
    throw new Error(`ENOENT: ${target}`);
  }
  for (const entry of [...fileContents.keys(), ...directories]) {
    if (entry === target || entry.startsWith(`${target}/`)) {
      fileContents.delete(entry);
      directories.delete(entry);
    }
  }
}

async function stat(file: string): Promise<{ size: number }> {
  return { size: readContent(file).length };
}

export const fileSystemModule = {
  DocumentDirectoryPath: '/container/Documents',
  CachesDirectoryPath: '/container/Caches',
  copyFile,
  downloadFile: jest.fn(),
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
  writeFile,
};
