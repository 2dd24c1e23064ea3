enum NotificationTopic {
  bookings
  payments
  messages
  reviews
  claims
  account
}

model Notification {
  id        String            @id @default(uuid(7)) @db.Uuid
  userId    String            @db.Uuid
  topic     NotificationTopic
  title     String
  body      String
  /// The app's link path for the screen to open, such as "rentals/<id>".
  path      String
  createdAt DateTime          @db.Timestamptz(3)
  readAt    DateTime?         @db.Timestamptz(3)

  /// When to try the e-mail or SMS next. Null once it is sent, or when none is owed.
  deliveryDueAt        DateTime? @db.Timestamptz(3)
  deliveryAttemptCount Int       @default(0)

  user User @relation(fields: [userId], references: [id])

  @@index([userId, createdAt, id])
  @@index([userId], where: raw("(\"readAt\" IS NULL)"))
  @@index([deliveryDueAt], where: raw("(\"deliveryDueAt\" IS NOT NULL)"))
}

/// A topic without a row has every channel on.
model NotificationPreference {
  userId String            @db.Uuid
  topic  NotificationTopic
  banner Boolean           @default(true)
  email  Boolean           @default(true)
  sms    Boolean           @default(true)

  user User @relation(fields: [userId], references: [id])

  @@id([userId, topic])
}
