import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {fromByteArray} from 'base64-js';

const PATH_PREFIX = '/files/';
const TEMPORARY_PREFIX = `${PATH_PREFIX}temporary/`;
const MIMES_BY_EXTENSION = {jpg: 'image/jpeg', jpeg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf'};

/** Returns a files service that keeps each file in storage, a Map-like object, under its path. */
export function createFakeFiles(storage) {
  async function writeFile(path, content) {
    await storage.set(path, typeof content === 'string' ? new TextEncoder().encode(content) : content);
  }

  async function readBytes(path) {
    const bytes = await storage.get(path);
    if (!bytes) {
      throw new Error(`no file at path ${path}`);
    }
    return bytes;
  }

  async function removeFilesUnder(prefix) {
    const paths = [...(await storage.keys())].filter((key) => key.startsWith(prefix));
    await Promise.all(paths.map((path) => storage.delete(path)));
  }

  return {
    writeFile,
    readBytes,
    getStoredPath: async (fileName) => `${PATH_PREFIX}stored/${fileName}`,
    copyFile: async (sourcePath, path) => writeFile(path, await readBytes(sourcePath)),
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    getByteCount: async (path) => (await readBytes(path)).length,
    hashFile: async (path) => bytesToHex(sha256(await readBytes(path))),
    removeFile: async (path) => storage.delete(path),
    removeTemporaryFiles: () => removeFilesUnder(TEMPORARY_PREFIX),
    removeAllFiles: () => removeFilesUnder(PATH_PREFIX),

    async writeTemporaryFile(fileName, content) {
      const path = `${TEMPORARY_PREFIX}${fileName}`;
      await writeFile(path, content);
      return path;
    },

    async getUri(path) {
      const mime = MIMES_BY_EXTENSION[path.split('.').pop().toLowerCase()] ?? 'application/octet-stream';
      return `data:${mime};base64,${fromByteArray(await readBytes(path))}`;
    },

    async uploadFile({url, headers, fields, path, signal, onProgress}) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', new Blob([await readBytes(path)]), 'file');
      const response = await fetch(url, {method: 'POST', headers, body, signal});
      onProgress(1);
      return {status: response.status, body: await response.text()};
    },

    async downloadFile({url, headers, path, signal}) {
      const response = await fetch(url, {headers, signal});
      if (!response.ok) {
        return {status: response.status, body: await response.text()};
      }
      await writeFile(path, new Uint8Array(await response.arrayBuffer()));
      return {status: response.status, body: ''};
    },
  };
}
