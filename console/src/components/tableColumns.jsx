import { formatAmount } from '@stowhood/domain/money';
import { formatDate } from './formats';
import { StatusChip } from './StatusChip';

export const AMOUNT_COLUMN = {
  label: 'Amount',
  width: 140,
  align: 'right',
  render: ({ amountCents }) => formatAmount(amountCents),
};

export function buildStatusColumn(getStatus) {
  return { label: 'Status', width: 140, render: (row) => <StatusChip {...getStatus(row)} /> };
}

export function buildCreatedColumn(label) {
  return { label, width: 140, render: ({ createdAt }) => formatDate(createdAt) };
}
