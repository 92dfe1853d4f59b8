import type { FileChooser } from '@playwright/test';
import type { Preview } from './preview';

/** Answers the picker that the Import screen's button opens. */
export async function chooseFile(preview: Preview, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = preview.page.waitForEvent('filechooser');
  await preview.tapButton(preview.t('backup.import.chooseFile'));
  await (await chooser).setFiles(file);
}

export function buildUpload(name: string, text: string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}

export async function openImport(preview: Preview) {
  await preview.openTab('Settings');
  await preview.tapButton(preview.t('backup.import.title'));
}

export async function openExport(preview: Preview) {
  await preview.openTab('Settings');
  await preview.tapButton(new RegExp(`^${preview.t('backup.export.title')}, `));
}
