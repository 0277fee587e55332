import Database from "better-sqlite3";

/** expo-sqlite's async API over better-sqlite3. */
export const openTestDatabase = (file = ":memory:") => {
    const db = new Database(file);
    return {
        raw: db,
        execAsync: async (sql) => void db.exec(sql),
        runAsync: async (sql, ...params) => db.prepare(sql).run(...params.flat()),
        getFirstAsync: async (sql, ...params) =>
            db.prepare(sql).get(...params.flat()) ?? null,
        getAllAsync: async (sql, ...params) => db.prepare(sql).all(...params.flat()),
        isInTransactionAsync: async () => db.inTransaction
    };
};
