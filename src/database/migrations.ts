import type { Database } from './database';

/** Entry n upgrades `user_version` from n to n + 1. Never edit an entry that has been released. */
const MIGRATIONS = [
  `
  CREATE TABLE students (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    grade TEXT NOT NULL CHECK (grade IN ('K', '1', '2', '3', '4', '5', 'Other')),
    group_name TEXT CHECK (length(group_name) BETWEEN 1 AND 30),
    notes TEXT NOT NULL CHECK (length(notes) <= 500),
    archived_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT;

  CREATE TABLE assessments (
    id TEXT PRIMARY KEY,
    student_id TEXT NOT NULL REFERENCES students (id) ON DELETE CASCADE,
    student_grade TEXT NOT NULL CHECK (student_grade IN ('K', '1', '2', '3', '4', '5', 'Other')),
    mode TEXT NOT NULL CHECK (mode IN ('live', 'manual')),
    assessed_at TEXT NOT NULL,
    passage_title TEXT CHECK (length(passage_title) BETWEEN 1 AND 100),
    text_level TEXT CHECK (length(text_level) BETWEEN 1 AND 20),
    total_words INTEGER NOT NULL CHECK (total_words BETWEEN 1 AND 5000),
    errors INTEGER NOT NULL CHECK (errors BETWEEN 0 AND total_words),
    self_corrections INTEGER NOT NULL CHECK (self_corrections BETWEEN 0 AND 9999),
    duration_ms INTEGER CHECK (duration_ms BETWEEN 1000 AND 3600000),
    passage_word_count INTEGER CHECK (passage_word_count BETWEEN total_words + 1 AND 5000),
    time_limit_ms INTEGER CHECK (time_limit_ms > 0),
    is_norm_eligible INTEGER NOT NULL CHECK (is_norm_eligible IN (0, 1)),
    accuracy REAL NOT NULL CHECK (accuracy BETWEEN 0 AND 100),
    level TEXT NOT NULL CHECK (
      level = CASE
        WHEN accuracy >= 95 THEN 'independent'
        WHEN accuracy >= 90 THEN 'instructional'
        ELSE 'frustrational'
      END
    ),
    notes TEXT NOT NULL CHECK (length(notes) <= 1000),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT;

  CREATE INDEX assessments_by_date ON assessments (assessed_at, created_at, id);
  CREATE INDEX assessments_by_student ON assessments (student_id, assessed_at, created_at, id);
  CREATE INDEX assessments_by_creation ON assessments (created_at);

  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  `,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(actualVersion: number) {
    super(`Unsupported schema version: actual=${actualVersion}, supported=${SCHEMA_VERSION}`);
    this.name = 'NewerSchemaError';
  }
}

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.runTask((connection) =>
    connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []),
  );
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) throw new NewerSchemaError(version);

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.runTransaction((connection) =>
      connection.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}
