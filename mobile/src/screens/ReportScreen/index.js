import { REPORT_TARGET_LABELS } from '@stowhood/domain/report-rules';
import { useFileReport } from '../../api/reports';
import { ReportForm } from './components/ReportForm';
import { ReportSent } from './components/ReportSent';

export function ReportScreen({ route }) {
  const { targetType, targetId } = route.params;
  const fileReport = useFileReport();
  const title = `Report ${REPORT_TARGET_LABELS[targetType].toLowerCase()}`;

  if (fileReport.isSuccess) return <ReportSent title={title} subject={fileReport.data.subject} />;
  return <ReportForm title={title} target={{ targetType, targetId }} fileReport={fileReport} />;
}
