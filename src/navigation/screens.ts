export const TABS = ['modes', 'calls', 'history', 'settings'] as const;
export type Tab = (typeof TABS)[number];

export const CHOICE_PAGES = [
  'language',
  'verbosity',
  'repeat',
  'script',
  'phoneScripts',
  'region',
  'theme',
  'baud',
] as const;
export type ChoicePage = (typeof CHOICE_PAGES)[number];

/** Each screen's route, and where Back leads. A form is left only by saving or going back. */
export const SCREENS = {
  welcome: { path: '/welcome', parent: 'settings', form: true },
  connect: { path: '/connect', parent: 'modes' },
  modes: { path: '/', parent: null },
  calls: { path: '/calls', parent: 'modes' },
  history: { path: '/history', parent: 'modes' },
  settings: { path: '/settings', parent: 'modes' },
  things: { path: '/things', parent: 'modes' },
  read: { path: '/read', parent: 'modes' },
  faces: { path: '/faces', parent: 'modes' },
  walk: { path: '/walk', parent: 'modes' },
  enrol: { path: '/faces/enrol', parent: 'modes' },
  people: { path: '/faces/people', parent: 'modes' },
  personName: { path: '/faces/name', parent: 'people', form: true },
  contact: { path: '/contact', parent: 'calls', form: true },
  savedReading: { path: '/saved-reading', parent: 'history' },
  language: { path: '/settings/language', parent: 'settings' },
  verbosity: { path: '/settings/verbosity', parent: 'settings' },
  repeat: { path: '/settings/repeat', parent: 'settings' },
  script: { path: '/settings/script', parent: 'settings' },
  phoneScripts: { path: '/settings/phoneScripts', parent: 'settings' },
  region: { path: '/settings/region', parent: 'settings' },
  theme: { path: '/settings/theme', parent: 'settings' },
  baud: { path: '/settings/baud', parent: 'settings' },
  endpoint: { path: '/settings/endpoint', parent: 'settings', form: true },
  about: { path: '/settings/about', parent: 'settings' },
} as const;

export type Screen = keyof typeof SCREENS;

export const ALL_SCREENS = Object.keys(SCREENS) as Screen[];
export const FORM_SCREENS = ALL_SCREENS.filter((screen) => 'form' in SCREENS[screen]);
export const DICTATED_FORMS = FORM_SCREENS.filter((screen) => screen !== 'endpoint');
export const OUTSIDE_FORMS = ALL_SCREENS.filter((screen) => !FORM_SCREENS.includes(screen));

/** Screens that need nothing started first, so a link or the browser's history may open them. */
export const LINKABLE: Screen[] = [...TABS, ...CHOICE_PAGES, 'connect', 'people', 'about'];
