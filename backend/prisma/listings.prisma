enum SpaceType {
  garage
  driveway
  parking
  outdoor_lot
  basement
  closet
  shed
  warehouse
  room
}

enum AccessType {
  anytime
  scheduled
  by_appointment
}

enum AccessMethod {
  key
  code
  host_present
  open
}

enum SpaceFeature {
  covered
  lockable
  camera
  power
  step_free
}

enum ItemCategory {
  vehicle
  boat
  rv
  furniture
  boxes
  business_goods
  other
}

enum VehicleCondition {
  registered
  insured
  no_leaks
  on_trailer
}

enum ListingStatus {
  draft
  active
  paused
  deleted
}

/// A draft may leave any nullable field unset; publishing checks the required ones.
model Listing {
  id                 String             @id @default(uuid(7)) @db.Uuid
  hostId             String             @db.Uuid
  status             ListingStatus      @default(draft)
  title              String?
  description        String             @default("")
  spaceType          SpaceType?
  widthFt            Float?
  lengthFt           Float?
  heightFt           Float?
  areaSqFt           Float?
  entranceWidthFt    Float?
  entranceHeightFt   Float?
  spotCount          Int                @default(1)
  /// Bookings that are approved, active or ending.
  takenSpotCount     Int                @default(0)
  monthlyPriceCents  Int?
  currency           String             @default("USD")
  address            String?
  lat                Float?
  lng                Float?
  approxLat          Float?
  approxLng          Float?
  /// The public name of the area, such as "Chicago, IL".
  locality           String?
  timeZone           String?
  accessType         AccessType?
  accessMethod       AccessMethod?
  /// [{ day: 0 (Sunday) to 6, opensAt: "08:00", closesAt: "18:00" }]
  accessHours        Json               @default("[]")
  accessNotes        String             @default("")
  /// Private: shown only for an active or ending booking.
  accessInstructions String             @default("")
  allowedItems       ItemCategory[]     @default([])
  vehicleConditions  VehicleCondition[] @default([])
  houseRules         String             @default("")
  features           SpaceFeature[]     @default([])
  climateControlled  Boolean            @default(false)
  /// Set while staff have the listing taken down.
  takedownReason     String?
  /// The public point at the takedown, where the host can publish no new listing.
  takedownLat        Float?
  takedownLng        Float?

  /// Copied by a trigger from the photo at position 0, so that the card is built from this row alone.
  coverPhotoId  String?  @db.Uuid
  coverBlurhash String?
  rating        Float?
  reviewCount   Int      @default(0)
  createdAt     DateTime @db.Timestamptz(3)

  host   User           @relation(fields: [hostId], references: [id])
  photos ListingPhoto[]

  card              ListingCard?
  searchableListing SearchableListing?
  savedSpaces       SavedSpace[]

  bookings Booking[]
  reviews  Review[]

  conversations Conversation[]

  @@index([hostId, createdAt, id])
  @@index([createdAt, id])
  @@index([status, createdAt, id])
  @@index([title(ops: raw("gin_trgm_ops"))], type: Gin)
  @@index([address(ops: raw("gin_trgm_ops"))], type: Gin)
}

model ListingPhoto {
  id        String @id @default(uuid(7)) @db.Uuid
  listingId String @db.Uuid
  photoId   String @db.Uuid
  position  Int

  listing Listing @relation(fields: [listingId], references: [id])
  photo   Photo   @relation(fields: [photoId], references: [id], onDelete: Cascade)

  @@unique([listingId, position])
  @@index([photoId])
}

/// The point that members see in place of an exact location. It outlives the listings that use it,
/// so that relisting the same place never yields a second sample to average.
model PublicPoint {
  id        Int    @id @default(autoincrement())
  hostId    String @db.Uuid
  /// The exact location that the point was drawn for.
  originLat Float
  originLng Float
  lat       Float
  lng       Float

  host User @relation(fields: [hostId], references: [id])

  @@index([hostId])
}
