import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { readDatabaseTables, type DatabaseTable } from '../../../core/editor/databaseTables';
import { formatCount } from '../../../core/format';
import type { PreparedDatabase } from '../../../core/runner/types';
import { usePhpRunner } from '../../services/runner/runnerContext';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

function describeRowCount({ rows, rowCount }: DatabaseTable): string {
  const total = formatCount(rowCount, 'row');
  return rowCount > rows.length ? `First ${rows.length} of ${total}` : total;
}

/** Laid out by column, so that each column is as wide as its longest value. */
function TableCard({ table }: { table: DatabaseTable }) {
  return (
    <View className="overflow-hidden rounded-lg border border-divider bg-card">
      <View className="flex-row items-center gap-2 px-3 py-2">
        <Icon name="table" size={16} color="accent" />
        <Text role="heading" variant="code" className="flex-1">
          {table.name}
        </Text>
        <Text variant="caption" color="muted">
          {describeRowCount(table)}
        </Text>
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        {table.columns.map((column, columnIndex) => (
          <View key={column.name} className="grow">
            <View className="bg-raised px-3 py-1.5">
              <Text variant="codeSmall">{column.name}</Text>
              <Text variant="overline" color="muted">
                {column.type || 'any'}
              </Text>
            </View>
            {table.rows.map((row, rowIndex) => {
              const value = row[columnIndex] ?? null;
              return (
                <View key={rowIndex} className="border-t border-divider px-3 py-1.5">
                  <Text
                    variant="codeSmall"
                    color={value === null ? 'muted' : 'body'}
                    numberOfLines={1}
                  >
                    {value === '' ? "''" : (value ?? 'NULL')}
                  </Text>
                </View>
              );
            })}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

export function DatabaseTables({ database: { fileName, sql } }: { database: PreparedDatabase }) {
  const runner = usePhpRunner();
  const [tables, setTables] = useState<DatabaseTable[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    readDatabaseTables(runner, { fileName, sql }).then(setTables, () => setHasFailed(true));
  }, [runner, fileName, sql, hasFailed]);

  if (hasFailed) {
    return (
      <Notice tone="error" message="The tables could not be read.">
        <Button
          label="Try again"
          tone="secondary"
          size="small"
          onPress={() => setHasFailed(false)}
        />
      </Notice>
    );
  }
  if (!tables?.length) {
    return (
      <Text variant="label" color="muted">
        {tables ? 'This database has no tables yet.' : 'Reading the tables…'}
      </Text>
    );
  }
  return tables.map(table => <TableCard key={table.name} table={table} />);
}
