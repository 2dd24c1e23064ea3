import { DatabasePool } from '@stowhood/backend/database/database-pool';

// Triggers log each changed row, so the cost of a restore does not depend on a table's size.
const CREATE_SNAPSHOT_SQL = `
  CREATE SCHEMA snapshot;
  CREATE UNLOGGED TABLE snapshot.undo_log (
    id bigserial PRIMARY KEY, table_name text, key_columns text, old_row text, new_row text
  );

  -- The trigger's argument lists the columns of the table's primary key.
  CREATE FUNCTION snapshot.record_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO snapshot.undo_log VALUES (DEFAULT, TG_TABLE_NAME, TG_ARGV[0], OLD::text, NEW::text);
    RETURN NULL;
  END $$;

  -- The replica role turns off triggers and foreign key checks.
  CREATE PROCEDURE snapshot.restore_rows() LANGUAGE plpgsql
  SET session_replication_role = replica AS $$
  DECLARE change snapshot.undo_log;
  BEGIN
    SET LOCAL synchronous_commit = off;
    FOR change IN
      WITH changes AS (DELETE FROM snapshot.undo_log RETURNING *)
      SELECT * FROM changes ORDER BY id DESC
    LOOP
      IF change.new_row IS NOT NULL THEN
        EXECUTE format(
          'DELETE FROM %1$I WHERE (%2$s) = (SELECT %2$s FROM CAST($1 AS %1$I))',
          change.table_name, change.key_columns
        ) USING change.new_row;
      END IF;
      IF change.old_row IS NOT NULL THEN
        EXECUTE format('INSERT INTO %1$I SELECT * FROM CAST($1 AS %1$I)', change.table_name)
        USING change.old_row;
      END IF;
    END LOOP;
  END $$;

  DO $$
  DECLARE table_name regclass; key_columns text;
  BEGIN
    FOR table_name, key_columns IN
      SELECT conrelid, string_agg(quote_ident(attname), ', ')
      FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
      WHERE contype = 'p' AND connamespace = 'public'::regnamespace
      GROUP BY conrelid
    LOOP
      EXECUTE format(
        'CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON %s
         FOR EACH ROW EXECUTE FUNCTION snapshot.record_change(%L)',
        table_name, key_columns
      );
    END LOOP;
  END $$`;

/** Resolves to a function that returns every row to its present state. */
export async function createDatabaseSnapshot(stack) {
  const pool = stack.app.get(DatabasePool);
  await pool.query(CREATE_SNAPSHOT_SQL);
  return () => pool.query('CALL snapshot.restore_rows()');
}
