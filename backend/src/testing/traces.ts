import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';

/** Every row of every table, with what is encrypted opened, and every stored file. */
export async function dumpEverything(service) {
  const { db, vault, files } = service.ctx;
  const { rows: tables } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const dump = {};
  for (const { tablename } of tables) {
    const { rows } = await sql`select * from ${sql.table(tablename)}`.execute(db);
    dump[tablename] = JSON.stringify(rows, (column, value) =>
      column.endsWith('_sealed') && value ? vault.open(value) : value,
    );
  }
  for (const entry of fs.readdirSync(files.root, { recursive: true, withFileTypes: true }))
    if (entry.isFile()) dump[entry.name] = fs.readFileSync(path.join(entry.parentPath, entry.name), 'latin1');
  return dump;
}

export function whereFound(dump, details) {
  return Object.entries(dump).flatMap(([place, text]) =>
    details
      .filter((detail) => text.toLowerCase().includes(detail.toLowerCase()))
      .map((detail) => ({ place, detail })),
  );
}
