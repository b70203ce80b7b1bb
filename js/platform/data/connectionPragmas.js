export const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A change that the screen has called saved must survive a power loss.
  'PRAGMA synchronous = FULL',
  // 16 MB holds the search indexes of 50,000 orders, which SQLCipher would otherwise decrypt for each search.
  'PRAGMA cache_size = -16384',
  // A first sync rewrites the same index pages with every feed page. Fewer checkpoints copy them fewer times.
  'PRAGMA wal_autocheckpoint = 8000',
  // Statement journals and sorts stay out of unencrypted temporary files.
  'PRAGMA temp_store = MEMORY',
];
