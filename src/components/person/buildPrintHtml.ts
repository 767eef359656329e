import type { TFunction } from 'i18next';

import { colors } from '../../theme';
import type { PersonReport } from './personReport';

/** Outlines and no fills, since most printouts come from a shop's black-and-white printer. */
const STYLE_SHEET = `
@page { size: A4; margin: 12mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { font-size: 9.5pt; -webkit-text-size-adjust: none; }
html:lang(ta) { font-size: 8.5pt; }
body { padding: 0 1pt; font-family: system-ui, sans-serif; line-height: 1.35; color: ${colors.text}; overflow-wrap: anywhere; }
.row { display: flex; justify-content: space-between; gap: 12pt; }
h1 { font-size: 1.6rem; }
h2 { font-size: 1.2rem; margin: 0.8rem 0 0.3rem; break-after: avoid; }
h3 { font-size: 1.05rem; }
.secondary { font-size: 0.9rem; color: ${colors.textSecondary}; }
.aside { flex: none; max-width: 35%; text-align: right; }
.totals { margin-top: 0.6rem; padding: 0.6rem 1rem; border: 1.5pt solid; border-radius: 10pt; }
.total { display: inline-block; margin-right: 2rem; }
.total b { display: block; font-size: 1.5rem; }
.estimate { padding: 0.45rem 0; border-top: 0.5pt solid; }
.amount { font-size: 1.15rem; font-weight: bold; }
ul { columns: 2; column-gap: 14pt; list-style: none; }
li { display: flex; gap: 6pt; padding: 0.12rem 0; }
.checkbox { flex: none; width: 11pt; height: 11pt; margin-top: 1pt; border: 1pt solid; border-radius: 2pt; font-size: 9pt; line-height: 1; text-align: center; }
footer { margin-top: 0.8rem; padding-top: 0.5rem; border-top: 1.5pt solid; }
.estimate, li, footer { break-inside: avoid; }
`;

/** Every text of the page passes through here, so a label can never become markup. */
function renderText(tagName: string, text: string, className?: string): string {
  const escapedText = text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
  return `<${tagName}${className ? ` class="${className}"` : ''}>${escapedText}</${tagName}>`;
}

function renderTotals(t: TFunction, { totals, omissions }: PersonReport): string {
  if (totals.length === 0 && omissions.length === 0) return '';
  const totalElements = totals.map(
    ({ label, amount }) =>
      `<p class="total">${renderText('span', label)}${renderText('b', amount)}</p>`,
  );
  return `<section class="totals">
    ${renderText('h3', t('saved.totals'))}
    ${totalElements.join('')}
    ${omissions.map((text) => renderText('p', text, 'secondary')).join('')}
  </section>`;
}

function renderEstimate(estimate: PersonReport['estimates'][number]): string {
  return `<div class="estimate">
    <div class="row">
      <div>
        ${renderText('h3', estimate.title)}
        ${renderText('p', estimate.status)}
      </div>
      <div class="aside">
        ${renderText('p', estimate.amountCaption, 'secondary')}
        ${renderText('p', estimate.amount, 'amount')}
        ${estimate.extras.map((text) => renderText('p', text)).join('')}
      </div>
    </div>
    ${estimate.notices.map((notice) => renderText('p', notice)).join('')}
    ${renderText('p', [estimate.origin, estimate.source].filter(Boolean).join(' · '), 'secondary')}
  </div>`;
}

function renderDocuments(t: TFunction, { documents }: PersonReport): string {
  if (documents.length === 0) return '';
  const items = documents.map(
    ({ text, isTicked }) =>
      `<li>${renderText('span', isTicked ? '✓' : '', 'checkbox')}${renderText('span', text)}</li>`,
  );
  return `${renderText('h2', t('saved.documents'))}<ul>${items.join('')}</ul>`;
}

/** A self-contained A4 document in the phone's own fonts. Up to four schemes fit on one page. */
export function buildPrintHtml(t: TFunction, report: PersonReport, languageCode: string): string {
  return `<!DOCTYPE html>
<html lang="${languageCode}">
<head>
  <meta charset="utf-8">
  ${renderText('title', `${report.label} – ${t('common.appName')}`)}
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <header class="row">
    <div>
      ${renderText('h1', report.label)}
      ${renderText('b', t('common.unofficialTool'))}
    </div>
    <div class="aside">
      ${renderText('p', t('common.appName'), 'amount')}
      ${renderText('p', report.preparedOn, 'secondary')}
    </div>
  </header>
  ${renderTotals(t, report)}
  ${renderText('h2', t('saved.estimates'))}
  ${report.estimates.map(renderEstimate).join('')}
  ${renderDocuments(t, report)}
  <footer>
    ${renderText('b', t('common.unofficialEstimate'))}
    ${renderText('p', t('saved.disclaimer'), 'secondary')}
  </footer>
</body>
</html>`;
}
