import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from './harness.mts';
import { tour } from './tour.mts';

/** Runs in the page: targets under 64 dp, and words that overflow their box or the screen. */
function layoutFaults(phone) {
  const screen = phone.getBoundingClientRect();
  const shown = (selector) =>
    [...phone.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const small = shown(
    'input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
  ).filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < 64);
  const clipped = shown('[dir=auto]:not(input)').filter((words) => {
    const box = words.getBoundingClientRect();
    const room = words.parentElement.getBoundingClientRect();
    return (
      words.scrollWidth > words.clientWidth + 1 ||
      box.left < screen.left ||
      box.right > screen.right ||
      box.bottom > room.bottom + 1
    );
  });
  return [
    ...small.map(({ ariaLabel }) => `small: ${ariaLabel}`),
    ...clipped.map(({ textContent }) => `clipped: ${textContent}`),
  ];
}

for (const [language, theme, phoneWidth, largeText] of [
  ['en', 'navy', 390, false],
  ['hi', 'light', 320, true],
  ['ta', 'yellow', 320, true],
  ['ur', 'navy', 320, false],
]) {
  const size = `${phoneWidth} dp${largeText ? ', double font size' : ''}`;
  test(`every screen is accessible, whole and private: ${language}, ${theme}, ${size}`, async (t) => {
    const app = await openApp(t, {
      registered: false,
      settings: { theme },
      standIns: { options: { phoneWidth }, watches: { largeText } },
    });
    const faults = [];
    await tour(app, language, async (name) => {
      const found = [...(await app.violations()), ...(await app.phone.evaluate(layoutFaults))];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
    });
    assert.deepEqual([...faults, ...app.errors, ...app.outsideRequests], []);
  });
}
