import chunk from 'lodash/chunk';

/** Passes items to processChunk, chunkSize at a time, and lets the UI render onProgress(fraction) between chunks. */
export async function processInChunks(items, {chunkSize, onProgress}, processChunk) {
  let processedCount = 0;
  for (const itemChunk of chunk(items, chunkSize)) {
    await processChunk(itemChunk);
    processedCount += itemChunk.length;
    onProgress?.(processedCount / items.length);
    await new Promise((resolve) => setTimeout(resolve));
  }
}
