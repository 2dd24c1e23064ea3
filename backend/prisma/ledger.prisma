enum LedgerEntryKind {
  charge
  cancellation
  goodwill_refund
  refund
  refund_superseded
  chargeback
  claim
  transfer
}

enum LedgerAccount {
  gateway_balance
  payouts_payable
  refunds_payable
  fee_revenue
  protection_revenue
  chargeback_expense
  claim_expense
  goodwill_expense
}

/// Triggers keep the ledger append-only and reject an entry whose lines do not sum to zero.
model LedgerEntry {
  id        BigInt          @id @default(autoincrement())
  kind      LedgerEntryKind
  /// The id of the payment or payout.
  sourceId  String          @db.Uuid
  createdAt DateTime        @db.Timestamptz(3)

  lines LedgerLine[]

  @@unique([sourceId, kind])
}

model LedgerLine {
  entryId     BigInt
  account     LedgerAccount
  /// A debit is positive and a credit is negative.
  amountCents Int

  entry LedgerEntry @relation(fields: [entryId], references: [id])

  @@id([entryId, account])
}
