import { button } from './support/phone';
import { openInApp } from './support/visits';

const open = (page, path) => page.url().endsWith(path) || openInApp(page, path);

/** Taps a source on the Import screen, and picks files given as `{ name: content }`. */
export async function chooseFiles(page, source, files) {
  await open(page, '/diary/import');
  const choosing = page.waitForEvent('filechooser');
  await button(page, new RegExp(`^${source},`)).click();
  const payloads = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: '',
    buffer: Buffer.from(content),
  }));
  await (await choosing).setFiles(payloads);
}

export async function paste(page, lines) {
  await open(page, '/diary/import');
  await page.getByRole('textbox', { name: 'Or paste lines' }).fill(lines);
  await button(page, 'Find these places').click();
}

/** Gives the path of the downloaded file. */
export async function exportAs(page, kind) {
  await open(page, '/diary/export');
  const download = page.waitForEvent('download');
  await button(page, new RegExp(`^${kind},`)).click();
  return (await download).path();
}
