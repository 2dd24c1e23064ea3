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

model Booking {
  id              String        @id @default(uuid(7)) @db.Uuid
  listingId       String        @db.Uuid
  renterId        String        @db.Uuid
  hostId          String        @db.Uuid
  status          BookingStatus
  startDate       DateTime      @db.Date
  endDate         DateTime?     @db.Date
  itemCategory    ItemCategory
  itemDescription String
  itemValueCents  Int
  planId          String?       @db.Uuid
  nextChargeAt    DateTime?     @db.Timestamptz(3)
  completedAt     DateTime?     @db.Timestamptz(3)
  createdAt       DateTime      @db.Timestamptz(3)

  // The terms as they were at the request; later edits to the listing or plan change none of them.
  listingTitle      String
  monthlyPriceCents Int
  renterFeeCents    Int
  planName          String?
  planCostCents     Int                @default(0)
  planCoverageCents Int                @default(0)
  address           String
  lat               Float
  lng               Float
  timeZone          String
  vehicleConditions VehicleCondition[] @default([])
  houseRules        String             @default("")

  listing    Listing            @relation(fields: [listingId], references: [id])
  renter     User               @relation("BookingRenter", fields: [renterId], references: [id])
  host       User               @relation("BookingHost", fields: [hostId], references: [id])
  plan       ProtectionPlan?    @relation(fields: [planId], references: [id])
  itemPhotos BookingItemPhoto[]

  payments Payment[]
  payouts  Payout[]

  reviews Review[]

  claims Claim[]

  conversations Conversation[]

  @@index([renterId, createdAt, id])
  @@index([hostId, createdAt, id])
  @@index([listingId, status])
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
