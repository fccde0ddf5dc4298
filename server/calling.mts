import { readFileSync } from 'node:fs';

import { createRemoteVision } from '../modules/remote';

/** Seconds. No test should meet a deadline by chance on a busy machine. */
export const UNHURRIED = 300;

export function scene(name) {
  return readFileSync(new URL(`../dev/scenes/${name}.jpg`, import.meta.url));
}

/** The app's own client. */
export function clientOf({ address }, language = 'en') {
  return createRemoteVision({ address, language, signal: new AbortController().signal });
}

export async function post({ address }, route, body, type = 'image/jpeg') {
  const headers = { 'content-type': type };
  const response = await fetch(`${address}/${route}`, {
    method: 'POST',
    headers,
    body,
    duplex: 'half',
  });
  return { status: response.status, headers: response.headers, ...(await response.json()) };
}

export async function healthOf({ address }) {
  return (await fetch(`${address}/health`)).json();
}
