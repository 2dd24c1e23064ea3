-- CreateEnum
CREATE TYPE "BookingActor" AS ENUM ('renter', 'host', 'system');

-- CreateEnum
CREATE TYPE "HandoverKind" AS ENUM ('move_in', 'move_out');

-- CreateEnum
CREATE TYPE "LedgerEntryKind" AS ENUM ('charge', 'cancellation', 'goodwill_refund', 'refund', 'refund_superseded', 'chargeback', 'claim', 'transfer');

-- CreateEnum
CREATE TYPE "LedgerAccount" AS ENUM ('gateway_balance', 'payouts_payable', 'refunds_payable', 'fee_revenue', 'protection_revenue', 'chargeback_expense', 'claim_expense', 'goodwill_expense');

-- CreateEnum
CREATE TYPE "RefundStatus" AS ENUM ('pending', 'succeeded', 'superseded');

-- AlterEnum
ALTER TYPE "PayoutStatus" ADD VALUE 'cancelled';

-- AlterTable
ALTER TABLE "Booking" ADD COLUMN     "access" JSONB NOT NULL DEFAULT '{}',
ADD COLUMN     "closeEvent" TEXT,
ADD COLUMN     "closeReason" TEXT,
ADD COLUMN     "closedBy" "BookingActor",
ADD COLUMN     "completesAt" TIMESTAMPTZ(3),
ADD COLUMN     "conversationId" UUID NOT NULL,
ADD COLUMN     "expiresAt" TIMESTAMPTZ(3),
ADD COLUMN     "itemAreaSqFt" DOUBLE PRECISION,
ADD COLUMN     "itemHeightFt" DOUBLE PRECISION,
ADD COLUMN     "itemLengthFt" DOUBLE PRECISION,
ADD COLUMN     "itemWidthFt" DOUBLE PRECISION,
ADD COLUMN     "paidThroughDate" DATE,
ADD COLUMN     "paymentFailureReason" TEXT,
ADD COLUMN     "remindAt" TIMESTAMPTZ(3),
ADD COLUMN     "renewalNoticeAt" TIMESTAMPTZ(3),
ADD COLUMN     "space" JSONB NOT NULL DEFAULT '{}';

-- AlterTable
ALTER TABLE "Payment" ADD COLUMN     "cardBrand" TEXT,
ADD COLUMN     "cardLast4" TEXT,
ADD COLUMN     "cardRef" TEXT,
ADD COLUMN     "chargedBackAt" TIMESTAMPTZ(3),
ADD COLUMN     "failureReason" TEXT,
ADD COLUMN     "nextCallAt" TIMESTAMPTZ(3),
ADD COLUMN     "settledAt" TIMESTAMPTZ(3);

-- AlterTable
ALTER TABLE "Payout" ADD COLUMN     "accountRef" TEXT,
ADD COLUMN     "attempt" INTEGER NOT NULL DEFAULT 1,
ADD COLUMN     "claimId" UUID,
ADD COLUMN     "failureReason" TEXT,
ADD COLUMN     "nextCallAt" TIMESTAMPTZ(3),
ADD COLUMN     "paidAt" TIMESTAMPTZ(3),
ADD COLUMN     "paidDate" DATE,
ADD COLUMN     "paymentId" UUID,
ADD COLUMN     "periodStart" DATE,
ADD COLUMN     "scheduledDate" DATE NOT NULL;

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

-- CreateIndex
CREATE INDEX "BookingEvent_bookingId_idx" ON "BookingEvent"("bookingId");

-- CreateIndex
CREATE INDEX "Handover_authorId_idx" ON "Handover"("authorId");

-- CreateIndex
CREATE UNIQUE INDEX "Handover_bookingId_kind_authorId_key" ON "Handover"("bookingId", "kind", "authorId");

-- CreateIndex
CREATE INDEX "HandoverPhoto_photoId_idx" ON "HandoverPhoto"("photoId");

-- CreateIndex
CREATE UNIQUE INDEX "LedgerEntry_sourceId_kind_key" ON "LedgerEntry"("sourceId", "kind");

-- CreateIndex
CREATE UNIQUE INDEX "Refund_paymentId_key" ON "Refund"("paymentId");

-- CreateIndex
CREATE INDEX "Refund_nextCallAt_id_idx" ON "Refund"("nextCallAt", "id") WHERE ("nextCallAt" IS NOT NULL);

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
CREATE INDEX "Payment_nextCallAt_id_idx" ON "Payment"("nextCallAt", "id") WHERE ("nextCallAt" IS NOT NULL);

