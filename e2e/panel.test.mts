import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';

import sharp from 'sharp';

import { CRC_BYTES, encodeFrame, encodeJsonFrame, FRAME, HEADER_BYTES } from '@/glasses/frames';

import { openApp } from './harness.mts';

/** Asks the glasses for a picture as the app does, and checks the frame that comes back. */
async function capture(app) {
  await app.plugIn();
  await app.page.waitForFunction(
    () => window.myna.app.stores.link.getState().state === 'connected',
  );
  const frame = await app.inPage(
    ({ glasses }, { request, image }) =>
      new Promise((resolve) => {
        glasses.port.onData((bytes) => bytes[0] === image && resolve(bytes));
        glasses.port.write(request);
      }),
    { request: encodeJsonFrame(FRAME.capture, {}), image: FRAME.image },
  );
  const jpeg = frame.slice(HEADER_BYTES, -CRC_BYTES);
  assert.deepEqual(frame, encodeFrame(FRAME.image, jpeg));
  const { format, width, height } = await sharp(jpeg).metadata();
  assert.deepEqual([format, width, height], ['jpeg', 640, 480]);
  return sharp(jpeg);
}

async function drop(app, name, bytes) {
  const dataTransfer = await app.page.evaluateHandle(
    ([name, bytes]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], name));
      return transfer;
    },
    [name, bytes],
  );
  await app.panel.dispatchEvent('drop', { dataTransfer });
}

test('a dropped picture of any shape becomes a 640×480 JPEG in a serial frame', async (t) => {
  const app = await openApp(t);
  const tall = sharp({ create: { width: 900, height: 1600, channels: 3, background: 'red' } });
  await drop(app, 'tall.png', [...(await tall.png().toBuffer())]);
  await app.panel.getByRole('img', { name: 'tall.png' }).waitFor();

  const pixels = await (await capture(app)).raw().toBuffer();
  const isRed = (x, y) => pixels[(y * 640 + x) * 3] - pixels[(y * 640 + x) * 3 + 1] > 200;
  assert.deepEqual([isRed(320, 2), isRed(320, 477), isRed(100, 240)], [true, true, false]);
  assert.deepEqual(app.errors, []);
  assert.deepEqual(app.outsideRequests, []);
});

test('a bad or oversized file is refused by name, and the scene stays', async (t) => {
  const app = await openApp(t);
  const alert = app.panel.getByRole('alert');
  await drop(app, 'notes.jpg', [...Buffer.from('not a picture')]);
  await alert.getByText('notes.jpg could not be opened as a picture').waitFor();
  await drop(app, 'huge.png', 26e6);
  await alert.getByText('huge.png is over 25 MB').waitFor();
  assert.ok(await app.panel.getByRole('radio', { name: 'English', exact: true }).isChecked());
});

test('the webcam becomes frames, and is let go when another scene is chosen', async (t) => {
  const app = await openApp(t);
  await app.page.context().grantPermissions(['camera']);
  await app.panel.getByRole('checkbox', { name: 'Webcam' }).click();
  const stream = await app.page.waitForFunction(() => window.myna.camera.getState().webcam);
  await capture(app);
  await app.panel.getByRole('radio', { name: 'Cup' }).check();
  assert.equal(await stream.evaluate(({ active }) => active), false);
});

test('a newcomer gets from a fresh install to a reading with the panel alone', async (t) => {
  const app = await openApp(t, { registered: false });
  await app.panel.getByRole('button', { name: 'Load test profile' }).click();
  await app.heard(/plug in glasses/i);
  await app.panel.getByRole('button', { name: 'Plug in the cable' }).click();
  await app.heard(/82/);
  await app.panel.getByRole('textbox', { name: 'What the wearer says' }).fill('read');
  await app.page.keyboard.press('Enter');
  await app.panel.getByRole('log').getByText('Ward Library Notice').waitFor();
  assert.deepEqual(app.errors, []);
});

test('a typed phrase that nothing listens to is reported and kept', async (t) => {
  const app = await openApp(t, { standIns: { permissions: { microphone: 'denied' } } });
  const box = app.panel.getByRole('textbox', { name: 'What the wearer says' });
  await box.fill('help');
  await box.press('Enter');
  await app.panel.getByRole('alert').getByText('Myna was not listening').waitFor();
  assert.equal(await box.inputValue(), 'help');
});

test('the panel passes axe, and fits below the phone on a narrow window', async (t) => {
  const app = await openApp(t, { viewport: { width: 390, height: 800 } });
  for (const drawer of await app.panel.locator('summary').all()) await drawer.press('Enter');
  assert.deepEqual(await app.violations('aside'), []);

  const [phone, panel] = [await app.phone.boundingBox(), await app.panel.boundingBox()];
  assert.ok(panel.y >= phone.y + phone.height);
  assert.ok(await app.panel.evaluate(({ scrollWidth, clientWidth }) => scrollWidth <= clientWidth));
});
