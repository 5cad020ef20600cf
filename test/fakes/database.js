import initAsmBuild from 'sql.js/dist/sql-asm-memory-growth.js';
import initWasmBuild from 'sql.js/dist/sql-wasm-inline.js';

// The benchmark runs under `node --jitless`, which has no WebAssembly.
const initSqlJs = globalThis.WebAssembly ? initWasmBuild : initAsmBuild;

/** Real in-memory SQLite behind the part of expo-sqlite's async API that the app calls. */
export const createFakeDatabase = async () => {
  const { Database } = await initSqlJs();
  const connection = new Database();

  const getAllAsync = async (sql, parameters) => {
    const rows = [];
    connection.each(sql, parameters, (row) => rows.push(row));
    return rows;
  };

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    execAsync: async (sql) => {
      connection.exec(sql);
    },
    runAsync: async (sql, parameters) => {
      connection.run(sql, parameters);
      return { changes: connection.getRowsModified() };
    },
    withTransactionAsync: async (runStatements) => {
      try {
        connection.exec('BEGIN');
        await runStatements();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
};
