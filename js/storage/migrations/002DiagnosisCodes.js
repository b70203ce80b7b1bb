/** The server's full ICD-10-CM release. A category is the first three characters of a code. */
export const diagnosisCodeStatements = [
  'CREATE TABLE diagnosis_code_sets (version TEXT NOT NULL)',
  'CREATE TABLE diagnosis_categories (category TEXT PRIMARY KEY, search_text TEXT NOT NULL)',
  `CREATE TABLE diagnosis_codes (
    category TEXT NOT NULL, code TEXT NOT NULL, label TEXT NOT NULL, search_text TEXT NOT NULL,
    PRIMARY KEY (category, code)
  ) WITHOUT ROWID`,
];
