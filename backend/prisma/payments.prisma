enum PaymentStatus {
  pending
  succeeded
  failed
  refunded
}

enum RefundStatus {
  pending
  succeeded
  /// A chargeback had already returned the money.
  superseded
}

enum PayoutStatus {
  scheduled
  paid
  failed
  cancelled
}

/// One attempt to charge one period. Its id is the gateway's idempotency key.
model Payment {
  id            String        @id @default(uuid(7)) @db.Uuid
  bookingId     String        @db.Uuid
  amountCents   Int
  periodStart   DateTime      @db.Date
  status        PaymentStatus
  providerRef   String?       @unique
  attempt       Int
  /// Null when the renter had no card.
  cardRef       String?
  cardBrand     String?
  cardLast4     String?
  failureReason String?
  /// When a sweep repeats the gateway call. Null once the result is known.
  nextCallAt    DateTime?     @db.Timestamptz(3)
  settledAt     DateTime?     @db.Timestamptz(3)
  chargedBackAt DateTime?     @db.Timestamptz(3)
  createdAt     DateTime      @db.Timestamptz(3)

  booking Booking @relation(fields: [bookingId], references: [id])
  refund  Refund?
  payout  Payout?

  @@unique([bookingId, periodStart, attempt])
  @@unique([bookingId, periodStart], map: "Payment_one_charge_per_period", where: raw("(status <> 'failed'::\"PaymentStatus\")"))
  @@index([nextCallAt, id], where: raw("(\"nextCallAt\" IS NOT NULL)"))
}

/// Always for the whole payment.
model Refund {
  id            String       @id @default(uuid(7)) @db.Uuid
  paymentId     String       @unique @db.Uuid
  status        RefundStatus
  providerRef   String?
  /// Part of the idempotency key; only a refusal increments it.
  attempt       Int          @default(1)
  failureReason String?
  nextCallAt    DateTime?    @db.Timestamptz(3)
  settledAt     DateTime?    @db.Timestamptz(3)
  createdAt     DateTime     @db.Timestamptz(3)

  payment Payment @relation(fields: [paymentId], references: [id])

  @@index([nextCallAt, id], where: raw("(\"nextCallAt\" IS NOT NULL)"))
}

/// The rent of one payment, or one approved claim.
model Payout {
  id            String       @id @default(uuid(7)) @db.Uuid
  /// The recipient, who for a protection claim is the renter.
  hostId        String       @db.Uuid
  bookingId     String       @db.Uuid
  paymentId     String?      @unique @db.Uuid
  claimId       String?      @unique @db.Uuid
  amountCents   Int
  status        PayoutStatus
  providerRef   String?
  /// Part of the idempotency key; only a refusal increments it.
  attempt       Int          @default(1)
  /// The destination of the attempt under way, so that a repeated call is identical.
  accountRef    String?
  failureReason String?
  periodStart   DateTime?    @db.Date
  scheduledDate DateTime     @db.Date
  /// In the listing's time zone, which decides its month and tax year.
  paidDate      DateTime?    @db.Date
  nextCallAt    DateTime?    @db.Timestamptz(3)
  paidAt        DateTime?    @db.Timestamptz(3)
  createdAt     DateTime     @db.Timestamptz(3)

  host    User     @relation(fields: [hostId], references: [id])
  booking Booking  @relation(fields: [bookingId], references: [id])
  payment Payment? @relation(fields: [paymentId], references: [id], onDelete: Restrict)
  claim   Claim?   @relation(fields: [claimId], references: [id], onDelete: Restrict)

  @@index([hostId, createdAt, id])
  @@index([hostId, paidDate, id])
  @@index([hostId, status, scheduledDate])
  @@index([status, createdAt, id])
  @@index([bookingId])
  @@index([nextCallAt, id], where: raw("(\"nextCallAt\" IS NOT NULL)"))
}
