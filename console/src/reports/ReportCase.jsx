import { Typography } from '@mui/material';
import { REPORT_OUTCOME_LABELS, REPORT_TARGET_LABELS } from '@stowhood/domain/report-rules';
import { formatCappedCount } from '@stowhood/domain/staff-rules';
import { useCursorList } from '../api/useCursorList';
import { BOOKING_COLUMNS } from '../bookings/bookingColumns';
import { Columns } from '../components/Columns';
import { ConversationPanel } from '../components/ConversationPanel';
import { Entry } from '../components/Entry';
import { MemberLink } from '../components/MemberLink';
import { Panel } from '../components/Panel';
import { RecordLink } from '../components/RecordLink';
import { RecordLoader } from '../components/RecordLoader';
import { RecordView } from '../components/RecordView';
import { RelatedRecords } from '../components/RelatedRecords';
import { StatusChip } from '../components/StatusChip';
import { getReportStatus } from '../components/statuses';
import { formatDate } from '../components/formats';
import { TwoLines } from '../components/TwoLines';
import { ListingPanel } from '../listings/ListingPanel';
import { NotesPanel } from '../members/NotesPanel';
import { ProfileFacts } from '../members/ProfileFacts';
import { ReportActions } from './ReportActions';

const MAX_OTHER_REPORT_COUNT = 5;

export function ReportCase({ record: report, onDone }) {
  const { subject, reporter, conversation } = report;
  return (
    <RecordView
      title={`${REPORT_TARGET_LABELS[report.targetType]} report`}
      subtitle={report.reason}
      status={getReportStatus(report)}
      actions={report.status === 'open' && <ReportActions report={report} onDone={onDone} />}
    >
      <Columns aside={<SubjectPanels report={report} />}>
        {report.outcome && (
          <Panel title="Outcome">
            <Entry
              title={REPORT_OUTCOME_LABELS[report.outcome]}
              createdAt={report.closedAt}
              text={report.closeReason}
            />
          </Panel>
        )}
        <Panel title="Report">
          <MemberLink member={reporter} caption="Reporter" />
          <Entry title={report.reason} createdAt={report.createdAt} text={report.details} />
        </Panel>
        {report.targetType === 'listing' && (
          <RecordLoader resource="listings" id={report.targetId}>
            {(listing) => (
              <ListingPanel
                listing={listing}
                action={
                  <RecordLink resource="listings" id={listing.id}>
                    Open listing
                  </RecordLink>
                }
              />
            )}
          </RecordLoader>
        )}
        {conversation && (
          <ConversationPanel
            conversationId={conversation.id}
            reportedSequence={conversation.reportedSequence}
            members={[subject, reporter]}
          />
        )}
        <RelatedRecords
          title="Bookings between them"
          resource="bookings"
          filter={{ userId: subject.id, q: reporter.id }}
          columns={[BOOKING_COLUMNS.summary, BOOKING_COLUMNS.status]}
        />
      </Columns>
    </RecordView>
  );
}

function SubjectPanels({ report }) {
  const { subject } = report;
  const { rows, totalCount } = useCursorList('reports', { userId: subject.id, view: 'all' });
  const otherReports = rows.filter(({ id }) => id !== report.id).slice(0, MAX_OTHER_REPORT_COUNT);
  return (
    <>
      <Panel title="Reported member">
        <MemberLink member={subject} />
        <RecordLoader resource="members" id={subject.id}>
          {(member) => <ProfileFacts member={member} />}
        </RecordLoader>
      </Panel>
      {otherReports.length > 0 && (
        <Panel
          title="Other reports"
          action={
            <Typography color="textSecondary">{formatCappedCount(totalCount)} in all</Typography>
          }
        >
          {otherReports.map((other) => (
            <RecordLink
              key={other.id}
              resource="reports"
              id={other.id}
              sx={{ display: 'flex', alignItems: 'center', gap: 1 }}
            >
              <TwoLines title={other.reason} subtitle={formatDate(other.createdAt)} />
              <StatusChip {...getReportStatus(other)} />
            </RecordLink>
          ))}
        </Panel>
      )}
      <NotesPanel member={subject} />
    </>
  );
}
