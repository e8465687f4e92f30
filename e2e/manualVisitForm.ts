import { picture } from '../server/test/support/photos';
import { button, openTab } from './support/phone';
import { signIn } from './support/signIn';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const tiles = (page, state = '') =>
  button(page, new RegExp(`^Photo \\d of \\d${state && `, ${state}$`}`));
export const storedFiles = (page) =>
  page.evaluate(async () => (await (await caches.open('visit-photos')).keys()).length);
export const shownWidths = (page) =>
  tiles(page).evaluateAll((all) => all.map((tile) => tile.querySelector('img')?.naturalWidth));

export async function subscriber(newPhone, options = {}, who = { state: 'premium' }) {
  const page = await newPhone(options);
  return { page, client: await signIn(page, who) };
}

export async function tickPlace(page, query, name) {
  await page.getByRole('searchbox', { name: 'Name or municipality' }).fill(query);
  await page.getByRole('checkbox', { name }).first().click();
}

export async function fillForm(page, date, time = '') {
  await openTab(page, 'Diary');
  await button(page, 'Add manually').click();
  await tickPlace(page, 'karlstejn', /^Karlštejn, castle/);
  await field(page, 'Date').fill(date);
  await field(page, 'Time (optional)').fill(time);
}

/** Picks a picture of each width; a Buffer is picked as it is. */
export async function pick(page, ...widths) {
  const files = widths.map(async (width, index) => ({
    name: `${index}.png`,
    mimeType: 'image/png',
    buffer: Buffer.isBuffer(width) ? width : await picture(width, 100).png().toBuffer(),
  }));
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(await Promise.all(files));
}
