import { expect, it } from 'vitest';
import { sqlDatabase } from '@/services/database/sqlDatabase';
import { sqliteDriver } from '../mobile/test/support/sqliteDriver';

it('runs reads side by side, each after the writes before it and before those after it', async () => {
  const driver = sqliteDriver();
  const underWay = { now: 0, most: 0 };
  const db = sqlDatabase(async () => ({
    ...driver,
    async getAllAsync(source, params) {
      underWay.most = Math.max(underWay.most, ++underWay.now);
      await new Promise(setImmediate);
      underWay.now--;
      return driver.getAllAsync(source, params);
    },
  }));
  await db.script('CREATE TABLE numbers (n)');
  const count = async () => (await db.all('SELECT n FROM numbers')).length;
  const add = (tx) => tx.run('INSERT INTO numbers VALUES (1)');

  const before = [count(), count()];
  const writes = [
    db.transaction(add),
    db.transaction((tx) => add(tx).then(() => Promise.reject(new Error('Undone')))),
  ];
  const after = [count(), count(), count()];
  await Promise.allSettled(writes);
  expect([await Promise.all([...before, ...after]), underWay.most]).toEqual([[0, 0, 1, 1, 1], 3]);
});
