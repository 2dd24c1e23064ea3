ALTER TABLE "Block" ADD CONSTRAINT "Block_distinct_users_check" CHECK ("blockerId" <> "blockedId");

ALTER TABLE "Message" ADD CONSTRAINT "Message_author_check"
  CHECK ("bookingStatus" IS NOT NULL OR ("senderId" IS NOT NULL AND "clientId" IS NOT NULL));

INSERT INTO "ProtectionPlan" (id, name, "coverageCents", "monthlyCostCents") VALUES
  (gen_random_uuid(), 'Basic', 500000, 900),
  (gen_random_uuid(), 'Standard', 1000000, 1500),
  (gen_random_uuid(), 'Premium', 2500000, 2900);

ALTER TABLE "Payment"
  ADD CONSTRAINT "Payment_amount_positive" CHECK ("amountCents" > 0),
  ADD CONSTRAINT "Payment_pending_has_next_call" CHECK ((status = 'pending') = ("nextCallAt" IS NOT NULL));

-- Finds a payment by its receipt number.
CREATE INDEX "Payment_receipt_number_idx" ON "Payment" (right(id::text, 12));

ALTER TABLE "Refund"
  ADD CONSTRAINT "Refund_pending_has_next_call" CHECK ((status = 'pending') = ("nextCallAt" IS NOT NULL));

ALTER TABLE "Payout"
  ADD CONSTRAINT "Payout_amount_positive" CHECK ("amountCents" > 0),
  ADD CONSTRAINT "Payout_has_one_source" CHECK (num_nonnulls("paymentId", "claimId") = 1),
  ADD CONSTRAINT "Payout_unpaid_has_next_call" CHECK ((status IN ('scheduled', 'failed')) = ("nextCallAt" IS NOT NULL));

CREATE FUNCTION reject_append_only_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END $$;

CREATE TRIGGER "LedgerEntry_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "LedgerEntry"
  FOR EACH STATEMENT EXECUTE FUNCTION reject_append_only_change();
CREATE TRIGGER "LedgerLine_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "LedgerLine"
  FOR EACH STATEMENT EXECUTE FUNCTION reject_append_only_change();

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

-- True when `redacted` is `original` with some of its substrings replaced by "[removed]". Account
-- deletion makes such updates to Handover.note and AuditEntry.reason.
CREATE FUNCTION is_redaction(original text, redacted text) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT original LIKE replace(regexp_replace(redacted, '[\\%_]', '\\\&', 'g'), '[removed]', '%')
$$;

CREATE FUNCTION reject_handover_edit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Handover % is immutable except for confirmedAt and a redaction of note', OLD.id;
END $$;

CREATE TRIGGER "Handover_immutable" BEFORE UPDATE OF "bookingId", "authorId", kind, "createdAt" ON "Handover"
  FOR EACH ROW EXECUTE FUNCTION reject_handover_edit();
CREATE TRIGGER "Handover_note_redaction_only" BEFORE UPDATE OF note ON "Handover"
  FOR EACH ROW WHEN (is_redaction(OLD.note, NEW.note) IS NOT TRUE) EXECUTE FUNCTION reject_handover_edit();

ALTER TABLE "IdentityCheck" ADD CONSTRAINT "IdentityCheck_rejection_has_reason"
  CHECK (("status" = 'rejected') = ("rejectionReason" IS NOT NULL));

-- Finds the ZIP code nearest to a point.
CREATE INDEX "Place_zip_point_idx" ON "Place" USING spgist (point("lng", "lat")) WHERE "precision" = 'zip';

ALTER TABLE "Listing" ADD CONSTRAINT "Listing_taken_down_is_not_active"
  CHECK ("takedownReason" IS NULL OR status <> 'active');

ALTER TABLE "Claim"
  ADD CONSTRAINT "Claim_approved_within_amount" CHECK ("approvedCents" BETWEEN 1 AND "amountCents"),
  ADD CONSTRAINT "Claim_approved_has_amount" CHECK ((status = 'approved') = ("approvedCents" IS NOT NULL)),
  ADD CONSTRAINT "Claim_decided_has_time" CHECK ((status IN ('approved', 'denied')) = ("decidedAt" IS NOT NULL));

CREATE TRIGGER "AuditEntry_append_only"
  BEFORE DELETE OR TRUNCATE OR UPDATE OF id, "staffId", action, "targetId", "userId", details, "createdAt" ON "AuditEntry"
  FOR EACH STATEMENT EXECUTE FUNCTION reject_append_only_change();
CREATE TRIGGER "AuditEntry_reason_redaction_only" BEFORE UPDATE OF reason ON "AuditEntry"
  FOR EACH ROW WHEN (is_redaction(OLD.reason, NEW.reason) IS NOT TRUE) EXECUTE FUNCTION reject_append_only_change();

CREATE FUNCTION copy_pending_ledger_lines() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO "PendingLedgerLine" (date, kind, account, "amountCents")
  SELECT (entry."createdAt" AT TIME ZONE 'UTC')::date, entry.kind, NEW.account, NEW."amountCents"
  FROM "LedgerEntry" AS entry WHERE entry.id = NEW."entryId";
  RETURN NULL;
END $$;

CREATE TRIGGER "LedgerLine_feeds_totals" AFTER INSERT ON "LedgerLine"
  FOR EACH ROW EXECUTE FUNCTION copy_pending_ledger_lines();

-- Byte order lets a btree serve prefix searches.
ALTER TABLE "Place" ALTER COLUMN "searchKey" TYPE text COLLATE "C";
