CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- CreateEnum
CREATE TYPE "ClaimMessageKind" AS ENUM ('question', 'answer');

-- CreateEnum
CREATE TYPE "ReportOutcome" AS ENUM ('no_violation', 'member_warned', 'listing_taken_down', 'member_suspended');

-- CreateEnum
CREATE TYPE "StaffRole" AS ENUM ('agent', 'admin');

-- DropIndex
DROP INDEX "Claim_filerId_idx";

-- DropIndex
DROP INDEX "Claim_status_createdAt_id_idx";

-- DropIndex
DROP INDEX "Report_targetId_idx";

-- DropIndex
DROP INDEX "SearchableListing_attributes_idx";

-- DropIndex
DROP INDEX "SearchableListing_location_idx";

-- DropIndex
DROP INDEX "SearchableListing_position_idx";

-- DropIndex
DROP INDEX "SearchableListing_price_idx";

-- AlterTable
ALTER TABLE "Claim" ADD COLUMN     "approvedCents" INTEGER,
ADD COLUMN     "decidedAt" TIMESTAMPTZ(3),
ADD COLUMN     "decisionReason" TEXT,
ADD COLUMN     "isAwaitingAnswer" BOOLEAN NOT NULL DEFAULT false;

-- AlterTable
ALTER TABLE "Listing" ADD COLUMN     "takedownLat" DOUBLE PRECISION,
ADD COLUMN     "takedownLng" DOUBLE PRECISION,
ADD COLUMN     "takedownReason" TEXT;

-- AlterTable
ALTER TABLE "Report" ADD COLUMN     "closeReason" TEXT,
ADD COLUMN     "closedAt" TIMESTAMPTZ(3),
ADD COLUMN     "details" TEXT NOT NULL DEFAULT '',
ADD COLUMN     "outcome" "ReportOutcome",
ADD COLUMN     "subjectId" UUID NOT NULL;

