import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { setUpTestBackend } from '../../test/server/setUpTestBackend';

const SCHEMA_QUERY = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS line
    FROM information_schema.columns WHERE table_schema = 'public'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  UNION SELECT pg_get_constraintdef(oid) FROM pg_constraint WHERE connamespace = 'public'::regnamespace
  UNION SELECT pg_get_functiondef(oid) FROM pg_proc WHERE pronamespace = 'public'::regnamespace
  UNION SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
  ORDER BY line`;

const emptyBackend = setUpTestBackend();

beforeAll(() => emptyBackend.runCli('list'));

// Each migration needs a fixture of the same name: a dump of a database in use at that version.
describe.each(readdirSync(path.join(__dirname, 'migrations')))('a database at %s', (fileName) => {
  const backend = setUpTestBackend();

  test('migrates to the schema of a new database and keeps its data', async () => {
    await backend.database.query(readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8'));
    const server = await backend.startServer();

    const expectedSchema = await emptyBackend.database.query(SCHEMA_QUERY);
    expect(await backend.database.query(SCHEMA_QUERY)).toEqual(expectedSchema);
    expect(await (await server.fetchPath('/library/index.json')).json()).toMatchObject([
      { id: 'knight', title: 'Knight', tags: ['armor', 'hero'], model: 'slim' },
    ]);
    expect(await (await server.fetchPath('/library/skins/knight.png')).text()).toBe('skin');
    expect(await (await server.fetchPath('/library/thumbs/knight.png')).text()).toBe('thumbnail');
    expect((await backend.runCli('approve', 'draft')).stdout).toMatch(/^draft\tapproved/);
  });
});
