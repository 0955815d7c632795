export const STARTER_IDS = ['script', 'form', 'database', 'api'] as const;
export type StarterId = (typeof STARTER_IDS)[number];

export interface Starter {
  title: string;
  summary: string;
  code: string;
}

export const STARTERS: Record<StarterId, Starter> = {
  script: {
    title: 'Script',
    summary: 'Print a greeting',
    code: `<?php
$name = 'world';
echo "Hello, $name!\\n";
`,
  },
  form: {
    title: 'Form',
    summary: 'Read what is sent',
    code: `<?php
$name = $_POST['name'] ?? '';
$name = is_string($name) ? trim($name) : '';
?>
<?php if ($name !== ''): ?>
    <h2>Hello, <?= htmlspecialchars($name) ?>!</h2>
<?php endif; ?>
<form method="post">
    <label>
        Your name <input name="name">
    </label>
    <button>Send</button>
</form>
`,
  },
  database: {
    title: 'Database',
    summary: 'Query a table',
    code: `<?php
$db = new PDO('sqlite::memory:');
$db->exec('CREATE TABLE drinks (
    name TEXT NOT NULL,
    pence INTEGER NOT NULL
)');

$insert = $db->prepare(
    'INSERT INTO drinks VALUES (?, ?)'
);
$insert->execute(['Coffee', 280]);
$insert->execute(['Tea', 220]);

$rows = $db->query(
    'SELECT * FROM drinks ORDER BY pence'
);
foreach ($rows as $row) {
    echo "{$row['name']}: {$row['pence']}p\\n";
}
`,
  },
  api: {
    title: 'API call',
    summary: 'Fetch some JSON',
    code: `<?php
// The practice API works offline.
$url = 'https://api.trunkline.test/books';
$reply = json_decode(
    file_get_contents($url),
    associative: true,
    flags: JSON_THROW_ON_ERROR,
);

foreach ($reply['data'] as $book) {
    echo $book['title'], "\\n";
}
`,
  },
};
