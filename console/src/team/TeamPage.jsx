import { Card } from '@mui/material';
import { STAFF_ROLE_LABELS } from '@stowhood/domain/staff-rules';
import { useState } from 'react';
import { useCursorList } from '../api/useCursorList';
import { Page } from '../components/Page';
import { PagedTable } from '../components/PagedTable';
import { StatusChip } from '../components/StatusChip';
import { buildCreatedColumn } from '../components/tableColumns';
import { TwoLines } from '../components/TwoLines';
import { EnrollmentDialog } from './EnrollmentDialog';
import { AddStaffButton, StaffActions } from './StaffActions';

export function TeamPage() {
  const [enrollment, setEnrollment] = useState(null);
  const list = useCursorList('team');
  const columns = [
    { label: 'Name', render: ({ name, email }) => <TwoLines title={name} subtitle={email} /> },
    { label: 'Access', width: 140, render: (staff) => <StatusChip {...describeAccess(staff)} /> },
    buildCreatedColumn('Added'),
    {
      label: 'Manage',
      width: 330,
      align: 'right',
      render: (staff) => <StaffActions staff={staff} onEnroll={setEnrollment} />,
    },
  ];
  return (
    <Page
      title="Team"
      subtitle="Agents work the queues. Admins also refund, approve large claims and manage the team."
      action={<AddStaffButton onEnroll={setEnrollment} />}
    >
      <Card>
        <PagedTable list={list} columns={columns} />
      </Card>
      {enrollment && (
        <EnrollmentDialog enrollment={enrollment} onClose={() => setEnrollment(null)} />
      )}
    </Page>
  );
}

function describeAccess({ role, isActive }) {
  if (!isActive) return { label: 'Deactivated', tone: 'bad' };
  return { label: STAFF_ROLE_LABELS[role], tone: role === 'admin' ? 'accent' : 'neutral' };
}
