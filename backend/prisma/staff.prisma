enum StaffRole {
  agent
  admin
}

model StaffMember {
  id                  String    @id @default(uuid(7)) @db.Uuid
  email               String    @unique
  name                String
  role                StaffRole
  isActive            Boolean   @default(true)
  encryptedTotpSecret Bytes
  /// The time step of the last accepted TOTP. No step up to it is accepted again.
  lastTotpStep        Int       @default(0)
  createdAt           DateTime  @db.Timestamptz(3)

  sessions     StaffSession[]
  auditEntries AuditEntry[]
  notes        StaffNote[]
}

model StaffSession {
  id          String   @id @default(uuid(4)) @db.Uuid
  staffId     String   @db.Uuid
  /// True between the e-mail code and the TOTP, when the session opens nothing.
  isChallenge Boolean
  expiresAt   DateTime @db.Timestamptz(3)

  staff StaffMember @relation(fields: [staffId], references: [id])

  @@index([staffId])
  @@index([expiresAt])
}

/// Append-only by trigger, except that `reason` can be redacted. It outlives accounts, so it refers
/// to members by id only.
model AuditEntry {
  id        String   @id @default(uuid(7)) @db.Uuid
  /// Null for the command line.
  staffId   String?  @db.Uuid
  /// A key of AUDIT_ACTIONS, which also gives the target's type.
  action    String
  targetId  String   @db.Uuid
  /// The member whom the action concerns.
  userId    String?  @db.Uuid
  reason    String?
  details   Json     @default("{}")
  createdAt DateTime @db.Timestamptz(3)

  staff StaffMember? @relation(fields: [staffId], references: [id], onDelete: Restrict)

  @@index([createdAt, id])
  @@index([staffId, createdAt, id])
  @@index([action, createdAt, id])
  @@index([userId, createdAt, id])
  @@index([targetId])
  @@index([reason(ops: raw("gin_trgm_ops"))], type: Gin)
}

model StaffNote {
  id        String   @id @default(uuid(7)) @db.Uuid
  userId    String   @db.Uuid
  staffId   String   @db.Uuid
  text      String
  createdAt DateTime @db.Timestamptz(3)

  user  User        @relation(fields: [userId], references: [id])
  staff StaffMember @relation(fields: [staffId], references: [id])

  @@index([userId, createdAt, id])
}
