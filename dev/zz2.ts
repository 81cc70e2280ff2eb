import './tools/registerSqlLoader';
import { Session } from 'node:inspector/promises';
import { planContent } from './testing/importFiles';
import { generateSheet } from './testing/importFixtures';
import { openTestDatabase } from './testing/testDatabase';
import { openNodeConnection } from './fakes/nodeSqlite';
import { writeImport } from '@/services/import/writeImport';
import { rmSync } from 'node:fs';
(async () => {
  for (const x of ['', '-wal', '-shm']) rmSync('/tmp/imp.db' + x, { force: true });
  const conn = openNodeConnection('/tmp/imp.db');
  const q = conn.query;
  const st: any = {};
  conn.query = async (s, p) => {
    const t = process.cpuUsage();
    const r = await q(s, p);
    const u = process.cpuUsage(t);
    st[s.slice(0, 50)] = (st[s.slice(0, 50)] ?? 0) + (u.user + u.system) / 1000;
    return r;
  };
  const db = await openTestDatabase(conn);
  if (process.argv[3]) await conn.execute('pragma cache_size=-' + process.argv[3]);
  const c = Buffer.from(generateSheet(+process.argv[2]!));
  const s = new Session();
  s.connect();
  await s.post('Profiler.enable');
  await s.post('Profiler.start');
  const cpu = () => {
    const u = process.cpuUsage();
    return ((u.user + u.system) / 1000) | 0;
  };
  let t = cpu(),
    w = Date.now();
  const p = await planContent(c, {}, db);
  console.log('plan', cpu() - t, Date.now() - w);
  (globalThis as any).gc();
  console.log('heap', process.memoryUsage().heapUsed >> 20);
  t = cpu();
  w = Date.now();
  await db.write((tx) => writeImport(tx, p));
  console.log('write', cpu() - t, Date.now() - w, process.memoryUsage().heapUsed >> 20);
  const { profile } = await s.post('Profiler.stop');
  const m: any = {};
  for (const n of profile.nodes) {
    const k = n.callFrame.functionName + ' ' + n.callFrame.url.split('/').pop();
    m[k] = (m[k] ?? 0) + n.hitCount!;
  }
  console.log(
    Object.entries(m)
      .sort((a: any, b: any) => b[1] - a[1])
      .slice(0, 28)
      .map((e) => e.join(' '))
      .join('\n'),
  );
  console.log(Object.entries(st).filter((e: any) => e[1] > 20));
})();
