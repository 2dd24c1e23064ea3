enum ClaimKind {
  host_guarantee
  renter_protection
}

enum ClaimStatus {
  open
  reviewing
  approved
  denied
}

model Claim {
  id          String      @id @default(uuid(7)) @db.Uuid
  bookingId   String      @db.Uuid
  filerId     String      @db.Uuid
  kind        ClaimKind
  description String
  amountCents Int
  status      ClaimStatus @default(open)
  createdAt   DateTime    @db.Timestamptz(3)

  booking Booking @relation(fields: [bookingId], references: [id])
  filer   User    @relation(fields: [filerId], references: [id])

  payout Payout?

  @@index([bookingId])
  @@index([filerId])
  @@index([status, createdAt, id])
}
