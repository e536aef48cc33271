CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE ON ledger_entries
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE FUNCTION refuse_negative_escrow() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT sum(CASE WHEN to_account = 'escrow' THEN amount ELSE -amount END)
      FROM ledger_entries WHERE booking_id = NEW.booking_id) < 0 THEN
    RAISE EXCEPTION 'escrow of booking % would be negative', NEW.booking_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Checked at commit, so that a restore may insert the entries in any order.
CREATE CONSTRAINT TRIGGER escrow_is_never_negative AFTER INSERT ON ledger_entries
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refuse_negative_escrow();
