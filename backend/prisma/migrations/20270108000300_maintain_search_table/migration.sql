-- Prisma's schema cannot express INCLUDE, so these indexes are rebuilt with it.
DROP INDEX "SearchableListing_position_idx";
DROP INDEX "SearchableListing_price_idx";
DROP INDEX "SearchableListing_attributes_idx";

CREATE INDEX "SearchableListing_position_idx" ON "SearchableListing"("sizeClass" DESC, "x", "y", "monthlyPriceCents", "areaSqFt")
  INCLUDE ("listingId", "spaceType", "accessType", "featureMask", "itemMask", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

CREATE INDEX "SearchableListing_price_idx" ON "SearchableListing"("sizeClass" DESC, "spaceType", "monthlyPriceCents", "listingId", "x", "y", "areaSqFt")
  INCLUDE ("accessType", "featureMask", "itemMask", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

CREATE INDEX "SearchableListing_attributes_idx" ON "SearchableListing"("spaceType", "accessType", "climateControlled", "featureMask", "x", "y", "monthlyPriceCents", "areaSqFt")
  INCLUDE ("listingId", "itemMask", "sizeClass", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt");

-- An expression index, because Prisma cannot describe a GiST index with INCLUDE columns and would drop it.
CREATE INDEX "SearchableListing_point_idx" ON "SearchableListing" USING GIST (point(x, y))
  INCLUDE ("listingId", "x", "y", "monthlyPriceCents", "spaceType", "accessType", "featureMask", "itemMask", "areaSqFt", "sizeClass", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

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
    "listingId", x, y, "monthlyPriceCents", "spaceType", "accessType",
    "climateControlled", "featureMask", "itemMask", "areaSqFt", "sizeClass",
    "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt"
  )
  SELECT l.id, l."approxLng", degrees(asinh(tand(l."approxLat"))), l."monthlyPriceCents",
         l."spaceType", l."accessType", l."climateControlled",
         to_bit_mask(l.features), to_bit_mask(l."allowedItems"),
         l."areaSqFt", least(floor(l."areaSqFt" / 50), 12),
         l."widthFt", l."lengthFt", l."heightFt", l."entranceWidthFt", l."entranceHeightFt"
  FROM "Listing" l
  JOIN "User" host ON host.id = l."hostId"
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

CREATE FUNCTION copy_listing_covers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Listing" l SET "coverPhotoId" = photo.id, "coverBlurhash" = photo.blurhash
  FROM changed_photos changed
  LEFT JOIN "ListingPhoto" cover ON cover."listingId" = changed."listingId" AND cover.position = 0
  LEFT JOIN "Photo" photo ON photo.id = cover."photoId"
  WHERE changed.position = 0 AND l.id = changed."listingId"
    AND l."coverPhotoId" IS DISTINCT FROM photo.id;
  RETURN NULL;
END
$$;

-- A listing's photos are replaced as a whole and never updated.
CREATE TRIGGER "ListingPhoto_insert_copies_cover" AFTER INSERT ON "ListingPhoto"
REFERENCING NEW TABLE AS changed_photos
FOR EACH STATEMENT EXECUTE FUNCTION copy_listing_covers();

CREATE TRIGGER "ListingPhoto_delete_copies_cover" AFTER DELETE ON "ListingPhoto"
REFERENCING OLD TABLE AS changed_photos
FOR EACH STATEMENT EXECUTE FUNCTION copy_listing_covers();
