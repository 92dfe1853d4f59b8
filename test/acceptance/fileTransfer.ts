import { buildPickedFile, type FakeFiles } from '../fakes/files';
import { openTab, pressButton, selectOption } from './app';

/** Opens Settings, then Import, and picks a file with `content`. */
export async function pickImportFile(
  files: FakeFiles,
  content: string | Uint8Array,
  name = 'picked-file',
) {
  files.fileToPick = buildPickedFile(name, content);
  await openTab('Settings');
  await pressButton('Import');
  await pressButton('Choose file');
}

/** Opens Settings, then Export, and exports the option whose name matches `kind`. */
export async function exportData(files: FakeFiles, kind = /^Full backup/) {
  await openTab('Settings');
  await pressButton(/^Export, /);
  await selectOption(kind);
  await pressButton('Export');
  await pressButton('Done');
  return files.sharedFiles.at(-1);
}
