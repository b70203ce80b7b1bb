/** Calls `parseMeshFile`, loading it and three at the first call instead of at launch. */
export function parseMeshFileLazily(fileName, bytes) {
  return require('./parseMeshFile').parseMeshFile(fileName, bytes);
}
