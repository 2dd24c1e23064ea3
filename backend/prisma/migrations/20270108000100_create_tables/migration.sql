CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- CreateSchema
CREATE SCHEMA IF NOT EXISTS "public";

-- CreateEnum
CREATE TYPE "UserStatus" AS ENUM ('active', 'suspended', 'deleted');

-- CreateEnum
CREATE TYPE "BookingStatus" AS ENUM ('requested', 'approved', 'declined', 'active', 'ending', 'completed', 'cancelled', 'expired');

-- CreateEnum
CREATE TYPE "BookingActor" AS ENUM ('renter', 'host', 'system');

-- CreateEnum
CREATE TYPE "HandoverKind" AS ENUM ('move_in', 'move_out');

-- CreateEnum
CREATE TYPE "ClaimKind" AS ENUM ('host_guarantee', 'renter_protection');

-- CreateEnum
CREATE TYPE "ClaimStatus" AS ENUM ('open', 'reviewing', 'approved', 'denied');

-- CreateEnum
CREATE TYPE "ClaimMessageKind" AS ENUM ('question', 'answer');

-- CreateEnum
CREATE TYPE "PayoutAccountStatus" AS ENUM ('pending', 'ready');

-- CreateEnum
CREATE TYPE "GatewaySetupKind" AS ENUM ('card', 'payout_account');

-- CreateEnum
CREATE TYPE "IdentityCheckStatus" AS ENUM ('in_progress', 'in_review', 'verified', 'rejected', 'abandoned');

-- CreateEnum
CREATE TYPE "IdentityDocumentType" AS ENUM ('license', 'passport');

-- CreateEnum
CREATE TYPE "DocumentReadingStatus" AS ENUM ('pending', 'read', 'unreadable', 'skipped', 'transcribed');

-- CreateEnum
CREATE TYPE "IdentityImageKind" AS ENUM ('front', 'back', 'photo_page', 'selfie');

-- CreateEnum
CREATE TYPE "LedgerEntryKind" AS ENUM ('charge', 'cancellation', 'goodwill_refund', 'refund', 'refund_superseded', 'chargeback', 'claim', 'transfer');

-- CreateEnum
CREATE TYPE "LedgerAccount" AS ENUM ('gateway_balance', 'payouts_payable', 'refunds_payable', 'fee_revenue', 'protection_revenue', 'chargeback_expense', 'claim_expense', 'goodwill_expense');

-- CreateEnum
CREATE TYPE "SpaceType" AS ENUM ('garage', 'driveway', 'parking', 'outdoor_lot', 'basement', 'closet', 'shed', 'warehouse', 'room');

-- CreateEnum
CREATE TYPE "AccessType" AS ENUM ('anytime', 'scheduled', 'by_appointment');

-- CreateEnum
CREATE TYPE "AccessMethod" AS ENUM ('key', 'code', 'host_present', 'open');

-- CreateEnum
CREATE TYPE "SpaceFeature" AS ENUM ('covered', 'lockable', 'camera', 'power', 'step_free');

-- CreateEnum
CREATE TYPE "ItemCategory" AS ENUM ('vehicle', 'boat', 'rv', 'furniture', 'boxes', 'business_goods', 'other');

-- CreateEnum
CREATE TYPE "VehicleCondition" AS ENUM ('registered', 'insured', 'no_leaks', 'on_trailer');

-- CreateEnum
CREATE TYPE "ListingStatus" AS ENUM ('draft', 'active', 'paused', 'deleted');

-- CreateEnum
CREATE TYPE "NotificationTopic" AS ENUM ('bookings', 'payments', 'messages', 'reviews', 'claims', 'account');

-- CreateEnum
CREATE TYPE "PaymentStatus" AS ENUM ('pending', 'succeeded', 'failed', 'refunded');

-- CreateEnum
CREATE TYPE "RefundStatus" AS ENUM ('pending', 'succeeded', 'superseded');

-- CreateEnum
CREATE TYPE "PayoutStatus" AS ENUM ('scheduled', 'paid', 'failed', 'cancelled');

-- CreateEnum
CREATE TYPE "PhotoPurpose" AS ENUM ('listing', 'profile', 'item', 'message', 'handover', 'claim');

-- CreateEnum
CREATE TYPE "PlacePrecision" AS ENUM ('street', 'neighborhood', 'zip', 'town');

-- CreateEnum
CREATE TYPE "ReportTargetType" AS ENUM ('user', 'listing', 'message');

-- CreateEnum
CREATE TYPE "ReportStatus" AS ENUM ('open', 'closed');

-- CreateEnum
CREATE TYPE "ReportOutcome" AS ENUM ('no_violation', 'member_warned', 'listing_taken_down', 'member_suspended');

-- CreateEnum
CREATE TYPE "StaffRole" AS ENUM ('agent', 'admin');

