import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { useCore } from './support';

// A sanitizer is slow, and holds on to 256 MB of freed memory.
const [JOBS, MAX_GROWTH_MEGABYTES] = process.env.COILPAD_SANITIZED ? [150, 500] : [1000, 20];

const FINITE = [
  'import json, re; print(json.loads("42"))',
  'import decimal, random; print(decimal.Decimal(42))',
  'import sqlite3; print(*sqlite3.connect("").execute("select 42").fetchone())',
  'import dataclasses\n@dataclasses.dataclass\nclass A: n: int\nprint(A(42).n)',
  'import threading; threading.Thread(target=print, args=[42]).start()',
  'import logging, helper; logging.basicConfig(); print(helper.ANSWER)',
  'import asyncio; print(asyncio.run(asyncio.sleep(0.001, 42)))',
  'import csv, pickle, zoneinfo; zoneinfo.ZoneInfo("UTC"); print(42)',
];
const ENDLESS = [
  'while True: print("x")',
  'import time; time.sleep(600)',
  'input()',
  'import asyncio; asyncio.run(asyncio.sleep(600))',
  'import threading\ndef spin():\n while True: pass\nthreading.Thread(target=spin).start()',
];

const python = useCore();

const residentMegabytes = () =>
  Number(execFileSync('ps', ['-o', 'rss=', '-p', String(python.runtime.processId())])) / 1024;

test(`${JOBS} jobs, every third stopped at a random moment, grow by under ${MAX_GROWTH_MEGABYTES} MB`, async () => {
  const folder = python.project({ 'helper.py': 'ANSWER = 42' });
  const delays = fc.sample(fc.noBias(fc.nat(30)), { seed: 312, numRuns: JOBS });
  for (const script of FINITE) await python.run(script, { folder });
  const before = residentMegabytes();

  for (let index = 0; index < JOBS; index++) {
    if (index % 3 === 2) {
      const job = await python.start(ENDLESS[index % ENDLESS.length]!, { folder });
      if (delays[index]) await sleep(delays[index]);
      python.runtime.stop(job.id);
      expect(await job.ended).toEqual({
        jobId: job.id,
        exitCode: expect.any(Number),
        stopped: true,
      });
    } else {
      const job = await python.run(FINITE[index % FINITE.length]!, { folder });
      expect([job.stdout, job.stderr, job.exit?.exitCode]).toEqual(['42\n', '', 0]);
    }
  }
  expect(residentMegabytes() - before).toBeLessThan(MAX_GROWTH_MEGABYTES);
}, 300_000);