-- CreateTable
CREATE TABLE "ClaimMessage" (
    "id" SERIAL NOT NULL,
    "claimId" UUID NOT NULL,
    "kind" "ClaimMessageKind" NOT NULL,
    "text" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "ClaimMessage_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ClaimPhoto" (
    "id" SERIAL NOT NULL,
    "claimId" UUID NOT NULL,
    "messageId" INTEGER,
    "photoId" UUID NOT NULL,

    CONSTRAINT "ClaimPhoto_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "PendingLedgerLine" (
    "id" BIGSERIAL NOT NULL,
    "date" DATE NOT NULL,
    "kind" "LedgerEntryKind" NOT NULL,
    "account" "LedgerAccount" NOT NULL,
    "amountCents" INTEGER NOT NULL,

    CONSTRAINT "PendingLedgerLine_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "LedgerDailyTotal" (
    "date" DATE NOT NULL,
    "kind" "LedgerEntryKind" NOT NULL,
    "account" "LedgerAccount" NOT NULL,
    "amountCents" BIGINT NOT NULL,

    CONSTRAINT "LedgerDailyTotal_pkey" PRIMARY KEY ("date","kind","account")
);

-- CreateTable
CREATE TABLE "StaffMember" (
    "id" UUID NOT NULL,
    "email" TEXT NOT NULL,
    "name" TEXT NOT NULL,
    "role" "StaffRole" NOT NULL,
    "isActive" BOOLEAN NOT NULL DEFAULT true,
    "encryptedTotpSecret" BYTEA NOT NULL,
    "lastTotpStep" INTEGER NOT NULL DEFAULT 0,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "StaffMember_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "StaffSession" (
    "id" UUID NOT NULL,
    "staffId" UUID NOT NULL,
    "isChallenge" BOOLEAN NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "StaffSession_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "AuditEntry" (
    "id" UUID NOT NULL,
    "staffId" UUID,
    "action" TEXT NOT NULL,
    "targetId" UUID NOT NULL,
    "userId" UUID,
    "reason" TEXT,
    "details" JSONB NOT NULL DEFAULT '{}',
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "AuditEntry_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "StaffNote" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "staffId" UUID NOT NULL,
    "text" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "StaffNote_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "ClaimMessage_claimId_idx" ON "ClaimMessage"("claimId");

-- CreateIndex
CREATE INDEX "ClaimPhoto_claimId_idx" ON "ClaimPhoto"("claimId");

-- CreateIndex
CREATE INDEX "ClaimPhoto_photoId_idx" ON "ClaimPhoto"("photoId");

-- CreateIndex
CREATE UNIQUE INDEX "StaffMember_email_key" ON "StaffMember"("email");

-- CreateIndex
CREATE INDEX "StaffSession_staffId_idx" ON "StaffSession"("staffId");

-- CreateIndex
CREATE INDEX "StaffSession_expiresAt_idx" ON "StaffSession"("expiresAt");

-- CreateIndex
CREATE INDEX "AuditEntry_createdAt_id_idx" ON "AuditEntry"("createdAt", "id");

-- CreateIndex
CREATE INDEX "AuditEntry_staffId_createdAt_id_idx" ON "AuditEntry"("staffId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "AuditEntry_action_createdAt_id_idx" ON "AuditEntry"("action", "createdAt", "id");

-- CreateIndex
CREATE INDEX "AuditEntry_userId_createdAt_id_idx" ON "AuditEntry"("userId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "AuditEntry_targetId_idx" ON "AuditEntry"("targetId");

-- CreateIndex
CREATE INDEX "AuditEntry_reason_idx" ON "AuditEntry" USING GIN ("reason" gin_trgm_ops);

-- CreateIndex
CREATE INDEX "StaffNote_userId_createdAt_id_idx" ON "StaffNote"("userId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Booking_createdAt_id_idx" ON "Booking"("createdAt", "id");

-- CreateIndex
CREATE INDEX "Booking_status_createdAt_id_idx" ON "Booking"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Claim_filerId_createdAt_id_idx" ON "Claim"("filerId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Claim_isAwaitingAnswer_createdAt_id_idx" ON "Claim"("isAwaitingAnswer", "createdAt", "id") WHERE ("decidedAt" IS NULL);

-- CreateIndex
CREATE INDEX "Claim_decidedAt_id_idx" ON "Claim"("decidedAt", "id");

-- CreateIndex
CREATE INDEX "Claim_createdAt_id_idx" ON "Claim"("createdAt", "id");

-- CreateIndex
CREATE INDEX "Listing_createdAt_id_idx" ON "Listing"("createdAt", "id");

-- CreateIndex
CREATE INDEX "Listing_status_createdAt_id_idx" ON "Listing"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Listing_title_idx" ON "Listing" USING GIN ("title" gin_trgm_ops);

-- CreateIndex
CREATE INDEX "Listing_address_idx" ON "Listing" USING GIN ("address" gin_trgm_ops);

-- CreateIndex
CREATE INDEX "Report_subjectId_createdAt_id_idx" ON "Report"("subjectId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Report_closedAt_id_idx" ON "Report"("closedAt", "id");

-- CreateIndex
CREATE INDEX "Report_createdAt_id_idx" ON "Report"("createdAt", "id");

-- CreateIndex
CREATE UNIQUE INDEX "Report_one_open_per_reporter" ON "Report"("targetId", "reporterId") WHERE ("closedAt" IS NULL);

-- CreateIndex
CREATE INDEX "SearchableListing_location_idx" ON "SearchableListing" USING GIST ("location");

-- CreateIndex
CREATE INDEX "SearchableListing_position_idx" ON "SearchableListing"("sizeClass" DESC, "x", "y", "monthlyPriceCents", "areaSqFt");

-- CreateIndex
CREATE INDEX "SearchableListing_price_idx" ON "SearchableListing"("sizeClass" DESC, "spaceType", "monthlyPriceCents", "listingId", "x", "y", "areaSqFt");

-- CreateIndex
CREATE INDEX "SearchableListing_attributes_idx" ON "SearchableListing"("spaceType", "accessType", "climateControlled", "featureMask", "x", "y", "monthlyPriceCents", "areaSqFt");

-- CreateIndex
CREATE INDEX "User_createdAt_id_idx" ON "User"("createdAt", "id");

-- CreateIndex
CREATE INDEX "User_status_createdAt_id_idx" ON "User"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "User_displayName_idx" ON "User" USING GIN ("displayName" gin_trgm_ops);

-- CreateIndex
CREATE INDEX "User_email_idx" ON "User" USING GIN ("email" gin_trgm_ops);

-- AddForeignKey
ALTER TABLE "ClaimMessage" ADD CONSTRAINT "ClaimMessage_claimId_fkey" FOREIGN KEY ("claimId") REFERENCES "Claim"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ClaimPhoto" ADD CONSTRAINT "ClaimPhoto_claimId_fkey" FOREIGN KEY ("claimId") REFERENCES "Claim"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ClaimPhoto" ADD CONSTRAINT "ClaimPhoto_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES "ClaimMessage"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ClaimPhoto" ADD CONSTRAINT "ClaimPhoto_photoId_fkey" FOREIGN KEY ("photoId") REFERENCES "Photo"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Report" ADD CONSTRAINT "Report_subjectId_fkey" FOREIGN KEY ("subjectId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "StaffSession" ADD CONSTRAINT "StaffSession_staffId_fkey" FOREIGN KEY ("staffId") REFERENCES "StaffMember"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "AuditEntry" ADD CONSTRAINT "AuditEntry_staffId_fkey" FOREIGN KEY ("staffId") REFERENCES "StaffMember"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "StaffNote" ADD CONSTRAINT "StaffNote_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "StaffNote" ADD CONSTRAINT "StaffNote_staffId_fkey" FOREIGN KEY ("staffId") REFERENCES "StaffMember"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "Listing" ADD CONSTRAINT "Listing_taken_down_is_not_active"
  CHECK ("takedownReason" IS NULL OR status <> 'active');

ALTER TABLE "Claim"
  ADD CONSTRAINT "Claim_approved_within_amount" CHECK ("approvedCents" BETWEEN 1 AND "amountCents"),
  ADD CONSTRAINT "Claim_approved_has_amount" CHECK ((status = 'approved') = ("approvedCents" IS NOT NULL)),
  ADD CONSTRAINT "Claim_decided_has_time" CHECK ((status IN ('approved', 'denied')) = ("decidedAt" IS NOT NULL));

ALTER FUNCTION reject_ledger_change RENAME TO reject_append_only_change;

CREATE TRIGGER "AuditEntry_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "AuditEntry"
  FOR EACH STATEMENT EXECUTE FUNCTION reject_append_only_change();

CREATE FUNCTION copy_pending_ledger_lines() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO "PendingLedgerLine" (date, kind, account, "amountCents")
  SELECT (entry."createdAt" AT TIME ZONE 'UTC')::date, entry.kind, NEW.account, NEW."amountCents"
  FROM "LedgerEntry" AS entry WHERE entry.id = NEW."entryId";
  RETURN NULL;
END $$;

CREATE TRIGGER "LedgerLine_feeds_totals" AFTER INSERT ON "LedgerLine"
  FOR EACH ROW EXECUTE FUNCTION copy_pending_ledger_lines();
