/** Returns the statements of one record table. `data` is the JSON of the copy that screens show. */
function defineRecordTable(table, columns = [], indexes = []) {
  const definitions = ['id TEXT PRIMARY KEY', 'is_pending INTEGER NOT NULL', ...columns, 'data TEXT NOT NULL'];
  return [
    `CREATE TABLE ${table} (${definitions.join(', ')})`,
    ...indexes.map((index) => `CREATE INDEX ${table}_by_${index.replace(/, /g, '_')} ON ${table} (${index})`),
  ];
}

export const recordStatements = [
  ...defineRecordTable('clinics'),
  ...defineRecordTable('members', ['state TEXT']),
  ...defineRecordTable('lab_links', ['lab_clinic_id TEXT', 'unlinked_at TEXT']),
  ...defineRecordTable('catalog_items', ['sort_index INTEGER', 'archived_at TEXT']),
  ...defineRecordTable('presets', ['catalog_item_id TEXT']),
  ...defineRecordTable('fabricators', ['archived_at TEXT']),
  ...defineRecordTable(
    'patients',
    ['sort_key TEXT', 'search_text TEXT', 'dob TEXT', 'mrn TEXT', 'deleted_at TEXT'],
    ['deleted_at, sort_key, search_text, id', 'dob', 'mrn'],
  ),
  'CREATE INDEX deleted_patients ON patients (deleted_at, id) WHERE deleted_at IS NOT NULL',
  ...defineRecordTable(
    'evaluations',
    ['patient_id TEXT', 'status TEXT', 'created_at TEXT', 'updated_at TEXT'],
    ['patient_id, created_at'],
  ),
  ...defineRecordTable(
    'scans',
    ['evaluation_id TEXT', 'upload_state TEXT', 'captured_at TEXT'],
    ['evaluation_id', 'upload_state'],
  ),
  ...defineRecordTable(
    'orders',
    [
      'status TEXT',
      'is_open INTEGER',
      'number TEXT',
      'search_text TEXT',
      'patient_id TEXT',
      'evaluation_id TEXT',
      'catalog_item_id TEXT',
      'clinic_id TEXT',
      'due_date TEXT',
      'due_sort_key TEXT',
      'is_rush INTEGER',
      'created_at TEXT',
      'updated_at TEXT',
    ],
    [
      'updated_at, search_text, patient_id',
      'status, updated_at, clinic_id',
      'status, due_sort_key',
      'is_open, due_sort_key, status',
      'clinic_id, is_open, due_sort_key',
      'patient_id, created_at',
      'evaluation_id',
      'number',
    ],
  ),
  ...defineRecordTable('order_events', ['order_id TEXT', 'at TEXT', 'actor_id TEXT'], ['order_id, at', 'at']),
  ...defineRecordTable('comments', ['order_id TEXT', 'at TEXT', 'author_id TEXT'], ['order_id, at', 'at']),
  ...defineRecordTable('attachments', ['order_id TEXT', 'upload_state TEXT', 'created_at TEXT'], ['order_id']),
  ...defineRecordTable(
    'deliveries',
    ['order_id TEXT', 'state TEXT', 'scheduled_at TEXT'],
    ['state, scheduled_at', 'scheduled_at', 'order_id'],
  ),

  'CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',

  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY,
    is_applied INTEGER NOT NULL DEFAULT 0,
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    order_number TEXT,
    mutation_data TEXT NOT NULL
  )`,
  'CREATE INDEX outbox_by_is_applied ON outbox (is_applied, sequence)',
  'CREATE INDEX outbox_by_record_id ON outbox (record_id)',

  // The optimistic effect of each outbox entry on each record that it touches.
  `CREATE TABLE local_changes (
    sequence INTEGER NOT NULL,
    record_id TEXT NOT NULL,
    change_data TEXT NOT NULL
  )`,
  'CREATE INDEX local_changes_by_sequence ON local_changes (sequence)',
  'CREATE INDEX local_changes_by_record_id ON local_changes (record_id)',

  // A record has a row here exactly while it has local changes. record_data is NULL if the server has no such record.
  'CREATE TABLE server_copies (record_id TEXT PRIMARY KEY, record_type TEXT NOT NULL, record_data TEXT)',

  // rejection_id is the id of the mutation that the server rejected; its dependents share it.
  `CREATE TABLE rejected_changes (
    id TEXT PRIMARY KEY,
    rejection_id TEXT NOT NULL,
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    order_id TEXT,
    order_number TEXT,
    mutation_type TEXT NOT NULL,
    code TEXT NOT NULL,
    is_announced INTEGER NOT NULL DEFAULT 0,
    mutation_data TEXT NOT NULL
  )`,
  'CREATE INDEX rejected_changes_by_record_id ON rejected_changes (record_id)',
  'CREATE INDEX rejected_changes_by_order_id ON rejected_changes (order_id)',

  // upload_state: staged (its record is not written yet), pending, failed or done.
  `CREATE TABLE local_files (
    record_id TEXT PRIMARY KEY,
    record_type TEXT NOT NULL,
    file_name TEXT NOT NULL,
    upload_state TEXT NOT NULL
  )`,
  'CREATE INDEX local_files_by_upload_state ON local_files (upload_state)',
];
