import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useLatestRulesVersion, useRulesFlags } from '../../store';
import ShareButton from '../result/ShareButton';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import { showToast } from '../ui/ToastHost';
import { useCurrentDate } from '../useCurrentDate';
import { buildPrintHtml } from './buildPrintHtml';
import { createPersonReport } from './personReport';
import { buildPersonShareText } from './personShareText';
import type { PersonSummary } from './summarizePerson';

/** Print and Share, for the footer of a person's summary. */
export default function SummaryActions({ summary }: { summary: PersonSummary }) {
  const { t, i18n } = useTranslation();
  const { printer } = useServices();
  const currentDate = useCurrentDate();
  const latestRulesVersion = useLatestRulesVersion();
  const disabledSchemeIds = useRulesFlags((flags) => flags.disabledSchemeIds);

  const createReport = () =>
    createPersonReport(t, summary, { currentDate, latestRulesVersion, disabledSchemeIds });
  const printReport = () =>
    printer
      .printHtml(buildPrintHtml(t, createReport(), i18n.language))
      .catch(() => showToast({ text: t('saved.printFailed') }));

  return (
    <ButtonRow>
      <Button icon="print-outline" title={t('saved.print')} onPress={printReport} />
      <ShareButton getText={() => buildPersonShareText(t, createReport())} />
    </ButtonRow>
  );
}
