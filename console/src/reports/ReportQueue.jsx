import { REPORT_TARGET_LABELS } from '@stowhood/domain/report-rules';
import { getMemberName } from '../components/MemberLink';
import { QueuePage } from '../components/QueuePage';
import { getReportStatus } from '../components/statuses';
import { ReportCase } from './ReportCase';

const VIEWS = { open: 'Open', closed: 'Closed' };

function describeReport(report) {
  return {
    title: report.reason,
    subtitle: `${REPORT_TARGET_LABELS[report.targetType]} · ${getMemberName(report.subject)}`,
    waitingSince: report.createdAt,
    status: report.outcome && getReportStatus(report),
  };
}

export function ReportQueue() {
  return (
    <QueuePage
      resource="reports"
      title="Reports"
      emptyText="There are no reports in this list."
      views={VIEWS}
      describeRow={describeReport}
      CaseView={ReportCase}
    />
  );
}
