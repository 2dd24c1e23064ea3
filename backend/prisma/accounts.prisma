enum UserStatus {
  active
  suspended
  deleted
}

model User {
  id               String     @id @default(uuid(7)) @db.Uuid
  /// The `sub` claim of the user's session tokens.
  authSubject      String     @unique @default(uuid(4))
  email            String?    @unique
  /// E.164. Set only after its code is confirmed.
  phone            String?    @unique
  displayName      String     @default("")
  city             String     @default("")
  bio              String?
  photoId          String?    @unique @db.Uuid
  idVerified       Boolean    @default(false)
  phoneVerified    Boolean    @default(false)
  rating           Float?
  reviewCount      Int        @default(0)
  termsAcceptedAt  DateTime?  @db.Timestamptz(3)
  termsVersion     Int?
  status           UserStatus @default(active)
  suspensionReason String?
  /// When a sweep next checks whether a deleted account's retained data is still needed.
  retentionCheckAt DateTime?  @db.Timestamptz(3)
  createdAt        DateTime   @db.Timestamptz(3)

  photo          Photo?          @relation("ProfilePhoto", fields: [photoId], references: [id])
  uploadedPhotos Photo[]         @relation("PhotoOwner")
  sessions       Session[]
  identityChecks IdentityCheck[]

  listings     Listing[]
  publicPoints PublicPoint[]

  savedSpaces SavedSpace[]

  renterBookings  Booking[]  @relation("BookingRenter")
  hostBookings    Booking[]  @relation("BookingHost")
  handovers       Handover[]
  writtenReviews  Review[]   @relation("ReviewAuthor")
  receivedReviews Review[]   @relation("ReviewSubject")

  paymentMethods PaymentMethod[]
  payoutAccount  PayoutAccount?
  gatewaySetups  GatewaySetup[]
  payouts        Payout[]

  renterConversations Conversation[] @relation("ConversationRenter")
  hostConversations   Conversation[] @relation("ConversationHost")
  messages            Message[]
  reactions           Reaction[]
  notifications       Notification[]

  participations          ConversationParticipant[]
  notificationPreferences NotificationPreference[]
  createdBlocks           Block[]                   @relation("BlockBlocker")
  receivedBlocks          Block[]                   @relation("BlockBlocked")

  claims          Claim[]
  reports         Report[]    @relation("ReportReporter")
  receivedReports Report[]    @relation("ReportSubject")
  staffNotes      StaffNote[]

  @@index([createdAt, id])
  @@index([status, createdAt, id])
  @@index([retentionCheckAt, id], where: raw("(\"retentionCheckAt\" IS NOT NULL)"))
  @@index([displayName(ops: raw("gin_trgm_ops"))], type: Gin)
  @@index([email(ops: raw("gin_trgm_ops"))], type: Gin)
}

model Session {
  id           String    @id @default(uuid(4)) @db.Uuid
  userId       String    @db.Uuid
  deviceName   String?
  createdAt    DateTime  @db.Timestamptz(3)
  lastUsedAt   DateTime  @db.Timestamptz(3)
  /// When this session last confirmed a step-up code.
  steppedUpAt  DateTime? @db.Timestamptz(3)
  /// Where this session last sent a code to add or change a contact.
  pendingPhone String?
  pendingEmail String?

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
  @@index([lastUsedAt])
}

model OneTimeCode {
  /// Keyed hash of the purpose, destination and user.
  scopeHash    String   @id
  codeHash     String
  attemptCount Int
  expiresAt    DateTime @db.Timestamptz(3)

  @@index([expiresAt])
}
