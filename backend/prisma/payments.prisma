enum PaymentStatus {
  pending
  succeeded
  failed
  refunded
}

enum PayoutStatus {
  scheduled
  paid
  failed
}

model Payment {
  id          String        @id @default(uuid(7)) @db.Uuid
  bookingId   String        @db.Uuid
  amountCents Int
  periodStart DateTime      @db.Date
  status      PaymentStatus
  providerRef String?
  attempt     Int
  createdAt   DateTime      @db.Timestamptz(3)

  booking Booking @relation(fields: [bookingId], references: [id])

  @@unique([bookingId, periodStart, attempt])
}

model Payout {
  id          String       @id @default(uuid(7)) @db.Uuid
  hostId      String       @db.Uuid
  bookingId   String       @db.Uuid
  amountCents Int
  status      PayoutStatus
  providerRef String?
  createdAt   DateTime     @db.Timestamptz(3)

  host    User    @relation(fields: [hostId], references: [id])
  booking Booking @relation(fields: [bookingId], references: [id])

  @@index([hostId, createdAt, id])
  @@index([bookingId])
}
