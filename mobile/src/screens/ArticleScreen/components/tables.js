import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { formatPrice } from '@stowhood/domain/money';
import { View } from 'react-native';
import { useProtectionPlans } from '../../../api/quotes';
import { QueryState } from '../../../components/layout/QueryState';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { SkeletonList } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useStyles } from '../ArticleScreen.styles';

const PLAN_COLUMNS = ['Plan', 'Covers up to', `Every ${PERIOD_DAYS} days`];

export function Table({ columns, rows }) {
  const isNarrow = useIsNarrowLayout();
  if (isNarrow) return <StackedTable columns={columns} rows={rows} />;

  return (
    <ListGroup>
      <TableRow cells={columns} variant="captionLabel" tone="quiet" />
      {rows.map((cells) => (
        <TableRow key={cells[0]} cells={cells} variant="label" />
      ))}
    </ListGroup>
  );
}

/** Gives each cell a line of its own, after the name of its column. */
function StackedTable({ columns, rows }) {
  const valueColumns = columns.slice(1);
  return (
    <ListGroup>
      {rows.map(([title, ...values]) => (
        <ListRow
          key={title}
          title={title}
          subtitle={values.map((value, index) => `${valueColumns[index]}: ${value}`).join('\n')}
        />
      ))}
    </ListGroup>
  );
}

function TableRow({ cells, ...textProps }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tableRow}>
      {cells.map((cell, index) => (
        <Text key={index} align={index === 0 ? 'left' : 'right'} style={styles.fill} {...textProps}>
          {cell}
        </Text>
      ))}
    </View>
  );
}

function formatPlanCells({ name, coverageCents, monthlyCostCents }) {
  return [name, formatPrice(coverageCents), formatPrice(monthlyCostCents)];
}

export function PlansTable() {
  const plansQuery = useProtectionPlans();
  return (
    <QueryState query={plansQuery} skeleton={<SkeletonList count={2} />}>
      {({ items }) => <Table columns={PLAN_COLUMNS} rows={items.map(formatPlanCells)} />}
    </QueryState>
  );
}
