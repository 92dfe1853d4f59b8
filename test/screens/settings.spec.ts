import { buildExportFile } from '../backupFixtures';
import { TEST_NOW } from '../builders';
import { buildUpload, chooseFile, openImport } from '../e2e/fileTransfer';
import type { Preview } from '../e2e/preview';
import { buildSteadyJournal } from '../steadyJournal';
import { test } from './captureScreen';

function matchPrefix(text: string) {
  return new RegExp(`^${text}`);
}

async function openSettingsRow(preview: Preview, search: string, title: string) {
  await preview.openApp(search);
  await preview.openTab('Settings');
  await preview.tapButton(matchPrefix(title));
}

async function typeAnswer(preview: Preview, label: string, text: string) {
  await preview.fillField(label, text);
  await preview.tapButton(preview.t('proposal.continue'));
}

test('Preferences and About', async ({ page, preview, t, captureScreen }) => {
  await openSettingsRow(preview, '', t('settings.theme.title'));
  await captureScreen('settings-theme');
  await preview.tapButton(t('common.close'));
  await captureScreen('settings');
  for (const name of ['language', 'height', 'units'] as const) {
    await preview.tapButton(matchPrefix(t(`settings.${name}.title`)));
    await captureScreen(`settings-${name}`);
    await preview.tapButton(t('common.close'));
  }
  await preview.tapButton(matchPrefix(t('about.title')));
  await captureScreen('about');
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
  await captureScreen('about-credits');
});

test('Height in feet and inches', async ({ preview, t, captureScreen }) => {
  await openSettingsRow(preview, '?data=empty', t('settings.units.title'));
  await preview.selectOption(matchPrefix(t('settings.units.imperial')));
  await captureScreen('settings-empty');
  await preview.tapButton(matchPrefix(t('settings.height.title')));
  await preview.fillField(t('settings.height.feet'), '5.10');
  await preview.tapButton(t('common.save'));
  await captureScreen('settings-height-error');
});

test('A proposal from the formula', async ({ preview, t, captureScreen }) => {
  await openSettingsRow(preview, '?data=empty', t('targets.calories'));
  await captureScreen('proposal-invitation');
  await preview.tapButton(matchPrefix(t('proposal.title')));
  await captureScreen('proposal-sex');
  await preview.selectOption(t('proposal.sexes.female'));
  await typeAnswer(preview, t('proposal.age'), '340');
  await captureScreen('proposal-age-error');
  await typeAnswer(preview, t('proposal.age'), '16');
  await captureScreen('proposal-underage');
  await preview.tapButton(t('common.back'));
  await typeAnswer(preview, t('proposal.age'), '34');
  await captureScreen('proposal-height');
  await typeAnswer(preview, t('settings.height.title'), '165');
  await typeAnswer(preview, t('proposal.weight'), '76');
  await captureScreen('proposal-activity');
  await preview.selectOption(matchPrefix(t('proposal.activities.sedentary.label')));
  await captureScreen('proposal-goal');
  await preview.selectOption(t('proposal.goals.lose'));
  await captureScreen('proposal-pace');
  await preview.selectOption(matchPrefix(t('proposal.paces.fast')));
  await captureScreen('proposal-limited');
  await preview.tapButton(new RegExp(t('proposal.result.formula')));
  await captureScreen('expenditure-insufficient');
});

test('A proposal from the measured expenditure', async ({ page, preview, t, captureScreen }) => {
  await openSettingsRow(preview, '', t('proposal.title'));
  await typeAnswer(preview, t('proposal.age'), '34');
  await typeAnswer(preview, t('settings.height.title'), '178');
  await captureScreen('proposal-weight');
  await preview.tapButton(t('proposal.continue'));
  await preview.selectOption(t('proposal.goals.lose'));
  await preview.selectOption(matchPrefix(t('proposal.paces.slow')));
  await captureScreen('proposal-result');
  await page.getByText(t('proposal.result.disclaimer')).scrollIntoViewIfNeeded();
  await captureScreen('proposal-result-pattern');
});

test('The expenditure sheet', async ({ preview, t, captureScreen }) => {
  await preview.openApp();
  await preview.openTab('Weight');
  await preview.tapButton(matchPrefix(t('expenditure.estimateLabel')));
  await captureScreen('expenditure');
});

const JOURNALS_WITHOUT_ESTIMATE = {
  incomplete: buildSteadyJournal(13),
  implausible: buildSteadyJournal(28, 100),
};

for (const [name, journal] of Object.entries(JOURNALS_WITHOUT_ESTIMATE)) {
  test(`The expenditure of an ${name} journal`, async ({ page, preview, t, captureScreen }) => {
    await page.clock.setSystemTime(TEST_NOW);
    await preview.openApp('?data=empty');
    await openImport(preview);
    await chooseFile(preview, buildUpload('backup.json', JSON.stringify(buildExportFile(journal))));
    await preview.tapButton(t('backup.import.modes.replace.title'));
    await preview.tapButton(t('common.done'));
    await preview.openTab('Weight');
    const tile = preview.getButton(matchPrefix(t('expenditure.title')));
    await tile.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await captureScreen(`expenditure-${name}-tile`);
    await tile.tap();
    await captureScreen(`expenditure-${name}`);
  });
}
