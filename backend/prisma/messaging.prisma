model Conversation {
  id            String    @id @default(uuid(7)) @db.Uuid
  listingId     String    @db.Uuid
  renterId      String    @db.Uuid
  hostId        String    @db.Uuid
  /// The booking that the conversation's card shows.
  bookingId     String?   @db.Uuid
  lastMessageId String?   @unique @db.Uuid
  lastMessageAt DateTime? @db.Timestamptz(3)
  lastSequence  Int       @default(0)

  listing      Listing                   @relation(fields: [listingId], references: [id])
  renter       User                      @relation("ConversationRenter", fields: [renterId], references: [id])
  host         User                      @relation("ConversationHost", fields: [hostId], references: [id])
  booking      Booking?                  @relation(fields: [bookingId], references: [id])
  lastMessage  Message?                  @relation("LastMessage", fields: [lastMessageId], references: [id])
  messages     Message[]                 @relation("ConversationMessages")
  participants ConversationParticipant[]

  @@unique([listingId, renterId])
  @@index([renterId])
  @@index([hostId])
  @@index([bookingId])
}

/// One user's side of a conversation, so that an inbox is one index range for both roles.
model ConversationParticipant {
  id               String    @id @default(uuid(7)) @db.Uuid
  conversationId   String    @db.Uuid
  userId           String    @db.Uuid
  /// Null until the first message, which keeps an empty conversation out of the inbox.
  lastMessageAt    DateTime? @db.Timestamptz(3)
  readSequence     Int       @default(0)
  unreadCount      Int       @default(0)
  /// Messages up to this sequence have been covered by an e-mail.
  mailedSequence   Int       @default(0)
  mailDueAt        DateTime? @db.Timestamptz(3)
  /// Attempts at the e-mail that is now due.
  mailAttemptCount Int       @default(0)

  conversation Conversation @relation(fields: [conversationId], references: [id])
  user         User         @relation(fields: [userId], references: [id])

  @@unique([conversationId, userId])
  @@index([userId, lastMessageAt, id])
  @@index([userId, unreadCount], where: raw("(\"unreadCount\" > 0)"))
  @@index([mailDueAt], where: raw("(\"mailDueAt\" IS NOT NULL)"))
}

model Message {
  id             String         @id @default(uuid(7)) @db.Uuid
  conversationId String         @db.Uuid
  /// Counts from 1 within the conversation, in commit order and without gaps.
  sequence       Int
  /// Null for a booking event that no user caused.
  senderId       String?        @db.Uuid
  /// Null for a booking event.
  clientId       String?
  /// Set only for a booking event: the status that the booking reached.
  bookingStatus  BookingStatus?
  body           String
  photoId        String?        @db.Uuid
  sentAt         DateTime       @db.Timestamptz(3)
  readAt         DateTime?      @db.Timestamptz(3)

  conversation          Conversation  @relation("ConversationMessages", fields: [conversationId], references: [id])
  previewedConversation Conversation? @relation("LastMessage")
  sender                User?         @relation(fields: [senderId], references: [id])
  photo                 Photo?        @relation(fields: [photoId], references: [id])
  reactions             Reaction[]

  @@unique([conversationId, sequence])
  @@unique([conversationId, senderId, clientId])
  @@index([senderId])
  @@index([photoId])
}

model Reaction {
  messageId String   @db.Uuid
  userId    String   @db.Uuid
  emoji     String
  createdAt DateTime @db.Timestamptz(3)

  message Message @relation(fields: [messageId], references: [id])
  user    User    @relation(fields: [userId], references: [id])

  @@id([messageId, userId])
  @@index([userId])
}

model Block {
  id        String   @id @default(uuid(7)) @db.Uuid
  blockerId String   @db.Uuid
  blockedId String   @db.Uuid
  createdAt DateTime @db.Timestamptz(3)

  blocker User @relation("BlockBlocker", fields: [blockerId], references: [id])
  blocked User @relation("BlockBlocked", fields: [blockedId], references: [id])

  @@unique([blockedId, blockerId])
  @@index([blockerId, createdAt, id])
}
