import type { PhpRunner, PreparedDatabase } from '../runner/types';

export interface DatabaseTable {
  name: string;
  columns: { name: string; type: string }[];
  /** The first PREVIEW_ROW_COUNT rows. Values are text, so 64-bit integers stay exact. */
  rows: (string | null)[][];
  rowCount: number;
}

export const PREVIEW_ROW_COUNT = 30;

const LIST_TABLES_SCRIPT = `<?php
$db = new PDO('sqlite:' . trim(fgets(STDIN)));
$names = $db->query("SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'");
$toText = fn ($value) => $value === null ? null : mb_strimwidth((string) $value, 0, 200, '…');
$tables = [];
foreach ($names->fetchAll(PDO::FETCH_COLUMN) as $name) {
    $table = '"' . str_replace('"', '""', $name) . '"';
    $columns = $db->prepare('SELECT name, type FROM pragma_table_xinfo(?) WHERE hidden <> 1');
    $columns->execute([$name]);
    $rows = $db->query("SELECT * FROM $table LIMIT ${PREVIEW_ROW_COUNT}")->fetchAll(PDO::FETCH_NUM);
    $tables[] = [
        'name' => $name,
        'columns' => $columns->fetchAll(PDO::FETCH_ASSOC),
        'rows' => array_map(fn ($row) => array_map($toText, $row), $rows),
        'rowCount' => $db->query("SELECT count(*) FROM $table")->fetchColumn(),
    ];
}
echo json_encode($tables, JSON_INVALID_UTF8_SUBSTITUTE | JSON_UNESCAPED_UNICODE);
`;

/** Creates `database` in the sandbox and reads its tables as a script would first find them. */
export async function readDatabaseTables(
  runner: PhpRunner,
  database: PreparedDatabase,
): Promise<DatabaseTable[]> {
  const result = await runner.run(LIST_TABLES_SCRIPT, {
    workspace: { database },
    stdin: database.fileName,
  });
  if (!result.exitOk) throw new Error(`Cannot read "${database.fileName}": ${result.stderr}`);
  return JSON.parse(result.stdout) as DatabaseTable[];
}
