enum PayoutAccountStatus {
  pending
  ready
}

model PaymentMethod {
  id          String   @id @default(uuid(7)) @db.Uuid
  userId      String   @db.Uuid
  providerRef String   @unique
  brand       String
  last4       String
  expiryMonth Int
  expiryYear  Int
  isDefault   Boolean
  createdAt   DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
}

model PayoutAccount {
  userId      String              @id @db.Uuid
  status      PayoutAccountStatus
  providerRef String?
  bankName    String?
  last4       String?
  createdAt   DateTime            @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])
}

enum GatewaySetupKind {
  card
  payout_account
}

/// A hosted page whose result has not been applied yet. Applying the result deletes the row.
model GatewaySetup {
  /// Random, because it is the secret in the return URL.
  id          String           @id @db.Uuid
  userId      String           @db.Uuid
  kind        GatewaySetupKind
  providerRef String           @unique
  createdAt   DateTime         @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
  @@index([createdAt])
}
