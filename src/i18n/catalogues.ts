import bnMessages from './bn/messages.json';
import bnThings from './bn/things.json';
import enMessages from './en/messages.json';
import enThings from './en/things.json';
import guMessages from './gu/messages.json';
import guThings from './gu/things.json';
import hiMessages from './hi/messages.json';
import hiThings from './hi/things.json';
import knMessages from './kn/messages.json';
import knThings from './kn/things.json';
import type { Language } from './languages';
import mlMessages from './ml/messages.json';
import mlThings from './ml/things.json';
import mrMessages from './mr/messages.json';
import mrThings from './mr/things.json';
import orMessages from './or/messages.json';
import orThings from './or/things.json';
import paMessages from './pa/messages.json';
import paThings from './pa/things.json';
import taMessages from './ta/messages.json';
import taThings from './ta/things.json';
import teMessages from './te/messages.json';
import teThings from './te/things.json';
import urMessages from './ur/messages.json';
import urThings from './ur/things.json';

export const CATALOGUES: Record<Language, { messages: object; things: object }> = {
  en: { messages: enMessages, things: enThings },
  hi: { messages: hiMessages, things: hiThings },
  bn: { messages: bnMessages, things: bnThings },
  mr: { messages: mrMessages, things: mrThings },
  te: { messages: teMessages, things: teThings },
  ta: { messages: taMessages, things: taThings },
  gu: { messages: guMessages, things: guThings },
  ur: { messages: urMessages, things: urThings },
  kn: { messages: knMessages, things: knThings },
  or: { messages: orMessages, things: orThings },
  ml: { messages: mlMessages, things: mlThings },
  pa: { messages: paMessages, things: paThings },
};
