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

  user User @relation(fields: [userId], references: [id])

  @@index([userId, createdAt, id])
}
