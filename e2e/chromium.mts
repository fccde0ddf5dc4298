import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { after } from 'node:test';

import { chromium } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

import { WEB_BUILD } from '../scripts/lib/webBuild';

if (!existsSync(WEB_BUILD)) throw new Error('There is no web build. Run "npm run build:web".');
const executablePath = await which(process.env.CHROMIUM ?? 'chromium', { nothrow: true });
if (!executablePath) throw new Error('Put "chromium" on PATH, or set CHROMIUM to its file.');

/** One browser and one server serve all the tests of a file. */
export const browser = await chromium.launch({
  executablePath,
  args: ['--use-fake-device-for-media-stream'],
});
const server = createServer(sirv(WEB_BUILD, { single: true, dev: true }));
await once(server.listen(0, '127.0.0.1'), 'listening');
export const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

after(async () => {
  await browser.close();
  server.close();
});
