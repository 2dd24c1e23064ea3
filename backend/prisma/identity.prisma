enum IdentityCheckStatus {
  in_progress
  in_review
  verified
  rejected
  abandoned
}

enum IdentityDocumentType {
  license
  passport
}

enum DocumentReadingStatus {
  pending
  read
  unreadable
  /// Unreadable, and the member chose to send it for review anyway.
  skipped
  /// Staff typed or corrected the fields from the photos.
  transcribed
}

enum IdentityImageKind {
  front
  back
  photo_page
  selfie
}

model IdentityCheck {
  id                  String                 @id @default(uuid(7)) @db.Uuid
  userId              String                 @db.Uuid
  status              IdentityCheckStatus    @default(in_progress)
  linkTokenHash       String                 @unique
  /// Keyed hash of the cookie of the one browser that opened the link.
  browserTokenHash    String?
  expiresAt           DateTime               @db.Timestamptz(3)
  consentedAt         DateTime?              @db.Timestamptz(3)
  documentType        IdentityDocumentType?
  readingStatus       DocumentReadingStatus?
  readingAttemptCount Int                    @default(0)
  /// When a reading that is still pending counts as lost and is enqueued again.
  readingRetryAt      DateTime?              @db.Timestamptz(3)
  /// Name, birth date, expiry date and issuer. Erased with the images.
  encryptedFields     Bytes?
  /// Keyed hash of the document's type and number and its holder's birth date.
  documentHash        String?
  rejectionReason     String?
  rejectionNote       String?
  createdAt           DateTime               @db.Timestamptz(3)
  submittedAt         DateTime?              @db.Timestamptz(3)
  decidedAt           DateTime?              @db.Timestamptz(3)
  /// Null while the check is open, and again once its images are deleted.
  deleteImagesAt      DateTime?              @db.Timestamptz(3)

  user   User            @relation(fields: [userId], references: [id])
  images IdentityImage[]

  @@index([userId, createdAt])
  @@index([status, submittedAt, id])
  @@index([documentHash])
  @@index([deleteImagesAt])
}

model IdentityImage {
  id      String            @id @db.Uuid
  checkId String            @db.Uuid
  kind    IdentityImageKind

  check IdentityCheck @relation(fields: [checkId], references: [id])

  @@unique([checkId, kind])
}

/// Keyed hash of a phone number or document whose account was deleted while suspended.
model BannedIdentifier {
  hash      String   @id
  createdAt DateTime @db.Timestamptz(3)
}
