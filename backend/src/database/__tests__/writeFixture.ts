// Writes the fixture of the current release. Needs pg_dump.
// Usage: npx tsx backend/src/database/__tests__/writeFixture.ts
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import sharp from 'sharp';

import { createFakeAnalyzer } from '../../../../dev/analyzer.fake';
import { startDevServer } from '../../../../dev/server/devServer';
import manifest from '../../../package.json' with { type: 'json' };

const time = new Date('2027-01-15T12:00:00Z');
const fixturePath = `${import.meta.dirname}/fixtures/${manifest.version}`;
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .png()
  .toBuffer();
const scripts = [
  { menu: { items: [{ name: 'Chicken satay', price: '8.50' }, { name: "Chef's surprise" }] } },
  { menu: { restaurantName: 'Café 花', language: 'ja', items: [{ name: '枝豆' }] } },
  { delayMs: 60_000 },
];

const server = await startDevServer({
  analyzer: createFakeAnalyzer({ scripts }),
  clock: { now: () => time },
});
const client = await server.signIn('diner@example.com');
await client.buyPremium(new Date('2027-02-15T12:00:00Z'));
await client.fetchBody('PATCH', '/profile', {
  allergens: ['peanuts'],
  likes: ['chicken'],
  calorieTarget: 1800,
  macroTargets: { proteinG: 120, carbsG: 150, fatG: 60 },
});
const postEdit = (edit) =>
  client.fetchBody('POST', '/sync/edits', { id: randomUUID(), createdAt: time, edit });
await postEdit({
  kind: 'update_profile',
  changes: { restrictions: ['pork'] },
  baseProfile: { restrictions: [] },
  observedUpdatedAt: time,
  observedEditIds: [],
});

const scan = await client.runScan([photo]);
const deletedScan = await client.runScan('https://example.com/menu');
const [savedDish] = deletedScan.dishes;
await client.fetchBody('PUT', `/dishes/${scan.dishes[0].id}/feedback`, { value: 'down' });
await client.fetchBody('PUT', `/favorites/${savedDish.id}`);
await postEdit({
  kind: 'add_order',
  orderId: randomUUID(),
  fields: { dishName: 'Edamame', restaurantName: 'Café 花', note: 'No "extra" salt' },
  snapshot: { ...deletedScan, dish: savedDish },
});
await client.fetchBody('DELETE', `/scans/${deletedScan.id}`);
const changes = await client.fetchBody('GET', '/sync/changes');
const unfinishedScanId = await client.startScan([photo]);

const dumpArguments = [
  '--schema=public',
  '--inserts',
  '--no-owner',
  '--no-privileges',
  '--no-comments',
];
const dump = execFileSync('pg_dump', [...dumpArguments, server.databaseUrl], { encoding: 'utf8' });
// Removes comments, psql commands and the statements that depend on the PostgreSQL version.
const statements = dump.replace(/^(--.*|\\.*|SET .*|CREATE SCHEMA public;|)\n/gm, '');
writeFileSync(`${fixturePath}.sql`, statements);
writeFileSync(
  `${fixturePath}.json`,
  JSON.stringify({ time, email: client.user.email, unfinishedScanId, changes })
);

await client.fetchBody('POST', `/scans/${unfinishedScanId}/cancel`);
await server.close();
