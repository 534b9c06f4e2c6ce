import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { getSentBody } from '../../../jest/sentRequests';
import { expectText, pressControl } from '../../../jest/userActions';
import { PersonFormScreen } from './PersonFormScreen';
import { PersonnelScreen } from './PersonnelScreen';
import { ShiftAssignScreen } from './ShiftAssignScreen';
import { ShiftTemplateFormScreen } from './ShiftTemplateFormScreen';
import { abbreviateTemplate } from './shiftTemplates';
import { addWeeks, formatWeek, getWeekStart } from './weeks';

const WEEK_START = getWeekStart();
const TEMPLATE = {
  id: 'template-1',
  name: 'Gece',
  start: '22:00',
  end: '06:00',
  active: true,
};
const PERSON = { id: 'person-1', name: 'Örnek Kişi', active: true };
const SHIFT = {
  id: 'shift-1',
  date: WEEK_START,
  templateId: TEMPLATE.id,
  template: TEMPLATE,
  startsAt: `${WEEK_START}T19:00:00Z`,
  endsAt: `${WEEK_START}T23:00:00Z`,
};
const CONFLICT = {
  personName: PERSON.name,
  templateName: TEMPLATE.name,
  date: WEEK_START,
  reason: 'overlap',
};

function renderPlan(assignments, templates = [TEMPLATE]) {
  const row = { ...PERSON, assignments, minuteCount: assignments.length * 240 };
  server.onGet('/shift-templates').reply(200, buildPage(templates));
  server.onGet('/shift-plan').reply(200, buildPage([row]));
  server.onDelete().reply(204);
  renderScreen(PersonnelScreen);
}

function renderAssignForm(personIds) {
  server.onGet('/shift-templates').reply(200, buildPage([TEMPLATE]));
  server.onGet('/persons').reply(200, buildPage([PERSON]));
  renderScreen(ShiftAssignScreen, {
    params: { weekStart: WEEK_START, personIds },
  });
}

test('the plan asks for a template before it shows the grid', async () => {
  renderPlan([], []);

  await expectText('Henüz vardiya yok');
});

test('a shift is removed from its day', async () => {
  renderPlan([SHIFT]);
  await pressControl(/Pazartesi: Gece/);
  await pressControl('Kaldır: Gece');

  await waitFor(() =>
    expect(server.history.delete[0].url).toBe('/shift-assignments/shift-1'),
  );
});

test('clearing a week from a row names only that person', async () => {
  renderPlan([SHIFT]);
  await pressControl(/4 sa/);
  await pressControl('Haftayı temizle');
  await pressControl('Temizle');
  await screen.findByText('Hafta temizlendi');

  expect(server.history.delete[0].params).toEqual({
    weekStart: WEEK_START,
    personId: PERSON.id,
  });
});

test('an empty week offers to copy the previous one', async () => {
  renderPlan([]);
  await screen.findByText('0 sa');
  await pressControl('Kopyala');

  expect(
    screen.getByText(formatWeek(addWeeks(WEEK_START, -1))),
  ).toBeOnTheScreen();
});

test('a copy lists the shifts that it skipped', async () => {
  server
    .onPost('/shift-plan/copy')
    .reply(200, { createdIds: ['shift-2'], conflicts: [CONFLICT] });
  renderPlan([SHIFT]);
  await pressControl('Kopyala');
  await userEvent.press(screen.getAllByText('Kopyala').pop());

  await expectText('Çakışıyor');
});

test('assigning needs a person', async () => {
  renderAssignForm([]);
  await screen.findByText(PERSON.name);
  await pressControl('Vardiya ata');

  await expectText('En az bir kişi seçin');
});

test('after an overlap the other shifts can be assigned', async () => {
  server
    .onPost()
    .reply(({ data }) =>
      JSON.parse(data).skipConflicts
        ? [201, { createdIds: ['a', 'b', 'c', 'd'], conflicts: [CONFLICT] }]
        : [409, { code: 'shift_overlap', details: { conflicts: [CONFLICT] } }],
    );
  renderAssignForm([PERSON.id]);
  await screen.findByText(PERSON.name);
  await pressControl('5 vardiya ata');
  await pressControl('Diğerlerini ata');

  await expectText('4 vardiya atandı');
});

test('the template form says that a night shift ends the next day', async () => {
  renderScreen(ShiftTemplateFormScreen, { params: { template: TEMPLATE } });

  await expectText('Süre: 8 sa · Ertesi gün biter');
});

test('deactivating a person sends no other field', async () => {
  server.onPatch('/persons/person-1').reply(200, PERSON);
  renderScreen(PersonFormScreen, { params: { person: PERSON } });
  await pressControl('Aktif', 'switch');
  await pressControl('Kaydet');
  await screen.findByText('route: Home');

  expect(await getSentBody('patch')).toEqual({ active: false });
});

test.each([
  [
    ['Sabah', 'ikindi'],
    ['S', 'İ'],
  ],
  [
    ['Gündüz', 'Gece'],
    ['Gü', 'Ge'],
  ],
  [
    ['Vardiya 1', 'Vardiya 2'],
    ['V1', 'V2'],
  ],
])('%j are abbreviated as %j', (names, expected) => {
  const templates = names.map(name => ({ id: name, name }));

  expect(
    templates.map(template => abbreviateTemplate(template, templates)),
  ).toEqual(expected);
});

test('a week across two years names both months', () => {
  expect(formatWeek('2026-12-28')).toBe('28 Ara – 3 Oca 2027');
});
