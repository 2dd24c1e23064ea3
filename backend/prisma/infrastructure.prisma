model RateLimitWindow {
  keyHash  String   @id
  hitCount Int
  endsAt   DateTime @db.Timestamptz(3)

  @@index([endsAt])
}

model IdempotentRequest {
  /// Keyed hash of the user, Idempotency-Key header, route and body.
  scopeHash String   @id
  /// The id of a User or a StaffMember.
  userId    String   @db.Uuid
  /// Encrypted. Null until the first request has finished.
  outcome   Bytes?
  createdAt DateTime @db.Timestamptz(3)

  @@index([userId])
  @@index([createdAt])
}
