title: Databases
summary: Store and query data safely with PDO and SQL.
