model Review {
  id           String    @id @default(uuid(7)) @db.Uuid
  bookingId    String    @db.Uuid
  authorId     String    @db.Uuid
  subjectId    String    @db.Uuid
  /// Set on a renter's review, which also rates the space.
  listingId    String?   @db.Uuid
  stars        Int
  text         String
  createdAt    DateTime  @db.Timestamptz(3)
  /// The end of the review window, at which a sweep publishes it. Null once it is published.
  publishDueAt DateTime? @db.Timestamptz(3)
  /// Null while only the author may read it.
  publishedAt  DateTime? @db.Timestamptz(3)

  booking Booking  @relation(fields: [bookingId], references: [id])
  author  User     @relation("ReviewAuthor", fields: [authorId], references: [id])
  subject User     @relation("ReviewSubject", fields: [subjectId], references: [id])
  listing Listing? @relation(fields: [listingId], references: [id])

  @@unique([bookingId, authorId])
  @@index([authorId])
  @@index([publishDueAt])
  @@index([subjectId, publishedAt, id])
  @@index([listingId, publishedAt, id])
}
