import type { Translate } from '@/i18n';
import { FORM_SCREENS } from '@/navigation/screens';
import type { DeviceLink } from '@/stores/link';
import { settingsSchema } from '@/stores/records';

import type { FlowParts } from './parts';

export const LOW_BATTERY = 20;
const LOW_BATTERY_LEVELS = [5, 10, LOW_BATTERY];
const USUAL_BAUD = settingsSchema.parse({}).baud;

/** The link's state and what to do about it, as the Connect screen both shows and says it. */
export function linkSentences(
  { state, fault, hwVersion, batteryPct }: DeviceLink,
  baud: number,
  t: Translate,
): string[] {
  if (fault) {
    const baudHint =
      fault === 'silent' && baud !== USUAL_BAUD
        ? [t('link.unusualBaud', { baud, usual: USUAL_BAUD })]
        : [];
    return [t(`link.fault.${fault}`), t(`link.advice.${fault}`), ...baudHint];
  }
  if (state !== 'connected')
    return [t(`link.${state === 'permission' || state === 'connecting' ? state : 'plugIn'}`)];
  const battery = batteryPct === null ? [] : [t('link.battery', { percent: batteryPct })];
  return [t('link.connected', { version: hwVersion ?? '' }), ...battery];
}

/** Says what happens on the link, and stops the mode when the glasses are lost. */
export function reportLink({
  ports,
  stores,
  speech,
  t,
  link,
  switchboard,
  navigation,
}: FlowParts): void {
  const sentences = () => linkSentences(stores.link.getState(), stores.settings.getState().baud, t);
  const tell = (text: string | (string | false)[]) => void speech.say(text, { topic: 'link' });
  let walkWasLost = false;
  let owesConnect = false;
  let warnedLevel = Infinity;

  function returnToConnect(): void {
    if (!owesConnect || !stores.system.getState().focused) return;
    owesConnect = false;
    navigation.go('connect');
  }

  function lost(news: string[]): void {
    const mode = switchboard.active();
    walkWasLost ||= mode === 'walk';
    warnedLevel = Infinity;
    if (mode === 'walk') ports.pulse();
    switchboard.end();
    speech.dropTopic('link');
    void speech.say(news[0], { priority: 'alarm', topic: 'lost' });
    tell(news.slice(1));
    // What is being typed is kept, but a half-enrolled face is not.
    if (mode === 'enrol') return navigation.go('connect');
    owesConnect = !navigation.isOn(FORM_SCREENS);
    returnToConnect();
  }

  function checkBattery(): void {
    const percent = stores.link.getState().batteryPct;
    const level = LOW_BATTERY_LEVELS.find((low) => percent !== null && percent <= low);
    if (percent === null || !level || level >= warnedLevel) return;
    warnedLevel = level;
    void speech.say(t('link.lowBattery', { percent }), { priority: 'reply', topic: 'battery' });
  }

  link.events.on('unplugged', () => lost([t('link.disconnected')]));
  link.events.on('failed', () => lost(sentences()));
  link.events.on('connected', (resumed) => {
    tell(resumed ? t('link.reconnected') : sentences());
    if (walkWasLost) void speech.say(t('walk.lost'), { priority: 'reply' });
    walkWasLost = owesConnect = false;
    checkBattery();
    const stranded =
      !switchboard.active() && navigation.isOn(['connect', 'things', 'read', 'faces', 'walk']);
    if (stranded) navigation.go('modes');
  });

  stores.system.subscribe(returnToConnect);
  stores.link.subscribe((now, before) => {
    if (before.state === 'connected' && now.batteryPct !== before.batteryPct) checkBattery();
    const waiting = !now.fault && (now.state === 'permission' || now.state === 'connecting');
    if (waiting && (now.state !== before.state || before.fault)) tell(sentences());
  });
}
