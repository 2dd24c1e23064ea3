model Conversation {
  id            String   @id @default(uuid(7)) @db.Uuid
  listingId     String   @db.Uuid
  renterId      String   @db.Uuid
  hostId        String   @db.Uuid
  lastMessageAt DateTime @db.Timestamptz(3)

  listing  Listing   @relation(fields: [listingId], references: [id])
  renter   User      @relation("ConversationRenter", fields: [renterId], references: [id])
  host     User      @relation("ConversationHost", fields: [hostId], references: [id])
  messages Message[]

  @@unique([listingId, renterId])
  @@index([renterId, lastMessageAt, id])
  @@index([hostId, lastMessageAt, id])
}

model Message {
  id             String    @id @default(uuid(7)) @db.Uuid
  conversationId String    @db.Uuid
  senderId       String    @db.Uuid
  clientId       String
  body           String
  photoId        String?   @db.Uuid
  sentAt         DateTime  @db.Timestamptz(3)
  readAt         DateTime? @db.Timestamptz(3)

  conversation Conversation @relation(fields: [conversationId], references: [id])
  sender       User         @relation(fields: [senderId], references: [id])
  photo        Photo?       @relation(fields: [photoId], references: [id])
  reactions    Reaction[]

  @@unique([conversationId, senderId, clientId])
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
}
