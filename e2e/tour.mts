import { CHOICE_PAGES, SCREENS } from '@/navigation/screens';

const NUMBER = '+919876543210';

/** Takes a fresh install through every screen and state, in any language, calling `look` at each. */
export async function tour(app, language, look) {
  const act = (name) => app.inPage((myna, name) => void myna.app.actions[name].run(''), name);
  const type = (field, text) =>
    app.inPage((myna, typed) => myna.app.forms.type(...typed), [field, text]);
  const until = (store, test) =>
    app.page.waitForFunction(`(${test})(myna.app.stores.${store}.getState())`);

  async function stop(screen, name = screen) {
    await app.page.waitForURL((url) => url.pathname === SCREENS[screen].path);
    await look(name);
  }

  async function visit(action, screen = action, name = screen) {
    await act(action);
    await stop(screen, name);
  }

  await until('hearing', ({ attentive }) => attentive);
  await app.inPage((myna, language) => myna.app.registration.previewLanguage(language), language);
  await stop('welcome', 'welcome-language');
  await act('nextStep');
  await until('draft', ({ step }) => step === 1);
  await type('name', 'Test Wearer');
  await stop('welcome', 'welcome-name');
  await act('nextStep');
  await until('draft', ({ step }) => step === 2);
  await type('phone', '12');
  await visit('save', 'welcome', 'welcome-error');
  await type('phone', '9876500000');
  await visit('save', 'connect');

  await app.inPage(({ glasses }) => glasses.setState({ usb: 'denied' }));
  await app.plugIn();
  await until('link', ({ fault }) => fault);
  await stop('connect', 'connect-denied');
  await app.inPage(({ glasses }) => glasses.setState({ usb: 'granted' }));
  await visit('reconnect', 'modes');

  for (const list of ['history', 'people', 'calls']) await visit(list, list, `${list}-empty`);
  await act('addContact');
  await type('name', 'Government Eye Hospital, Thiruvananthapuram');
  await type('phone', NUMBER);
  await stop('contact');
  await visit('save', 'calls');
  await app.ring(NUMBER);
  await stop('calls', 'ringing');
  await visit('answer', 'calls', 'in-call');
  await act('hangUp');

  await act('read');
  await until('reading', ({ status, lines }) => lines.length && status === 'finished');
  await stop('read');
  await app.scene('cup');
  await act('things');
  await until('mode', ({ view }) => view);
  await stop('things');
  await app.scene('specimen-500');
  await act('countMoney');
  await until('mode', ({ errand }) => errand.notes.length);
  await stop('things', 'counting');
  await visit('walk');
  await app.obstacle('step_down', 80);
  await until('mode', ({ obstacle }) => obstacle);
  await stop('walk', 'walk-near');

  await app.scene('wall');
  await visit('enrol');
  await app.scene('face-1');
  await stop('personName');
  await type('name', 'Asha');
  await act('save');
  await until('mode', ({ active, view }) => active === 'faces' && view);
  await stop('faces');
  await visit('people');

  await visit('history');
  await app.inPage(({ app: { history, stores } }) => history.repeat(stores.history.all().at(-1)));
  await stop('savedReading');
  await visit('settings');
  for (const page of CHOICE_PAGES) {
    await app.inPage((myna, page) => myna.app.choices[page].open.run(''), page);
    await stop(page);
  }
  await visit('endpoint');
  await visit('about');
  await visit('settings');
  await visit('deleteAll', 'settings', 'question');
}
