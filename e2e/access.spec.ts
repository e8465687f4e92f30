import axe from 'axe-core';
import { KARLSTEJN, northOf } from '../core/test/places';
import { signedInClient } from '../server/test/support/apiClient';
import { furnish } from '../server/test/support/furnishedAccount';
import { everyScreen } from './support/everyScreen';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import { openInApp } from './support/visits';

const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function axeFindings(page) {
  const { violations } = await page.evaluate((runOnly) => window.axe.run({ runOnly }), STANDARDS);
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  // WCAG exempts a map's pins from the target size: where they lie, also under a control, is the information.
  return findings.filter((finding) => !finding.startsWith('target-size: <div class="leaflet-marker-icon'));
}

/** Text that reaches past the side of the screen. A map and a strip that scrolls sideways may hold such text. */
function overflowingText() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], input')]
    .filter(
      (text) => text.checkVisibility({ visibilityProperty: true }) && !text.closest('.leaflet-container'),
    )
    .filter(
      (text) => text.getBoundingClientRect().right > innerWidth + 1 || text.getBoundingClientRect().left < -1,
    )
    .filter((text) => !scrollsSideways(text))
    .map((text) => `overflows: ${text.textContent}`);
}

for (const language of ['en', 'cs']) {
  for (const isPremium of [true, false]) {
    test(`every screen passes axe and fits 320 px with text at 200%: ${language}, ${isPremium ? 'Premium' : 'guest'}`, async ({
      newPhone,
      server,
    }) => {
      test.setTimeout(400_000);
      const owner = await signedInClient(server.url, { state: 'premium' });
      const screens = everyScreen(await furnish(owner, 12));
      expect(screens.length).toBeGreaterThan(25);
      const page = await newPhone({ language, position: northOf(KARLSTEJN, 120) });
      if (isPremium) await signIn(page, { subject: owner.subject });

      await page.evaluate(axe.source);
      const setTextSize = (size) =>
        page.evaluate((value) => (document.documentElement.style.fontSize = value), size);

      const findings = [];
      for (const [name, address] of screens) {
        await page.setViewportSize({ width: 390, height: 844 });
        await setTextSize('100%');
        await openInApp(page, address);
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        const found = await axeFindings(page);
        await page.setViewportSize({ width: 320, height: 568 });
        await setTextSize('200%');
        // Lists lay their rows out again after a resize.
        await expect
          .configure({ soft: true })
          .poll(() => page.evaluate(overflowingText), { message: name, timeout: 5000 })
          .toEqual([]);
        findings.push(...found.map((finding) => `${name}: ${finding}`));
      }
      expect(findings).toEqual([]);
    });
  }
}
