enum PhotoPurpose {
  listing
  profile
  item
  message
  handover
  claim
}

model Photo {
  id          String       @id @default(uuid(4)) @db.Uuid
  ownerId     String       @db.Uuid
  purpose     PhotoPurpose
  width       Int
  height      Int
  blurhash    String
  /// Null while the photo is attached to a record.
  deleteAfter DateTime?    @db.Timestamptz(3)
  createdAt   DateTime     @db.Timestamptz(3)

  owner       User  @relation("PhotoOwner", fields: [ownerId], references: [id])
  profileUser User? @relation("ProfilePhoto")

  listingPhotos ListingPhoto[]

  itemPhotos     BookingItemPhoto[]
  handoverPhotos HandoverPhoto[]

  messages    Message[]
  claimPhotos ClaimPhoto[]

  @@index([ownerId])
  @@index([deleteAfter], where: raw("(\"deleteAfter\" IS NOT NULL)"))
}