-- CreateTable
CREATE TABLE "User" (
    "id" UUID NOT NULL,
    "authSubject" TEXT NOT NULL,
    "email" TEXT,
    "phone" TEXT,
    "displayName" TEXT NOT NULL DEFAULT '',
    "city" TEXT NOT NULL DEFAULT '',
    "bio" TEXT,
    "photoId" UUID,
    "idVerified" BOOLEAN NOT NULL DEFAULT false,
    "phoneVerified" BOOLEAN NOT NULL DEFAULT false,
    "rating" DOUBLE PRECISION,
    "reviewCount" INTEGER NOT NULL DEFAULT 0,
    "termsAcceptedAt" TIMESTAMPTZ(3),
    "termsVersion" INTEGER,
    "status" "UserStatus" NOT NULL DEFAULT 'active',
    "suspensionReason" TEXT,
    "retentionCheckAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "User_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Session" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "deviceName" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "lastUsedAt" TIMESTAMPTZ(3) NOT NULL,
    "steppedUpAt" TIMESTAMPTZ(3),
    "pendingPhone" TEXT,
    "pendingEmail" TEXT,

    CONSTRAINT "Session_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "OneTimeCode" (
    "scopeHash" TEXT NOT NULL,
    "codeHash" TEXT NOT NULL,
    "attemptCount" INTEGER NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "OneTimeCode_pkey" PRIMARY KEY ("scopeHash")
);

-- CreateTable
CREATE TABLE "ProtectionPlan" (
    "id" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "coverageCents" INTEGER NOT NULL,
    "monthlyCostCents" INTEGER NOT NULL,

    CONSTRAINT "ProtectionPlan_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Booking" (
    "id" UUID NOT NULL,
    "listingId" UUID NOT NULL,
    "renterId" UUID NOT NULL,
    "hostId" UUID NOT NULL,
    "conversationId" UUID NOT NULL,
    "status" "BookingStatus" NOT NULL,
    "startDate" DATE NOT NULL,
    "endDate" DATE,
    "paidThroughDate" DATE,
    "paymentFailureReason" TEXT,
    "closeEvent" TEXT,
    "closedBy" "BookingActor",
    "closeReason" TEXT,
    "completedAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "itemCategory" "ItemCategory" NOT NULL,
    "itemDescription" TEXT NOT NULL,
    "itemValueCents" INTEGER NOT NULL,
    "itemLengthFt" DOUBLE PRECISION,
    "itemWidthFt" DOUBLE PRECISION,
    "itemHeightFt" DOUBLE PRECISION,
    "itemAreaSqFt" DOUBLE PRECISION,
    "remindAt" TIMESTAMPTZ(3),
    "expiresAt" TIMESTAMPTZ(3),
    "renewalNoticeAt" TIMESTAMPTZ(3),
    "nextChargeAt" TIMESTAMPTZ(3),
    "completesAt" TIMESTAMPTZ(3),
    "listingTitle" TEXT NOT NULL,
    "monthlyPriceCents" INTEGER NOT NULL,
    "renterFeeCents" INTEGER NOT NULL,
    "planId" UUID,
    "planName" TEXT,
    "planCostCents" INTEGER NOT NULL DEFAULT 0,
    "planCoverageCents" INTEGER NOT NULL DEFAULT 0,
    "address" TEXT NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "timeZone" TEXT NOT NULL,
    "vehicleConditions" "VehicleCondition"[] DEFAULT ARRAY[]::"VehicleCondition"[],
    "houseRules" TEXT NOT NULL DEFAULT '',
    "space" JSONB NOT NULL DEFAULT '{}',
    "access" JSONB NOT NULL DEFAULT '{}',

    CONSTRAINT "Booking_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "BookingItemPhoto" (
    "bookingId" UUID NOT NULL,
    "photoId" UUID NOT NULL,
    "position" INTEGER NOT NULL,

    CONSTRAINT "BookingItemPhoto_pkey" PRIMARY KEY ("bookingId","position")
);

-- CreateTable
CREATE TABLE "BookingEvent" (
    "id" SERIAL NOT NULL,
    "bookingId" UUID NOT NULL,
    "event" TEXT NOT NULL,
    "actor" "BookingActor" NOT NULL,
    "reason" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "BookingEvent_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Handover" (
    "id" UUID NOT NULL,
    "bookingId" UUID NOT NULL,
    "authorId" UUID NOT NULL,
    "kind" "HandoverKind" NOT NULL,
    "note" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "confirmedAt" TIMESTAMPTZ(3),

    CONSTRAINT "Handover_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "HandoverPhoto" (
    "handoverId" UUID NOT NULL,
    "photoId" UUID NOT NULL,
    "position" INTEGER NOT NULL,

    CONSTRAINT "HandoverPhoto_pkey" PRIMARY KEY ("handoverId","position")
);

-- CreateTable
CREATE TABLE "Claim" (
    "id" UUID NOT NULL,
    "bookingId" UUID NOT NULL,
    "filerId" UUID NOT NULL,
    "kind" "ClaimKind" NOT NULL,
    "description" TEXT NOT NULL,
    "amountCents" INTEGER NOT NULL,
    "status" "ClaimStatus" NOT NULL DEFAULT 'open',
    "isAwaitingAnswer" BOOLEAN NOT NULL DEFAULT false,
    "approvedCents" INTEGER,
    "decisionReason" TEXT,
    "decidedAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Claim_pkey" PRIMARY KEY ("id")
);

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
CREATE TABLE "PaymentMethod" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "providerRef" TEXT NOT NULL,
    "brand" TEXT NOT NULL,
    "last4" TEXT NOT NULL,
    "expiryMonth" INTEGER NOT NULL,
    "expiryYear" INTEGER NOT NULL,
    "isDefault" BOOLEAN NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "PaymentMethod_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "PayoutAccount" (
    "userId" UUID NOT NULL,
    "status" "PayoutAccountStatus" NOT NULL,
    "providerRef" TEXT,
    "bankName" TEXT,
    "last4" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "PayoutAccount_pkey" PRIMARY KEY ("userId")
);

-- CreateTable
CREATE TABLE "GatewaySetup" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "kind" "GatewaySetupKind" NOT NULL,
    "providerRef" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "GatewaySetup_pkey" PRIMARY KEY ("id")
);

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

