/** In-memory file system with the library's iOS error behaviour, which is the stricter one. */
import { byteLength } from 'base64-js';

export const CachesDirectoryPath = '/Caches';
export const DocumentDirectoryPath = '/Documents';

export const files = new Map<string, { base64Content: string; mtime: Date }>();
export const directories = new Map<string, { NSURLIsExcludedFromBackupKey?: boolean }>();

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

function getFile(pathOrUri: string) {
  const file = files.get(pathOrUri.replace('file://', ''));
  if (!file) {
    throw new Error(`ENOENT: ${pathOrUri}`);
  }
  return file;
}

function listFilePaths(directory: string) {
  return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
}

export async function exists(path: string) {
  return files.has(path) || directories.has(path);
}

export async function mkdir(path: string, options = {}) {
  directories.set(path, options);
}

export async function readFile(path: string) {
  return getFile(path).base64Content;
}

export const writeFile = jest.fn(async (path: string, base64Content: string) => {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: parent directory of ${path}`);
  }
  files.set(path, { base64Content, mtime: new Date() });
});

export async function copyFile(sourcePath: string, destinationPath: string) {
  if (files.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  await writeFile(destinationPath, await readFile(sourcePath));
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  await copyFile(sourcePath, destinationPath);
  files.delete(sourcePath);
}

export async function touch(path: string, mtime: Date) {
  getFile(path).mtime = mtime;
}

export async function readDir(directory: string) {
  if (!directories.has(directory)) {
    throw new Error(`ENOENT: ${directory}`);
  }
  return listFilePaths(directory).map((path) => {
    const { base64Content, mtime } = getFile(path);
    return { name: path.slice(directory.length + 1), path, mtime, size: byteLength(base64Content) };
  });
}

export async function unlink(path: string) {
  if (!files.delete(path) && !directories.delete(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  listFilePaths(path).forEach((filePath) => files.delete(filePath));
}
