import { expect, test } from 'vitest';
import { testServer } from '../support/server';

const server = await testServer();

test('the migrations build the schema that the entities describe', async () => {
  const { upQueries } = await server.db.dataSource.driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
