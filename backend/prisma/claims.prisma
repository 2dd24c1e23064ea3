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

enum ClaimMessageKind {
  question
  answer
}

model Claim {
  id               String      @id @default(uuid(7)) @db.Uuid
  bookingId        String      @db.Uuid
  filerId          String      @db.Uuid
  kind             ClaimKind
  description      String
  amountCents      Int
  status           ClaimStatus @default(open)
  isAwaitingAnswer Boolean     @default(false)
  approvedCents    Int?
  decisionReason   String?
  decidedAt        DateTime?   @db.Timestamptz(3)
  createdAt        DateTime    @db.Timestamptz(3)

  booking  Booking        @relation(fields: [bookingId], references: [id])
  filer    User           @relation(fields: [filerId], references: [id])
  payout   Payout?
  messages ClaimMessage[]
  photos   ClaimPhoto[]

  @@index([bookingId])
  @@index([filerId, createdAt, id])
  @@index([isAwaitingAnswer, createdAt, id], where: raw("(\"decidedAt\" IS NULL)"))
  @@index([decidedAt, id])
  @@index([createdAt, id])
}

/// A question from staff, or what the filer added.
model ClaimMessage {
  id        Int              @id @default(autoincrement())
  claimId   String           @db.Uuid
  kind      ClaimMessageKind
  text      String
  createdAt DateTime         @db.Timestamptz(3)

  claim  Claim        @relation(fields: [claimId], references: [id])
  photos ClaimPhoto[]

  @@index([claimId])
}

model ClaimPhoto {
  id        Int    @id @default(autoincrement())
  claimId   String @db.Uuid
  /// Null for a photo that was filed with the claim.
  messageId Int?
  photoId   String @db.Uuid

  claim   Claim         @relation(fields: [claimId], references: [id])
  message ClaimMessage? @relation(fields: [messageId], references: [id])
  photo   Photo         @relation(fields: [photoId], references: [id], onDelete: Cascade)

  @@index([claimId])
  @@index([photoId])
}
