import { screen } from 'expo-router/testing-library';

import { renderAdminRoute } from './support';
import { createErrorResponse } from '../fakeServer/core';
import { getTimeInHours } from '../fixtures/games';
import { pressHardwareBack } from '../support/backButton';
import { pressButton, pressControl } from '../support/controls';
import { setOnline } from '../support/renderApp';

const REPORT = {
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  ignoredLineCount: 0,
  ignoredColumns: ['Venue'],
  changes: [{ kind: 'created', title: 'Wildcats @ Tigers', description: 'Week 1', kickoff: null }],
};

/** `respond` gets each upload's form fields, which are also collected in `uploads`. */
async function renderImport(respond: (fields) => unknown = () => REPORT) {
  const uploads: Record<string, string>[] = [];
  const app = await renderAdminRoute('import');
  app.services.filePicker.pickFile.mockResolvedValue(new File([''], 'fall.csv'));
  app.server.on('post', '/pools/{poolId}/games/import', ({ body }) => {
    const { file, ...fields } = Object.fromEntries<string>(body.entries());
    uploads.push(fields);
    return respond(fields);
  });
  return { ...app, uploads };
}

it('previews a file without applying it', async () => {
  const { uploads } = await renderImport();

  await pressButton('Choose file');

  expect(screen.getByText('Wildcats @ Tigers')).toBeOnTheScreen();
  expect(screen.getByText('Columns not used: Venue')).toBeOnTheScreen();
  expect(uploads).toEqual([{ isPreview: 'true' }]);
});

it('applies the file with every answer given', async () => {
  const { uploads } = await renderImport(({ isDayFirst, timezone }) => {
    if (!isDayFirst) return createErrorResponse(422, 'day_order_required', 'Day or month?');
    return timezone ? REPORT : createErrorResponse(422, 'timezone_required', 'Which zone?');
  });

  await pressButton('Choose file');
  await pressControl('radio', /Month first/);
  await pressButton('Continue');
  await pressControl('radio', /Central Time/);
  await pressButton('Continue');
  await pressButton('Import 1 game');

  expect(uploads.at(-1)).toEqual({
    isDayFirst: 'false',
    timezone: 'America/Chicago',
    isPreview: 'false',
  });
});

it('lists each bad row with its column and cause', async () => {
  const rowErrors = [
    { row: 2, column: 'Week', cause: '“one” isn’t a week number' },
    { row: 5, cause: 'Is the same game as row 4' },
  ];
  await renderImport(() => createErrorResponse(422, 'invalid_rows', 'Fix 2 rows', { rowErrors }));

  await pressButton('Choose file');

  expect(screen.getByText('Row 2 · Week')).toBeOnTheScreen();
  expect(screen.getByText('Is the same game as row 4')).toBeOnTheScreen();
});

it('offers no import when the file changes nothing', async () => {
  await renderImport(() => ({ ...REPORT, createdCount: 0, unchangedCount: 1, changes: [] }));

  await pressButton('Choose file');

  expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

it('keeps the preview when applying fails', async () => {
  await renderImport();
  await pressButton('Choose file');

  await setOnline(false);
  await pressButton('Import 1 game');

  expect(screen.getByText('You’re offline. Reconnect and try again.')).toBeOnTheScreen();
  expect(screen.getByText('Wildcats @ Tigers')).toBeOnTheScreen();
});

it('resends the same file after a connection failure', async () => {
  const { server } = await renderImport();
  server.isReachable = false;
  await pressButton('Choose file');

  server.isReachable = true;
  await pressButton('Try again');

  expect(screen.getByText('Wildcats @ Tigers')).toBeOnTheScreen();
});

it('shares the template of the chosen kind', async () => {
  const { services } = await renderImport();

  await pressControl('radio', 'Players');
  await pressButton('Get a template');

  expect(services.sharing.files[0]?.contents).toMatch(/^Team,Player,Position\r\n/);
});

it('returns from the preview to the first step on Android’s Back', async () => {
  await renderImport();
  await pressButton('Choose file');

  await pressHardwareBack();

  expect(await screen.findByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

it.each([
  [-1, 1],
  [1, 0],
])('warns that the rules lock only for a started game (kickoff in %i h)', async (hours, count) => {
  const changes = [{ ...REPORT.changes[0], kickoff: getTimeInHours(hours) }];
  await renderImport(() => ({ ...REPORT, changes }));

  await pressButton('Choose file');

  expect(screen.queryAllByText(/importing them locks its rules/)).toHaveLength(count);
});