-- CreateTable
CREATE TABLE "RateLimitWindow" (
    "keyHash" TEXT NOT NULL,
    "hitCount" INTEGER NOT NULL,
    "endsAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "RateLimitWindow_pkey" PRIMARY KEY ("keyHash")
);

-- CreateTable
CREATE TABLE "IdempotentRequest" (
    "scopeHash" TEXT NOT NULL,
    "userId" UUID NOT NULL,
    "outcome" BYTEA,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "IdempotentRequest_pkey" PRIMARY KEY ("scopeHash")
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
CREATE TABLE "LedgerEntry" (
    "id" BIGSERIAL NOT NULL,
    "kind" "LedgerEntryKind" NOT NULL,
    "sourceId" UUID NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "LedgerEntry_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "LedgerLine" (
    "entryId" BIGINT NOT NULL,
    "account" "LedgerAccount" NOT NULL,
    "amountCents" INTEGER NOT NULL,

    CONSTRAINT "LedgerLine_pkey" PRIMARY KEY ("entryId","account")
);

-- CreateTable
CREATE TABLE "Listing" (
    "id" UUID NOT NULL,
    "hostId" UUID NOT NULL,
    "status" "ListingStatus" NOT NULL DEFAULT 'draft',
    "title" TEXT,
    "description" TEXT NOT NULL DEFAULT '',
    "spaceType" "SpaceType",
    "widthFt" DOUBLE PRECISION,
    "lengthFt" DOUBLE PRECISION,
    "heightFt" DOUBLE PRECISION,
    "areaSqFt" DOUBLE PRECISION,
    "entranceWidthFt" DOUBLE PRECISION,
    "entranceHeightFt" DOUBLE PRECISION,
    "spotCount" INTEGER NOT NULL DEFAULT 1,
    "takenSpotCount" INTEGER NOT NULL DEFAULT 0,
    "monthlyPriceCents" INTEGER,
    "currency" TEXT NOT NULL DEFAULT 'USD',
    "address" TEXT,
    "lat" DOUBLE PRECISION,
    "lng" DOUBLE PRECISION,
    "approxLat" DOUBLE PRECISION,
    "approxLng" DOUBLE PRECISION,
    "locality" TEXT,
    "timeZone" TEXT,
    "accessType" "AccessType",
    "accessMethod" "AccessMethod",
    "accessHours" JSONB NOT NULL DEFAULT '[]',
    "accessNotes" TEXT NOT NULL DEFAULT '',
    "accessInstructions" TEXT NOT NULL DEFAULT '',
    "allowedItems" "ItemCategory"[] DEFAULT ARRAY[]::"ItemCategory"[],
    "vehicleConditions" "VehicleCondition"[] DEFAULT ARRAY[]::"VehicleCondition"[],
    "houseRules" TEXT NOT NULL DEFAULT '',
    "features" "SpaceFeature"[] DEFAULT ARRAY[]::"SpaceFeature"[],
    "climateControlled" BOOLEAN NOT NULL DEFAULT false,
    "takedownReason" TEXT,
    "takedownLat" DOUBLE PRECISION,
    "takedownLng" DOUBLE PRECISION,
    "coverPhotoId" UUID,
    "coverBlurhash" TEXT,
    "rating" DOUBLE PRECISION,
    "reviewCount" INTEGER NOT NULL DEFAULT 0,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Listing_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ListingPhoto" (
    "id" UUID NOT NULL,
    "listingId" UUID NOT NULL,
    "photoId" UUID NOT NULL,
    "position" INTEGER NOT NULL,

    CONSTRAINT "ListingPhoto_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "PublicPoint" (
    "id" SERIAL NOT NULL,
    "hostId" UUID NOT NULL,
    "originLat" DOUBLE PRECISION NOT NULL,
    "originLng" DOUBLE PRECISION NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "PublicPoint_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Conversation" (
    "id" UUID NOT NULL,
    "listingId" UUID NOT NULL,
    "renterId" UUID NOT NULL,
    "hostId" UUID NOT NULL,
    "bookingId" UUID,
    "lastMessageId" UUID,
    "lastMessageAt" TIMESTAMPTZ(3),
    "lastSequence" INTEGER NOT NULL DEFAULT 0,

    CONSTRAINT "Conversation_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ConversationParticipant" (
    "id" UUID NOT NULL,
    "conversationId" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "lastMessageAt" TIMESTAMPTZ(3),
    "readSequence" INTEGER NOT NULL DEFAULT 0,
    "unreadCount" INTEGER NOT NULL DEFAULT 0,
    "mailedSequence" INTEGER NOT NULL DEFAULT 0,
    "mailDueAt" TIMESTAMPTZ(3),

    CONSTRAINT "ConversationParticipant_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Message" (
    "id" UUID NOT NULL,
    "conversationId" UUID NOT NULL,
    "sequence" INTEGER NOT NULL,
    "senderId" UUID,
    "clientId" TEXT,
    "bookingStatus" "BookingStatus",
    "body" TEXT NOT NULL,
    "photoId" UUID,
    "sentAt" TIMESTAMPTZ(3) NOT NULL,
    "readAt" TIMESTAMPTZ(3),

    CONSTRAINT "Message_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Reaction" (
    "messageId" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "emoji" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Reaction_pkey" PRIMARY KEY ("messageId","userId")
);

-- CreateTable
CREATE TABLE "Block" (
    "id" UUID NOT NULL,
    "blockerId" UUID NOT NULL,
    "blockedId" UUID NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Block_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Notification" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "topic" "NotificationTopic" NOT NULL,
    "title" TEXT NOT NULL,
    "body" TEXT NOT NULL,
    "path" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "readAt" TIMESTAMPTZ(3),
    "deliveryDueAt" TIMESTAMPTZ(3),

    CONSTRAINT "Notification_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "NotificationPreference" (
    "userId" UUID NOT NULL,
    "topic" "NotificationTopic" NOT NULL,
    "banner" BOOLEAN NOT NULL DEFAULT true,
    "email" BOOLEAN NOT NULL DEFAULT true,
    "sms" BOOLEAN NOT NULL DEFAULT true,

    CONSTRAINT "NotificationPreference_pkey" PRIMARY KEY ("userId","topic")
);

-- CreateTable
CREATE TABLE "Payment" (
    "id" UUID NOT NULL,
    "bookingId" UUID NOT NULL,
    "amountCents" INTEGER NOT NULL,
    "periodStart" DATE NOT NULL,
    "status" "PaymentStatus" NOT NULL,
    "providerRef" TEXT,
    "attempt" INTEGER NOT NULL,
    "cardRef" TEXT,
    "cardBrand" TEXT,
    "cardLast4" TEXT,
    "failureReason" TEXT,
    "nextCallAt" TIMESTAMPTZ(3),
    "settledAt" TIMESTAMPTZ(3),
    "chargedBackAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Payment_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Refund" (
    "id" UUID NOT NULL,
    "paymentId" UUID NOT NULL,
    "status" "RefundStatus" NOT NULL,
    "providerRef" TEXT,
    "attempt" INTEGER NOT NULL DEFAULT 1,
    "failureReason" TEXT,
    "nextCallAt" TIMESTAMPTZ(3),
    "settledAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Refund_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Payout" (
    "id" UUID NOT NULL,
    "hostId" UUID NOT NULL,
    "bookingId" UUID NOT NULL,
    "paymentId" UUID,
    "claimId" UUID,
    "amountCents" INTEGER NOT NULL,
    "status" "PayoutStatus" NOT NULL,
    "providerRef" TEXT,
    "attempt" INTEGER NOT NULL DEFAULT 1,
    "accountRef" TEXT,
    "failureReason" TEXT,
    "periodStart" DATE,
    "scheduledDate" DATE NOT NULL,
    "paidDate" DATE,
    "nextCallAt" TIMESTAMPTZ(3),
    "paidAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Payout_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Photo" (
    "id" UUID NOT NULL,
    "ownerId" UUID NOT NULL,
    "purpose" "PhotoPurpose" NOT NULL,
    "width" INTEGER NOT NULL,
    "height" INTEGER NOT NULL,
    "blurhash" TEXT NOT NULL,
    "deleteAfter" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Photo_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Place" (
    "label" TEXT NOT NULL,
    "searchKey" TEXT NOT NULL,
    "isAlias" BOOLEAN NOT NULL,
    "precision" "PlacePrecision" NOT NULL,
    "locality" TEXT NOT NULL,
    "regionKeys" TEXT NOT NULL,
    "population" INTEGER NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Place_pkey" PRIMARY KEY ("label","searchKey")
);

-- CreateTable
CREATE TABLE "Address" (
    "streetLabel" TEXT NOT NULL,
    "houseNumber" TEXT NOT NULL,
    "zipCode" TEXT NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Address_pkey" PRIMARY KEY ("streetLabel","houseNumber","zipCode")
);

-- CreateTable
CREATE TABLE "Report" (
    "id" UUID NOT NULL,
    "reporterId" UUID NOT NULL,
    "targetType" "ReportTargetType" NOT NULL,
    "targetId" UUID NOT NULL,
    "subjectId" UUID NOT NULL,
    "reason" TEXT NOT NULL,
    "details" TEXT NOT NULL DEFAULT '',
    "status" "ReportStatus" NOT NULL DEFAULT 'open',
    "outcome" "ReportOutcome",
    "closeReason" TEXT,
    "closedAt" TIMESTAMPTZ(3),
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Report_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Review" (
    "id" UUID NOT NULL,
    "bookingId" UUID NOT NULL,
    "authorId" UUID NOT NULL,
    "subjectId" UUID NOT NULL,
    "listingId" UUID,
    "stars" INTEGER NOT NULL,
    "text" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "publishDueAt" TIMESTAMPTZ(3),
    "publishedAt" TIMESTAMPTZ(3),

    CONSTRAINT "Review_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "SearchableListing" (
    "listingId" UUID NOT NULL,
    "x" DOUBLE PRECISION NOT NULL,
    "y" DOUBLE PRECISION NOT NULL,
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
CREATE UNIQUE INDEX "User_authSubject_key" ON "User"("authSubject");

-- CreateIndex
CREATE UNIQUE INDEX "User_email_key" ON "User"("email");

-- CreateIndex
CREATE UNIQUE INDEX "User_phone_key" ON "User"("phone");

-- CreateIndex
CREATE UNIQUE INDEX "User_photoId_key" ON "User"("photoId");

-- CreateIndex
CREATE INDEX "User_createdAt_id_idx" ON "User"("createdAt", "id");

-- CreateIndex
CREATE INDEX "User_status_createdAt_id_idx" ON "User"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "User_retentionCheckAt_id_idx" ON "User"("retentionCheckAt", "id") WHERE ("retentionCheckAt" IS NOT NULL);

-- CreateIndex
CREATE INDEX "User_displayName_idx" ON "User" USING GIN ("displayName" gin_trgm_ops);

-- CreateIndex
CREATE INDEX "User_email_idx" ON "User" USING GIN ("email" gin_trgm_ops);

-- CreateIndex
CREATE INDEX "Session_userId_idx" ON "Session"("userId");

-- CreateIndex
CREATE INDEX "Session_lastUsedAt_idx" ON "Session"("lastUsedAt");

-- CreateIndex
CREATE INDEX "OneTimeCode_expiresAt_idx" ON "OneTimeCode"("expiresAt");

-- CreateIndex
CREATE UNIQUE INDEX "ProtectionPlan_name_key" ON "ProtectionPlan"("name");

-- CreateIndex
CREATE INDEX "Booking_createdAt_id_idx" ON "Booking"("createdAt", "id");

-- CreateIndex
CREATE INDEX "Booking_status_createdAt_id_idx" ON "Booking"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Booking_renterId_createdAt_id_idx" ON "Booking"("renterId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Booking_hostId_createdAt_id_idx" ON "Booking"("hostId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Booking_listingId_status_idx" ON "Booking"("listingId", "status");

-- CreateIndex
CREATE INDEX "Booking_conversationId_idx" ON "Booking"("conversationId");

-- CreateIndex
CREATE INDEX "Booking_remindAt_id_idx" ON "Booking"("remindAt", "id") WHERE ("remindAt" IS NOT NULL);

-- CreateIndex
CREATE INDEX "Booking_expiresAt_id_idx" ON "Booking"("expiresAt", "id") WHERE ("expiresAt" IS NOT NULL);

-- CreateIndex
CREATE INDEX "Booking_renewalNoticeAt_id_idx" ON "Booking"("renewalNoticeAt", "id") WHERE ("renewalNoticeAt" IS NOT NULL);

-- CreateIndex
CREATE INDEX "Booking_nextChargeAt_id_idx" ON "Booking"("nextChargeAt", "id") WHERE ("nextChargeAt" IS NOT NULL);

-- CreateIndex
CREATE INDEX "Booking_completesAt_id_idx" ON "Booking"("completesAt", "id") WHERE ("completesAt" IS NOT NULL);

-- CreateIndex
CREATE INDEX "BookingItemPhoto_photoId_idx" ON "BookingItemPhoto"("photoId");

-- CreateIndex
CREATE INDEX "BookingEvent_bookingId_idx" ON "BookingEvent"("bookingId");

-- CreateIndex
CREATE INDEX "Handover_authorId_idx" ON "Handover"("authorId");

-- CreateIndex
CREATE UNIQUE INDEX "Handover_bookingId_kind_authorId_key" ON "Handover"("bookingId", "kind", "authorId");

-- CreateIndex
CREATE INDEX "HandoverPhoto_photoId_idx" ON "HandoverPhoto"("photoId");

-- CreateIndex
CREATE INDEX "Claim_bookingId_idx" ON "Claim"("bookingId");

-- CreateIndex
CREATE INDEX "Claim_filerId_createdAt_id_idx" ON "Claim"("filerId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Claim_isAwaitingAnswer_createdAt_id_idx" ON "Claim"("isAwaitingAnswer", "createdAt", "id") WHERE ("decidedAt" IS NULL);

-- CreateIndex
CREATE INDEX "Claim_decidedAt_id_idx" ON "Claim"("decidedAt", "id");

-- CreateIndex
CREATE INDEX "Claim_createdAt_id_idx" ON "Claim"("createdAt", "id");

-- CreateIndex
CREATE INDEX "ClaimMessage_claimId_idx" ON "ClaimMessage"("claimId");

-- CreateIndex
CREATE INDEX "ClaimPhoto_claimId_idx" ON "ClaimPhoto"("claimId");

-- CreateIndex
CREATE INDEX "ClaimPhoto_photoId_idx" ON "ClaimPhoto"("photoId");

-- CreateIndex
CREATE UNIQUE INDEX "PaymentMethod_providerRef_key" ON "PaymentMethod"("providerRef");

-- CreateIndex
CREATE INDEX "PaymentMethod_userId_idx" ON "PaymentMethod"("userId");

-- CreateIndex
CREATE UNIQUE INDEX "GatewaySetup_providerRef_key" ON "GatewaySetup"("providerRef");

-- CreateIndex
CREATE INDEX "GatewaySetup_userId_idx" ON "GatewaySetup"("userId");

-- CreateIndex
CREATE INDEX "GatewaySetup_createdAt_idx" ON "GatewaySetup"("createdAt");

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

-- CreateIndex
CREATE INDEX "RateLimitWindow_endsAt_idx" ON "RateLimitWindow"("endsAt");

-- CreateIndex
CREATE INDEX "IdempotentRequest_userId_idx" ON "IdempotentRequest"("userId");

-- CreateIndex
CREATE INDEX "IdempotentRequest_createdAt_idx" ON "IdempotentRequest"("createdAt");

-- CreateIndex
CREATE UNIQUE INDEX "LedgerEntry_sourceId_kind_key" ON "LedgerEntry"("sourceId", "kind");

-- CreateIndex
CREATE INDEX "Listing_hostId_createdAt_id_idx" ON "Listing"("hostId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Listing_createdAt_id_idx" ON "Listing"("createdAt", "id");

-- CreateIndex
CREATE INDEX "Listing_status_createdAt_id_idx" ON "Listing"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Listing_title_idx" ON "Listing" USING GIN ("title" gin_trgm_ops);

-- CreateIndex
CREATE INDEX "Listing_address_idx" ON "Listing" USING GIN ("address" gin_trgm_ops);

-- CreateIndex
CREATE INDEX "ListingPhoto_photoId_idx" ON "ListingPhoto"("photoId");

-- CreateIndex
CREATE UNIQUE INDEX "ListingPhoto_listingId_position_key" ON "ListingPhoto"("listingId", "position");

-- CreateIndex
CREATE INDEX "PublicPoint_hostId_idx" ON "PublicPoint"("hostId");

-- CreateIndex
CREATE UNIQUE INDEX "Conversation_lastMessageId_key" ON "Conversation"("lastMessageId");

-- CreateIndex
CREATE INDEX "Conversation_renterId_idx" ON "Conversation"("renterId");

-- CreateIndex
CREATE INDEX "Conversation_hostId_idx" ON "Conversation"("hostId");

-- CreateIndex
CREATE INDEX "Conversation_bookingId_idx" ON "Conversation"("bookingId");

-- CreateIndex
CREATE UNIQUE INDEX "Conversation_listingId_renterId_key" ON "Conversation"("listingId", "renterId");

-- CreateIndex
CREATE INDEX "ConversationParticipant_userId_lastMessageAt_id_idx" ON "ConversationParticipant"("userId", "lastMessageAt", "id");

-- CreateIndex
CREATE INDEX "ConversationParticipant_userId_unreadCount_idx" ON "ConversationParticipant"("userId", "unreadCount") WHERE ("unreadCount" > 0);

-- CreateIndex
CREATE INDEX "ConversationParticipant_mailDueAt_idx" ON "ConversationParticipant"("mailDueAt") WHERE ("mailDueAt" IS NOT NULL);

-- CreateIndex
CREATE UNIQUE INDEX "ConversationParticipant_conversationId_userId_key" ON "ConversationParticipant"("conversationId", "userId");

-- CreateIndex
CREATE INDEX "Message_senderId_idx" ON "Message"("senderId");

-- CreateIndex
CREATE INDEX "Message_photoId_idx" ON "Message"("photoId");

-- CreateIndex
CREATE UNIQUE INDEX "Message_conversationId_sequence_key" ON "Message"("conversationId", "sequence");

-- CreateIndex
CREATE UNIQUE INDEX "Message_conversationId_senderId_clientId_key" ON "Message"("conversationId", "senderId", "clientId");

-- CreateIndex
CREATE INDEX "Reaction_userId_idx" ON "Reaction"("userId");

-- CreateIndex
CREATE INDEX "Block_blockerId_createdAt_id_idx" ON "Block"("blockerId", "createdAt", "id");

-- CreateIndex
CREATE UNIQUE INDEX "Block_blockedId_blockerId_key" ON "Block"("blockedId", "blockerId");

-- CreateIndex
CREATE INDEX "Notification_userId_createdAt_id_idx" ON "Notification"("userId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Notification_userId_idx" ON "Notification"("userId") WHERE ("readAt" IS NULL);

-- CreateIndex
CREATE INDEX "Notification_deliveryDueAt_idx" ON "Notification"("deliveryDueAt") WHERE ("deliveryDueAt" IS NOT NULL);

-- CreateIndex
CREATE UNIQUE INDEX "Payment_providerRef_key" ON "Payment"("providerRef");

-- CreateIndex
CREATE INDEX "Payment_nextCallAt_id_idx" ON "Payment"("nextCallAt", "id") WHERE ("nextCallAt" IS NOT NULL);

-- CreateIndex
CREATE UNIQUE INDEX "Payment_bookingId_periodStart_attempt_key" ON "Payment"("bookingId", "periodStart", "attempt");

-- CreateIndex
CREATE UNIQUE INDEX "Payment_one_charge_per_period" ON "Payment"("bookingId", "periodStart") WHERE (status <> 'failed'::"PaymentStatus");

-- CreateIndex
CREATE UNIQUE INDEX "Refund_paymentId_key" ON "Refund"("paymentId");

-- CreateIndex
CREATE INDEX "Refund_nextCallAt_id_idx" ON "Refund"("nextCallAt", "id") WHERE ("nextCallAt" IS NOT NULL);

-- CreateIndex
CREATE UNIQUE INDEX "Payout_paymentId_key" ON "Payout"("paymentId");

-- CreateIndex
CREATE UNIQUE INDEX "Payout_claimId_key" ON "Payout"("claimId");

-- CreateIndex
CREATE INDEX "Payout_hostId_createdAt_id_idx" ON "Payout"("hostId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Payout_hostId_paidDate_id_idx" ON "Payout"("hostId", "paidDate", "id");

-- CreateIndex
CREATE INDEX "Payout_hostId_status_scheduledDate_idx" ON "Payout"("hostId", "status", "scheduledDate");

-- CreateIndex
CREATE INDEX "Payout_status_createdAt_id_idx" ON "Payout"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Payout_bookingId_idx" ON "Payout"("bookingId");

-- CreateIndex
CREATE INDEX "Payout_nextCallAt_id_idx" ON "Payout"("nextCallAt", "id") WHERE ("nextCallAt" IS NOT NULL);

-- CreateIndex
CREATE INDEX "Photo_ownerId_idx" ON "Photo"("ownerId");

-- CreateIndex
CREATE INDEX "Photo_deleteAfter_idx" ON "Photo"("deleteAfter") WHERE ("deleteAfter" IS NOT NULL);

-- CreateIndex
CREATE INDEX "Place_area_searchKey_idx" ON "Place"("searchKey") WHERE ("precision" <> 'street');

-- CreateIndex
CREATE INDEX "Place_street_searchKey_idx" ON "Place"("searchKey") WHERE ("precision" = 'street');

-- CreateIndex
CREATE INDEX "Report_reporterId_idx" ON "Report"("reporterId");

-- CreateIndex
CREATE INDEX "Report_subjectId_createdAt_id_idx" ON "Report"("subjectId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Report_status_createdAt_id_idx" ON "Report"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Report_closedAt_id_idx" ON "Report"("closedAt", "id");

-- CreateIndex
CREATE INDEX "Report_createdAt_id_idx" ON "Report"("createdAt", "id");

-- CreateIndex
CREATE UNIQUE INDEX "Report_one_open_per_reporter" ON "Report"("targetId", "reporterId") WHERE ("closedAt" IS NULL);

-- CreateIndex
CREATE INDEX "Review_authorId_idx" ON "Review"("authorId");

-- CreateIndex
CREATE INDEX "Review_publishDueAt_idx" ON "Review"("publishDueAt");

-- CreateIndex
CREATE INDEX "Review_subjectId_publishedAt_id_idx" ON "Review"("subjectId", "publishedAt", "id");

-- CreateIndex
CREATE INDEX "Review_listingId_publishedAt_id_idx" ON "Review"("listingId", "publishedAt", "id");

-- CreateIndex
CREATE UNIQUE INDEX "Review_bookingId_authorId_key" ON "Review"("bookingId", "authorId");

-- CreateIndex
CREATE INDEX "SearchableListing_position_idx" ON "SearchableListing"("sizeClass" DESC, "x", "y", "monthlyPriceCents", "areaSqFt", "listingId", "spaceType", "accessType", "featureMask", "itemMask", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

-- CreateIndex
CREATE INDEX "SearchableListing_price_idx" ON "SearchableListing"("sizeClass" DESC, "spaceType", "monthlyPriceCents", "listingId", "x", "y", "areaSqFt", "accessType", "featureMask", "itemMask", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

-- CreateIndex
CREATE INDEX "SearchableListing_attributes_idx" ON "SearchableListing"("spaceType", "accessType", "climateControlled", "featureMask", "x", "y", "monthlyPriceCents", "areaSqFt", "listingId", "itemMask", "sizeClass", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt");

-- CreateIndex
CREATE INDEX "SavedSpace_userId_createdAt_id_idx" ON "SavedSpace"("userId", "createdAt", "id");

-- CreateIndex
CREATE UNIQUE INDEX "SavedSpace_listingId_userId_key" ON "SavedSpace"("listingId", "userId");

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

-- AddForeignKey
ALTER TABLE "User" ADD CONSTRAINT "User_photoId_fkey" FOREIGN KEY ("photoId") REFERENCES "Photo"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Session" ADD CONSTRAINT "Session_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Booking" ADD CONSTRAINT "Booking_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES "Listing"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Booking" ADD CONSTRAINT "Booking_renterId_fkey" FOREIGN KEY ("renterId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Booking" ADD CONSTRAINT "Booking_hostId_fkey" FOREIGN KEY ("hostId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Booking" ADD CONSTRAINT "Booking_planId_fkey" FOREIGN KEY ("planId") REFERENCES "ProtectionPlan"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "BookingItemPhoto" ADD CONSTRAINT "BookingItemPhoto_bookingId_fkey" FOREIGN KEY ("bookingId") REFERENCES "Booking"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "BookingItemPhoto" ADD CONSTRAINT "BookingItemPhoto_photoId_fkey" FOREIGN KEY ("photoId") REFERENCES "Photo"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "BookingEvent" ADD CONSTRAINT "BookingEvent_bookingId_fkey" FOREIGN KEY ("bookingId") REFERENCES "Booking"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Handover" ADD CONSTRAINT "Handover_bookingId_fkey" FOREIGN KEY ("bookingId") REFERENCES "Booking"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Handover" ADD CONSTRAINT "Handover_authorId_fkey" FOREIGN KEY ("authorId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "HandoverPhoto" ADD CONSTRAINT "HandoverPhoto_handoverId_fkey" FOREIGN KEY ("handoverId") REFERENCES "Handover"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "HandoverPhoto" ADD CONSTRAINT "HandoverPhoto_photoId_fkey" FOREIGN KEY ("photoId") REFERENCES "Photo"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Claim" ADD CONSTRAINT "Claim_bookingId_fkey" FOREIGN KEY ("bookingId") REFERENCES "Booking"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Claim" ADD CONSTRAINT "Claim_filerId_fkey" FOREIGN KEY ("filerId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ClaimMessage" ADD CONSTRAINT "ClaimMessage_claimId_fkey" FOREIGN KEY ("claimId") REFERENCES "Claim"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ClaimPhoto" ADD CONSTRAINT "ClaimPhoto_claimId_fkey" FOREIGN KEY ("claimId") REFERENCES "Claim"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ClaimPhoto" ADD CONSTRAINT "ClaimPhoto_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES "ClaimMessage"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ClaimPhoto" ADD CONSTRAINT "ClaimPhoto_photoId_fkey" FOREIGN KEY ("photoId") REFERENCES "Photo"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "PaymentMethod" ADD CONSTRAINT "PaymentMethod_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "PayoutAccount" ADD CONSTRAINT "PayoutAccount_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "GatewaySetup" ADD CONSTRAINT "GatewaySetup_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "IdentityCheck" ADD CONSTRAINT "IdentityCheck_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "IdentityImage" ADD CONSTRAINT "IdentityImage_checkId_fkey" FOREIGN KEY ("checkId") REFERENCES "IdentityCheck"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "LedgerLine" ADD CONSTRAINT "LedgerLine_entryId_fkey" FOREIGN KEY ("entryId") REFERENCES "LedgerEntry"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Listing" ADD CONSTRAINT "Listing_hostId_fkey" FOREIGN KEY ("hostId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ListingPhoto" ADD CONSTRAINT "ListingPhoto_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES "Listing"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ListingPhoto" ADD CONSTRAINT "ListingPhoto_photoId_fkey" FOREIGN KEY ("photoId") REFERENCES "Photo"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "PublicPoint" ADD CONSTRAINT "PublicPoint_hostId_fkey" FOREIGN KEY ("hostId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Conversation" ADD CONSTRAINT "Conversation_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES "Listing"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Conversation" ADD CONSTRAINT "Conversation_renterId_fkey" FOREIGN KEY ("renterId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Conversation" ADD CONSTRAINT "Conversation_hostId_fkey" FOREIGN KEY ("hostId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Conversation" ADD CONSTRAINT "Conversation_bookingId_fkey" FOREIGN KEY ("bookingId") REFERENCES "Booking"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Conversation" ADD CONSTRAINT "Conversation_lastMessageId_fkey" FOREIGN KEY ("lastMessageId") REFERENCES "Message"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ConversationParticipant" ADD CONSTRAINT "ConversationParticipant_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES "Conversation"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ConversationParticipant" ADD CONSTRAINT "ConversationParticipant_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Message" ADD CONSTRAINT "Message_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES "Conversation"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Message" ADD CONSTRAINT "Message_senderId_fkey" FOREIGN KEY ("senderId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Message" ADD CONSTRAINT "Message_photoId_fkey" FOREIGN KEY ("photoId") REFERENCES "Photo"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Reaction" ADD CONSTRAINT "Reaction_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES "Message"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Reaction" ADD CONSTRAINT "Reaction_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Block" ADD CONSTRAINT "Block_blockerId_fkey" FOREIGN KEY ("blockerId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Block" ADD CONSTRAINT "Block_blockedId_fkey" FOREIGN KEY ("blockedId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Notification" ADD CONSTRAINT "Notification_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "NotificationPreference" ADD CONSTRAINT "NotificationPreference_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Payment" ADD CONSTRAINT "Payment_bookingId_fkey" FOREIGN KEY ("bookingId") REFERENCES "Booking"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Refund" ADD CONSTRAINT "Refund_paymentId_fkey" FOREIGN KEY ("paymentId") REFERENCES "Payment"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Payout" ADD CONSTRAINT "Payout_hostId_fkey" FOREIGN KEY ("hostId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Payout" ADD CONSTRAINT "Payout_bookingId_fkey" FOREIGN KEY ("bookingId") REFERENCES "Booking"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Payout" ADD CONSTRAINT "Payout_paymentId_fkey" FOREIGN KEY ("paymentId") REFERENCES "Payment"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Payout" ADD CONSTRAINT "Payout_claimId_fkey" FOREIGN KEY ("claimId") REFERENCES "Claim"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Photo" ADD CONSTRAINT "Photo_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Report" ADD CONSTRAINT "Report_reporterId_fkey" FOREIGN KEY ("reporterId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Report" ADD CONSTRAINT "Report_subjectId_fkey" FOREIGN KEY ("subjectId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Review" ADD CONSTRAINT "Review_bookingId_fkey" FOREIGN KEY ("bookingId") REFERENCES "Booking"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Review" ADD CONSTRAINT "Review_authorId_fkey" FOREIGN KEY ("authorId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Review" ADD CONSTRAINT "Review_subjectId_fkey" FOREIGN KEY ("subjectId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Review" ADD CONSTRAINT "Review_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES "Listing"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "SearchableListing" ADD CONSTRAINT "SearchableListing_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES "Listing"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "SavedSpace" ADD CONSTRAINT "SavedSpace_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "SavedSpace" ADD CONSTRAINT "SavedSpace_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES "Listing"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "StaffSession" ADD CONSTRAINT "StaffSession_staffId_fkey" FOREIGN KEY ("staffId") REFERENCES "StaffMember"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "AuditEntry" ADD CONSTRAINT "AuditEntry_staffId_fkey" FOREIGN KEY ("staffId") REFERENCES "StaffMember"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "StaffNote" ADD CONSTRAINT "StaffNote_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "StaffNote" ADD CONSTRAINT "StaffNote_staffId_fkey" FOREIGN KEY ("staffId") REFERENCES "StaffMember"("id") ON DELETE RESTRICT ON UPDATE CASCADE;
