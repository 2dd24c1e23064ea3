import { Box } from '@mui/material';
import { useGetIdentity } from 'react-admin';
import { useOverview } from '../api/useOverview';
import { Page } from '../components/Page';
import { QueryState } from '../components/QueryState';
import { QUEUE_SECTIONS } from '../layout/sections';
import { MoneySummary } from './MoneySummary';
import { QueueCard } from './QueueCard';

export function HomePage() {
  const { identity } = useGetIdentity();
  const firstName = identity?.name.split(' ')[0] ?? '';
  return (
    <Page
      title={`Hello, ${firstName}`}
      subtitle="Here’s who is waiting, and how the marketplace is doing."
    >
      <QueryState query={useOverview('queues')}>
        {({ queues }) => (
          <Box
            sx={{
              display: 'grid',
              gridTemplateColumns: { xs: 'repeat(2, 1fr)', lg: 'repeat(4, 1fr)' },
              gap: 2,
            }}
          >
            {QUEUE_SECTIONS.map((section) => (
              <QueueCard key={section.resource} {...section} {...queues[section.resource]} />
            ))}
          </Box>
        )}
      </QueryState>
      <QueryState query={useOverview('money')}>{(money) => <MoneySummary {...money} />}</QueryState>
    </Page>
  );
}