-- CreateIndex
CREATE UNIQUE INDEX "Payment_one_charge_per_period" ON "Payment"("bookingId", "periodStart") WHERE (status <> 'failed'::"PaymentStatus");

-- CreateIndex
CREATE UNIQUE INDEX "Payout_paymentId_key" ON "Payout"("paymentId");

-- CreateIndex
CREATE UNIQUE INDEX "Payout_claimId_key" ON "Payout"("claimId");

-- CreateIndex
CREATE INDEX "Payout_hostId_paidDate_id_idx" ON "Payout"("hostId", "paidDate", "id");

-- CreateIndex
CREATE INDEX "Payout_hostId_status_scheduledDate_idx" ON "Payout"("hostId", "status", "scheduledDate");

-- CreateIndex
CREATE INDEX "Payout_status_createdAt_id_idx" ON "Payout"("status", "createdAt", "id");

-- CreateIndex
CREATE INDEX "Payout_nextCallAt_id_idx" ON "Payout"("nextCallAt", "id") WHERE ("nextCallAt" IS NOT NULL);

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
ALTER TABLE "LedgerLine" ADD CONSTRAINT "LedgerLine_entryId_fkey" FOREIGN KEY ("entryId") REFERENCES "LedgerEntry"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Refund" ADD CONSTRAINT "Refund_paymentId_fkey" FOREIGN KEY ("paymentId") REFERENCES "Payment"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Payout" ADD CONSTRAINT "Payout_paymentId_fkey" FOREIGN KEY ("paymentId") REFERENCES "Payment"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Payout" ADD CONSTRAINT "Payout_claimId_fkey" FOREIGN KEY ("claimId") REFERENCES "Claim"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

INSERT INTO "ProtectionPlan" (id, name, "coverageCents", "monthlyCostCents") VALUES
  (gen_random_uuid(), 'Basic', 500000, 900),
  (gen_random_uuid(), 'Standard', 1000000, 1500),
  (gen_random_uuid(), 'Premium', 2500000, 2900);

ALTER TABLE "Payment"
  ADD CONSTRAINT "Payment_amount_positive" CHECK ("amountCents" > 0),
  ADD CONSTRAINT "Payment_pending_has_next_call" CHECK ((status = 'pending') = ("nextCallAt" IS NOT NULL));

ALTER TABLE "Refund"
  ADD CONSTRAINT "Refund_pending_has_next_call" CHECK ((status = 'pending') = ("nextCallAt" IS NOT NULL));

ALTER TABLE "Payout"
  ADD CONSTRAINT "Payout_amount_positive" CHECK ("amountCents" > 0),
  ADD CONSTRAINT "Payout_has_one_source" CHECK (num_nonnulls("paymentId", "claimId") = 1),
  ADD CONSTRAINT "Payout_unpaid_has_next_call" CHECK ((status IN ('scheduled', 'failed')) = ("nextCallAt" IS NOT NULL));

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END $$;

CREATE TRIGGER "LedgerEntry_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "LedgerEntry"
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
CREATE TRIGGER "LedgerLine_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "LedgerLine"
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

-- The trigger's argument names the column that holds the entry's id.
CREATE FUNCTION assert_ledger_entry_balanced() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  entry_id bigint := to_jsonb(NEW) ->> TG_ARGV[0];
  sum_cents bigint := (SELECT sum("amountCents") FROM "LedgerLine" WHERE "entryId" = entry_id);
BEGIN
  IF sum_cents IS DISTINCT FROM 0 THEN
    RAISE EXCEPTION 'LedgerEntry % is unbalanced: its lines sum to %', entry_id, sum_cents;
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER "LedgerEntry_balanced" AFTER INSERT ON "LedgerEntry"
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION assert_ledger_entry_balanced('id');
CREATE CONSTRAINT TRIGGER "LedgerLine_balanced" AFTER INSERT ON "LedgerLine"
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION assert_ledger_entry_balanced('entryId');

CREATE FUNCTION reject_handover_edit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Handover % is immutable except for confirmedAt', OLD.id;
END $$;

CREATE TRIGGER "Handover_immutable" BEFORE UPDATE OF "bookingId", "authorId", kind, note, "createdAt" ON "Handover"
  FOR EACH ROW EXECUTE FUNCTION reject_handover_edit();
