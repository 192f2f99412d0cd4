/**
 * Entry N upgrades a database from `user_version` N to N + 1. A released entry never changes:
 * append a new one. Times are ISO 8601 text in UTC.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE faults (
    id TEXT PRIMARY KEY NOT NULL,
    code TEXT NOT NULL,
    engine_instance INTEGER NOT NULL,
    state TEXT NOT NULL,
    first_seen TEXT NOT NULL,
    last_seen TEXT NOT NULL,
    acknowledged_at TEXT,
    peak_value REAL
  );
  CREATE TABLE trips (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    state TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    distance_m REAL NOT NULL,
    max_speed_ms REAL NOT NULL,
    point_count INTEGER NOT NULL,
    outline_json TEXT NOT NULL,
    has_interruption_notice INTEGER NOT NULL
  );
  CREATE TABLE track_points (
    trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    point_index INTEGER NOT NULL,
    ts TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    speed_ms REAL,
    heading_deg REAL,
    accuracy_m REAL NOT NULL,
    rpm INTEGER,
    coolant_c REAL,
    voltage REAL,
    fuel_lph REAL,
    PRIMARY KEY (trip_id, point_index)
  ) WITHOUT ROWID;
  CREATE TABLE pins (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    note TEXT NOT NULL,
    icon TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE TABLE pressure_readings (
    ts TEXT PRIMARY KEY NOT NULL,
    hpa REAL NOT NULL
  ) WITHOUT ROWID;
  `,
];
