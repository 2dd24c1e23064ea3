import { getMemberName } from '../components/MemberLink';
import { RecordLink } from '../components/RecordLink';
import { getReportStatus } from '../components/statuses';
import { buildCreatedColumn, buildStatusColumn } from '../components/tableColumns';
import { TwoLines } from '../components/TwoLines';

export const REPORT_COLUMNS = [
  {
    label: 'Reason',
    render: ({ id, reason, reporter }) => (
      <RecordLink resource="reports" id={id}>
        <TwoLines title={reason} subtitle={`From ${getMemberName(reporter)}`} />
      </RecordLink>
    ),
  },
  buildCreatedColumn('Reported'),
  buildStatusColumn(getReportStatus),
];
