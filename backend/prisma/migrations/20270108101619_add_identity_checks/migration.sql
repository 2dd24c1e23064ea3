-- CreateEnum
CREATE TYPE "IdentityCheckStatus" AS ENUM ('in_progress', 'in_review', 'verified', 'rejected', 'abandoned');

-- CreateEnum
CREATE TYPE "IdentityDocumentType" AS ENUM ('license', 'passport');

-- CreateEnum
CREATE TYPE "DocumentReadingStatus" AS ENUM ('pending', 'read', 'unreadable', 'skipped', 'transcribed');

-- CreateEnum
CREATE TYPE "IdentityImageKind" AS ENUM ('front', 'back', 'photo_page', 'selfie');

-- AlterTable
ALTER TABLE "Session" ADD COLUMN     "pendingEmail" TEXT,
ADD COLUMN     "pendingPhone" TEXT,
ADD COLUMN     "steppedUpAt" TIMESTAMPTZ(3);

-- CreateTable
CREATE TABLE "IdentityCheck" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "status" "IdentityCheckStatus" NOT NULL DEFAULT 'in_progress',
    "linkTokenHash" TEXT NOT NULL,
    "browserTokenHash" TEXT,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,
    "consentedAt" TIMESTAMPTZ(3),
    "documentType" "IdentityDocumentType",
    "readingStatus" "DocumentReadingStatus",
    "readingAttemptCount" INTEGER NOT NULL DEFAULT 0,
    "readingRetryAt" TIMESTAMPTZ(3),
    "encryptedFields" BYTEA,
    "documentHash" TEXT,
    "rejectionReason" TEXT,
    "rejectionNote" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "submittedAt" TIMESTAMPTZ(3),
    "decidedAt" TIMESTAMPTZ(3),
    "deleteImagesAt" TIMESTAMPTZ(3),

    CONSTRAINT "IdentityCheck_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "IdentityImage" (
    "id" UUID NOT NULL,
    "checkId" UUID NOT NULL,
    "kind" "IdentityImageKind" NOT NULL,

    CONSTRAINT "IdentityImage_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "BannedIdentifier" (
    "hash" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "BannedIdentifier_pkey" PRIMARY KEY ("hash")
);

-- CreateIndex
CREATE UNIQUE INDEX "IdentityCheck_linkTokenHash_key" ON "IdentityCheck"("linkTokenHash");

-- CreateIndex
CREATE INDEX "IdentityCheck_userId_createdAt_idx" ON "IdentityCheck"("userId", "createdAt");

-- CreateIndex
CREATE INDEX "IdentityCheck_status_submittedAt_id_idx" ON "IdentityCheck"("status", "submittedAt", "id");

-- CreateIndex
CREATE INDEX "IdentityCheck_documentHash_idx" ON "IdentityCheck"("documentHash");

-- CreateIndex
CREATE INDEX "IdentityCheck_deleteImagesAt_idx" ON "IdentityCheck"("deleteImagesAt");

-- CreateIndex
CREATE UNIQUE INDEX "IdentityImage_checkId_kind_key" ON "IdentityImage"("checkId", "kind");

-- AddForeignKey
ALTER TABLE "IdentityCheck" ADD CONSTRAINT "IdentityCheck_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "IdentityImage" ADD CONSTRAINT "IdentityImage_checkId_fkey" FOREIGN KEY ("checkId") REFERENCES "IdentityCheck"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "IdentityCheck" ADD CONSTRAINT "IdentityCheck_rejection_has_reason"
  CHECK (("status" = 'rejected') = ("rejectionReason" IS NOT NULL));
