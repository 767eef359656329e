import './stubFontImports';

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createI18n, getSchemeText, LANGUAGES } from '../src/i18n';
import { SCHEMES } from '../src/rules';
import { launchStores } from '../test/fakes/launchStores';
import { createCaseSnapshots } from '../test/fixtures/snapshots';
import { captureScreenshot } from './captureScreenshot';
import { withApp } from './openApp';

const SAMPLE_APP = { scenario: { hasSampleEstimates: true } };
const LONG_LABEL = 'रामप्रसाद चौधरी மீனாட்சி <b>x</b> $t(x) WWWWWWWWW';
const SCHEMES_PER_PAGE = 4;

const getButton = (page, name) => page.getByRole('button', { name });

/** Drags a touch point by `distance` dp, from near the right edge of `locator`. */
async function dragHorizontally(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offset) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: x + width - 10 + offset, y: y + height / 2 }],
    });
  await dispatchTouch('touchStart', 0);
  for (let step = 1; step <= 10; step++) {
    await dispatchTouch('touchMove', (distance * step) / 10);
    await page.waitForTimeout(30);
  }
  await dispatchTouch('touchEnd');
}

/** Opens the list. Returns the row of one sample estimate, and its box before any drag. */
async function openSampleRow(page) {
  await getButton(page, 'See all').click();
  const row = getButton(page, /Our house/);
  return { row, closedBox: await row.boundingBox() };
}

test('a long drag deletes a row, and undo puts it back closed', () =>
  withApp(SAMPLE_APP, async (page) => {
    const { row, closedBox } = await openSampleRow(page);

    await dragHorizontally(page, row, -240);
    await row.waitFor({ state: 'detached' });
    await getButton(page, 'Undo').click();

    assert.deepEqual(await row.boundingBox(), closedBox);
  }));

test('a short drag springs back and deletes nothing', () =>
  withApp(SAMPLE_APP, async (page) => {
    const { row, closedBox } = await openSampleRow(page);

    await dragHorizontally(page, row, -80);
    await captureScreenshot(page, 'saved-list');

    assert.equal(Math.round((await row.boundingBox()).x), closedBox.x);
  }));

test('a row closes again when its delete fails', () =>
  withApp({ scenario: { hasSampleEstimates: true, hasFailingWrites: true } }, async (page) => {
    const { row, closedBox } = await openSampleRow(page);

    await dragHorizontally(page, row, -240);
    await page.getByText('Not deleted. Try again.').waitFor();
    await captureScreenshot(page, 'saved-delete-failed');

    assert.equal(Math.round((await row.boundingBox()).x), closedBox.x);
  }));

/** Selects the schemes one at a time, each time the one that adds the most text to the checklist. */
function selectLongestChecklists(t) {
  const selectedSchemes = [];
  const isListed = (documentId) =>
    selectedSchemes.flatMap(({ documents }) => documents).some(({ id }) => id === documentId);
  const measureAddedText = (scheme) =>
    scheme.documents
      .filter(({ id }) => !isListed(id))
      .map(({ id }) => getSchemeText(t, scheme, `documents.${id}`))
      .join('').length;
  while (selectedSchemes.length < SCHEMES_PER_PAGE) {
    selectedSchemes.push(
      SCHEMES.toSorted((left, right) => measureAddedText(right) - measureAddedText(left))[0],
    );
  }
  return selectedSchemes;
}

/** Stores an outdated estimate of each scheme, with its longest first warning, and restarts. */
async function seedPerson(page, languageCode, schemes) {
  const candidates = createCaseSnapshots(languageCode)
    .filter(({ result }) => result.eligibility !== 'unlikely')
    .sort((left, right) => right.result.warnings[0].length - left.result.warnings[0].length);
  const snapshots = schemes.map(({ id }) => ({
    ...candidates.find(({ schemeId }) => schemeId === id),
    rulesVersion: '2026-04-01',
  }));
  const { storage, getSaved } = await launchStores();
  assert.equal(await getSaved().saveEstimates(snapshots, LONG_LABEL), 'written');
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...storage.entries].filter(([key]) => key.startsWith('estimate:')),
  );
  await page.reload();
}

/** Phones have system fonts for every script. A test machine may not, so it gets the app's. */
function createFontStyleSheet() {
  const fontFaces = LANGUAGES.flatMap(({ code, fontFamilies }) =>
    Object.entries({ normal: fontFamilies.medium, bold: fontFamilies.bold }).map(
      ([weight, name]) => {
        const data = readFileSync(path.join(__dirname, `../assets/fonts/${name}.ttf`), 'base64');
        return `@font-face { font-family: ${code}; font-weight: ${weight}; src: url(data:font/ttf;base64,${data}); }`;
      },
    ),
  );
  return `${fontFaces.join('')} body { font-family: ${LANGUAGES.map(({ code }) => code)}; }`;
}

/** Writes e2e/output/<name>.pdf and returns its number of pages. */
async function renderPdf(context, html, name) {
  const page = await context.newPage();
  await page.setContent(html);
  await page.addStyleTag({ content: createFontStyleSheet() });
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  const outputPath = path.join(__dirname, 'output', `${name}.pdf`);
  const pdf = await page.pdf({ path: outputPath, preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

for (const { code } of LANGUAGES) {
  test(`the four longest checklists print on one page in ${code}`, () =>
    withApp({ language: code }, async (page) => {
      const { t } = createI18n(code);
      await seedPerson(page, code, selectLongestChecklists(t));
      await getButton(page, t('schemes.seeAll')).click();
      await page.getByRole('radio', { name: t('saved.byPerson') }).click();
      await getButton(page, t('saved.estimateCount', { count: SCHEMES_PER_PAGE })).click();
      await page.getByRole('checkbox').first().click();
      await page.getByRole('checkbox', { checked: true }).waitFor();

      await getButton(page, t('saved.print')).click();
      const html = await page.locator('#print-frame').getAttribute('srcdoc');

      assert.equal(await renderPdf(page.context(), html, `person-printout-${code}`), 1);
    }));
}
