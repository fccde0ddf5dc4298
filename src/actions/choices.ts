import type { Core } from '@/flows/core';
import { type Phrase, render } from '@/i18n';
import { type Language, LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import { isAlwaysOnPhone } from '@/modes/read/otherScripts';
import type { ChoicePage } from '@/navigation/screens';
import { type Script, SCRIPTS } from '@/ports/vision';
import { REGIONS, type Settings, THEMES } from '@/stores/records';
import type { IconName } from '@/theme/icons';

import type { Action } from './action';

const BAUD_RATES = [9600, 57600, 115200, 230400, 460800, 921600, 2000000];
const REPEAT_SECONDS = [3, 5, 10, 20, 30];

interface Option extends Action {
  id: string;
  isChosen(settings: Settings, language: Language): boolean;
}

/** A settings page that is a list of options. */
interface Choice {
  open: Action;
  options: Option[];
}

export function createChoices({
  stores,
  t,
  navigation,
  preferences,
  read,
}: Core): Record<ChoicePage, Choice> {
  function page(
    screen: ChoicePage,
    icon: IconName,
    options: Omit<Option, 'on' | 'icon'>[],
  ): Choice {
    return {
      open: {
        label: `screens.${screen}`,
        icon,
        on: ['settings'],
        run: () => navigation.go(screen),
      },
      // An option with a command of its own can be chosen without opening its page.
      options: options.map((option) => ({
        icon,
        on: [screen],
        alsoOn: option.means ? ['settings'] : [],
        ...option,
      })),
    };
  }

  function setting<K extends keyof Settings>(key: K, value: Settings[K], label: Phrase) {
    return {
      id: String(value),
      label,
      isChosen: (settings: Settings) => settings[key] === value,
      run: () => preferences.set({ [key]: value }, render(label, t)),
    };
  }

  function readingScript(script: Script | 'auto') {
    const option = setting('readingScript', script, `scripts.${script}`);
    return {
      ...option,
      means: [`script:${script}`],
      alsoOn: ['settings', 'modes', 'read'],
      // Outside Settings, it is chosen for one reading only.
      run: () => (navigation.isOn(['modes', 'read']) ? read.startIn(script) : option.run()),
    } satisfies Partial<Option>;
  }

  function phoneScript(script: Script) {
    function run(): Promise<void> {
      const { phoneScripts } = stores.settings.getState();
      const others = phoneScripts.filter((other) => other !== script);
      const adding = others.length === phoneScripts.length;
      const confirmation = t(adding ? 'settings.nowOn' : 'settings.nowOff', {
        name: t(`scripts.${script}`),
      });
      return preferences.set({ phoneScripts: adding ? [...others, script] : others }, confirmation);
    }
    return {
      id: script,
      label: `scripts.${script}`,
      isChosen: ({ phoneScripts }) => phoneScripts.includes(script),
      run,
    } satisfies Partial<Option>;
  }

  return {
    language: page(
      'language',
      'language',
      LANGUAGE_CODES.map((code) => ({
        id: code,
        label: () => LANGUAGES[code].ownName,
        means: [`language:${code}`],
        isChosen: (_, language) => language === code,
        run: () => preferences.setLanguage(code),
      })),
    ),
    verbosity: page(
      'verbosity',
      'chatbubbles',
      (['brief', 'full'] as const).map((level) => ({
        ...setting('verbosity', level, `verbosity.${level}`),
        means: [`verbosity:${level}`],
      })),
    ),
    repeat: page(
      'repeat',
      'timer',
      REPEAT_SECONDS.map((seconds) =>
        setting('repeatSuppressSec', seconds, (t) => t('settings.seconds', { seconds })),
      ),
    ),
    script: page('script', 'text', (['auto', ...SCRIPTS] as const).map(readingScript)),
    phoneScripts: page(
      'phoneScripts',
      'phone-portrait',
      SCRIPTS.filter((script) => !isAlwaysOnPhone(script)).map(phoneScript),
    ),
    region: page(
      'region',
      'globe',
      REGIONS.map((region) => setting('region', region, `regions.${region}`)),
    ),
    theme: page(
      'theme',
      'contrast',
      THEMES.map((theme) => ({
        ...setting('theme', theme, `themes.${theme}`),
        means: [`theme:${theme}`],
      })),
    ),
    baud: page(
      'baud',
      'pulse',
      BAUD_RATES.map((baud) => setting('baud', baud, () => String(baud))),
    ),
  };
}
