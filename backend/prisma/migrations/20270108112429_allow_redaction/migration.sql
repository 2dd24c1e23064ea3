-- True when `redacted` is `original` with some of its substrings replaced by "[removed]".
CREATE FUNCTION is_redaction(original text, redacted text) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT original LIKE replace(regexp_replace(redacted, '[\\%_]', '\\\&', 'g'), '[removed]', '%')
$$;

-- Account deletion redacts Handover.note and AuditEntry.reason. No update can add text to them.
DROP TRIGGER "Handover_immutable" ON "Handover";
CREATE TRIGGER "Handover_immutable" BEFORE UPDATE OF "bookingId", "authorId", kind, "createdAt" ON "Handover"
  FOR EACH ROW EXECUTE FUNCTION reject_handover_edit();
CREATE TRIGGER "Handover_note_redaction_only" BEFORE UPDATE OF note ON "Handover"
  FOR EACH ROW WHEN (is_redaction(OLD.note, NEW.note) IS NOT TRUE) EXECUTE FUNCTION reject_handover_edit();

DROP TRIGGER "AuditEntry_append_only" ON "AuditEntry";
CREATE TRIGGER "AuditEntry_append_only"
  BEFORE DELETE OR TRUNCATE OR UPDATE OF id, "staffId", action, "targetId", "userId", details, "createdAt" ON "AuditEntry"
  FOR EACH STATEMENT EXECUTE FUNCTION reject_append_only_change();
CREATE TRIGGER "AuditEntry_reason_redaction_only" BEFORE UPDATE OF reason ON "AuditEntry"
  FOR EACH ROW WHEN (is_redaction(OLD.reason, NEW.reason) IS NOT TRUE) EXECUTE FUNCTION reject_append_only_change();

-- Serves findPaymentsByReceiptNumber.
CREATE INDEX "Payment_receipt_number_idx" ON "Payment" (right(id::text, 12));
