-- CreateTable
CREATE TABLE "SearchableListing" (
    "listingId" UUID NOT NULL,
    "x" DOUBLE PRECISION NOT NULL,
    "y" DOUBLE PRECISION NOT NULL,
    "location" point NOT NULL,
    "monthlyPriceCents" INTEGER NOT NULL,
    "spaceType" "SpaceType" NOT NULL,
    "accessType" "AccessType" NOT NULL,
    "featureMask" SMALLINT NOT NULL,
    "itemMask" SMALLINT NOT NULL,
    "areaSqFt" DOUBLE PRECISION NOT NULL,
    "sizeClass" SMALLINT NOT NULL,
    "widthFt" DOUBLE PRECISION NOT NULL,
    "lengthFt" DOUBLE PRECISION NOT NULL,
    "heightFt" DOUBLE PRECISION,
    "entranceWidthFt" DOUBLE PRECISION,
    "entranceHeightFt" DOUBLE PRECISION,
    "climateControlled" BOOLEAN NOT NULL,

    CONSTRAINT "SearchableListing_pkey" PRIMARY KEY ("listingId")
);

-- CreateTable
CREATE TABLE "SavedSpace" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "listingId" UUID NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "SavedSpace_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "SearchableListing_location_idx" ON "SearchableListing" USING GIST ("location")
  INCLUDE ("listingId", "monthlyPriceCents", "spaceType", "accessType", "featureMask", "itemMask", "areaSqFt", "sizeClass", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

-- CreateIndex
CREATE INDEX "SearchableListing_position_idx" ON "SearchableListing"("sizeClass" DESC, "x", "y", "monthlyPriceCents", "areaSqFt")
  INCLUDE ("listingId", "spaceType", "accessType", "featureMask", "itemMask", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

-- CreateIndex
CREATE INDEX "SearchableListing_price_idx" ON "SearchableListing"("sizeClass" DESC, "spaceType", "monthlyPriceCents", "listingId", "x", "y", "areaSqFt")
  INCLUDE ("accessType", "featureMask", "itemMask", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

-- CreateIndex
CREATE INDEX "SearchableListing_attributes_idx" ON "SearchableListing"("spaceType", "accessType", "climateControlled", "featureMask", "x", "y", "monthlyPriceCents", "areaSqFt")
  INCLUDE ("listingId", "itemMask", "sizeClass", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt");

-- CreateIndex
CREATE INDEX "SavedSpace_userId_createdAt_id_idx" ON "SavedSpace"("userId", "createdAt", "id");

-- CreateIndex
CREATE UNIQUE INDEX "SavedSpace_listingId_userId_key" ON "SavedSpace"("listingId", "userId");

-- AddForeignKey
ALTER TABLE "SearchableListing" ADD CONSTRAINT "SearchableListing_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES "Listing"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "SavedSpace" ADD CONSTRAINT "SavedSpace_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "SavedSpace" ADD CONSTRAINT "SavedSpace_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES "Listing"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- Index-only scans skip the table only for pages that vacuum has marked all-visible.
ALTER TABLE "SearchableListing" SET (
  autovacuum_vacuum_scale_factor = 0.002,
  autovacuum_vacuum_insert_scale_factor = 0.01
);

-- Sets bit n for the nth value of the enum.
CREATE FUNCTION to_bit_mask(enum_values anyarray) RETURNS integer LANGUAGE sql STABLE AS $$
  SELECT coalesce(bit_or(1 << (array_position(enum_range(enum_value), enum_value) - 1)), 0)
  FROM unnest(enum_values) enum_value
$$;

-- The one definition of which listings search returns.
CREATE FUNCTION refresh_searchable_listings(listing_ids uuid[]) RETURNS void LANGUAGE sql AS $$
  DELETE FROM "SearchableListing" WHERE "listingId" = ANY(listing_ids);

  INSERT INTO "SearchableListing" (
    "listingId", x, y, location, "monthlyPriceCents", "spaceType", "accessType",
    "climateControlled", "featureMask", "itemMask", "areaSqFt", "sizeClass",
    "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt"
  )
  SELECT l.id, mercator.x, mercator.y, point(mercator.x, mercator.y), l."monthlyPriceCents",
         l."spaceType", l."accessType", l."climateControlled",
         to_bit_mask(l.features), to_bit_mask(l."allowedItems"),
         l."areaSqFt", least(floor(l."areaSqFt" / 50), 12),
         l."widthFt", l."lengthFt", l."heightFt", l."entranceWidthFt", l."entranceHeightFt"
  FROM "Listing" l
  JOIN "User" host ON host.id = l."hostId",
  LATERAL (SELECT l."approxLng" AS x, degrees(asinh(tand(l."approxLat"))) AS y) mercator
  WHERE l.id = ANY(listing_ids)
    AND l.status = 'active' AND l."takenSpotCount" < l."spotCount" AND host.status = 'active';
$$;

CREATE FUNCTION refresh_changed_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_searchable_listings(ARRAY(SELECT id FROM changed_listings));
  RETURN NULL;
END
$$;

CREATE TRIGGER "Listing_insert_refreshes_search" AFTER INSERT ON "Listing"
REFERENCING NEW TABLE AS changed_listings
FOR EACH STATEMENT EXECUTE FUNCTION refresh_changed_listings();

CREATE TRIGGER "Listing_update_refreshes_search" AFTER UPDATE ON "Listing"
REFERENCING NEW TABLE AS changed_listings
FOR EACH STATEMENT EXECUTE FUNCTION refresh_changed_listings();

-- The lock waits for any listing write that read the host's earlier status.
CREATE FUNCTION refresh_host_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_searchable_listings(
    ARRAY(SELECT id FROM "Listing" WHERE "hostId" = NEW.id ORDER BY id FOR NO KEY UPDATE)
  );
  RETURN NULL;
END
$$;

CREATE TRIGGER "User_status_refreshes_search" AFTER UPDATE OF status ON "User"
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION refresh_host_listings();
