/// A trigger copies each ledger line here, and a sweep moves it into LedgerDailyTotal. Updating
/// the totals directly would make all charges of a day wait for one row.
model PendingLedgerLine {
  id          BigInt          @id @default(autoincrement())
  date        DateTime        @db.Date
  kind        LedgerEntryKind
  account     LedgerAccount
  amountCents Int
}

model LedgerDailyTotal {
  /// In UTC.
  date        DateTime        @db.Date
  kind        LedgerEntryKind
  account     LedgerAccount
  amountCents BigInt

  @@id([date, kind, account])
}
