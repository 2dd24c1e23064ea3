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
  createdAt   DateTime            @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])
}
