import Database from "better-sqlite3";

/** Each step takes the schema one version on. Add steps; never change one that has shipped. */
export const MIGRATIONS = [
    `CREATE TABLE registrations (
        installId TEXT NOT NULL UNIQUE,
        secretHash BLOB NOT NULL,
        platform TEXT NOT NULL,
        pushToken TEXT,
        deadTokenHash BLOB,
        choices TEXT NOT NULL,
        updatedAt INTEGER NOT NULL
    );
    CREATE TABLE alerts (
        installId TEXT NOT NULL REFERENCES registrations (installId) ON DELETE CASCADE,
        eventKey TEXT NOT NULL,
        platform TEXT NOT NULL,
        firedAt INTEGER NOT NULL,
        event TEXT,
        attempts INTEGER NOT NULL DEFAULT 0,
        nextTryAt INTEGER,
        PRIMARY KEY (installId, eventKey)
    );
    CREATE INDEX alertsQueued ON alerts (platform, nextTryAt) WHERE nextTryAt IS NOT NULL`
];

/** Opens the SQLite file, making it if need be, and brings it up to today's schema. */
export const openDatabase = (file) => {
    const database = new Database(file);
    database.pragma("journal_mode = WAL");
    database.pragma("foreign_keys = ON");

    const version = database.pragma("user_version", { simple: true });
    if (version > MIGRATIONS.length) {
        database.close();
        throw new Error(`${file} was written by a newer version of the server.`);
    }
    for (let step = version; step < MIGRATIONS.length; step++) {
        database.transaction(() =>
            database.exec(`${MIGRATIONS[step]}; PRAGMA user_version = ${step + 1}`)
        )();
    }
    return database;
};
