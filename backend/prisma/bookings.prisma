enum BookingStatus {
  requested
  approved
  declined
  active
  ending
  completed
  cancelled
  expired
}

model ProtectionPlan {
  id               String @id @default(uuid(7)) @db.Uuid
  name             String @unique
  coverageCents    Int
  monthlyCostCents Int

  bookings Booking[]
}

enum BookingActor {
  renter
  host
  system
}

enum HandoverKind {
  move_in
  move_out
}

model Booking {
  id                   String        @id @default(uuid(7)) @db.Uuid
  listingId            String        @db.Uuid
  renterId             String        @db.Uuid
  hostId               String        @db.Uuid
  conversationId       String        @db.Uuid
  status               BookingStatus
  startDate            DateTime      @db.Date
  /// The last day of the rental, inclusive.
  endDate              DateTime?     @db.Date
  /// The last day of the latest paid period.
  paidThroughDate      DateTime?     @db.Date
  /// Set while the latest period is unpaid after a refusal.
  paymentFailureReason String?
  /// The lifecycle event that closed the request or ended the rental.
  closeEvent           String?
  closedBy             BookingActor?
  closeReason          String?
  completedAt          DateTime?     @db.Timestamptz(3)
  createdAt            DateTime      @db.Timestamptz(3)

  itemCategory    ItemCategory
  itemDescription String
  itemValueCents  Int
  itemLengthFt    Float?
  itemWidthFt     Float?
  itemHeightFt    Float?
  itemAreaSqFt    Float?

  // Deadlines that sweeps act on. Each is null while it does not apply.
  remindAt        DateTime? @db.Timestamptz(3)
  expiresAt       DateTime? @db.Timestamptz(3)
  renewalNoticeAt DateTime? @db.Timestamptz(3)
  nextChargeAt    DateTime? @db.Timestamptz(3)
  completesAt     DateTime? @db.Timestamptz(3)

  // The terms as they were at the request; later edits to the listing or plan change none of them.
  listingTitle      String
  monthlyPriceCents Int
  renterFeeCents    Int
  planId            String?            @db.Uuid
  planName          String?
  planCostCents     Int                @default(0)
  planCoverageCents Int                @default(0)
  address           String
  lat               Float
  lng               Float
  timeZone          String
  vehicleConditions VehicleCondition[] @default([])
  houseRules        String             @default("")
  /// The listing's type, dimensions, entrance and features.
  space             Json               @default("{}")
  /// The listing's public access rules.
  access            Json               @default("{}")

  listing    Listing            @relation(fields: [listingId], references: [id])
  renter     User               @relation("BookingRenter", fields: [renterId], references: [id])
  host       User               @relation("BookingHost", fields: [hostId], references: [id])
  plan       ProtectionPlan?    @relation(fields: [planId], references: [id])
  itemPhotos BookingItemPhoto[]
  events     BookingEvent[]
  handovers  Handover[]

  payments Payment[]
  payouts  Payout[]

  reviews Review[]

  claims Claim[]

  conversations Conversation[]

  @@index([createdAt, id])
  @@index([status, createdAt, id])
  @@index([renterId, createdAt, id])
  @@index([hostId, createdAt, id])
  @@index([listingId, status])
  @@index([conversationId])
  @@index([remindAt, id], where: raw("(\"remindAt\" IS NOT NULL)"))
  @@index([expiresAt, id], where: raw("(\"expiresAt\" IS NOT NULL)"))
  @@index([renewalNoticeAt, id], where: raw("(\"renewalNoticeAt\" IS NOT NULL)"))
  @@index([nextChargeAt, id], where: raw("(\"nextChargeAt\" IS NOT NULL)"))
  @@index([completesAt, id], where: raw("(\"completesAt\" IS NOT NULL)"))
}

model BookingItemPhoto {
  bookingId String @db.Uuid
  photoId   String @db.Uuid
  position  Int

  booking Booking @relation(fields: [bookingId], references: [id])
  photo   Photo   @relation(fields: [photoId], references: [id], onDelete: Cascade)

  @@id([bookingId, position])
  @@index([photoId])
}

model BookingEvent {
  id        Int          @id @default(autoincrement())
  bookingId String       @db.Uuid
  /// "request", or an event of the lifecycle table.
  event     String
  actor     BookingActor
  reason    String?
  createdAt DateTime     @db.Timestamptz(3)

  booking Booking @relation(fields: [bookingId], references: [id])

  @@index([bookingId])
}

/// A trigger rejects every update but the confirmation and a redaction of the note.
model Handover {
  id          String       @id @default(uuid(7)) @db.Uuid
  bookingId   String       @db.Uuid
  authorId    String       @db.Uuid
  kind        HandoverKind
  note        String
  createdAt   DateTime     @db.Timestamptz(3)
  confirmedAt DateTime?    @db.Timestamptz(3)

  booking Booking         @relation(fields: [bookingId], references: [id])
  author  User            @relation(fields: [authorId], references: [id])
  photos  HandoverPhoto[]

  @@unique([bookingId, kind, authorId])
  @@index([authorId])
}

model HandoverPhoto {
  handoverId String @db.Uuid
  photoId    String @db.Uuid
  position   Int

  handover Handover @relation(fields: [handoverId], references: [id])
  photo    Photo    @relation(fields: [photoId], references: [id], onDelete: Cascade)

  @@id([handoverId, position])
  @@index([photoId])
}
