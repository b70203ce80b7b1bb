export const diagnosisCodeStatements = [
  'CREATE TABLE diagnosis_codes (code TEXT PRIMARY KEY, label TEXT NOT NULL, search_text TEXT NOT NULL)',
];
