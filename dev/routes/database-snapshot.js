import { DatabasePool } from '@stowhood/backend/database/database-pool';

// Triggers record which tables change, so that a restore touches only those. The gazetteer is left
// out, as it is large and no route writes to it.
const CREATE_SNAPSHOT_SQL = `
  CREATE SCHEMA snapshot;
  CREATE TABLE snapshot.changed_tables (name text);

  CREATE FUNCTION snapshot.record_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO snapshot.changed_tables VALUES (TG_TABLE_NAME);
    RETURN NULL;
  END $$;

  -- The replica role turns off triggers and foreign key checks.
  CREATE PROCEDURE snapshot.restore_rows() LANGUAGE plpgsql
  SET session_replication_role = replica AS $$
  DECLARE table_name text;
  BEGIN
    FOR table_name IN SELECT DISTINCT name FROM snapshot.changed_tables LOOP
      EXECUTE format('DELETE FROM %1$I; INSERT INTO %1$I TABLE snapshot.%1$I', table_name);
    END LOOP;
    DELETE FROM snapshot.changed_tables;
  END $$;

  DO $$
  DECLARE table_name text;
  BEGIN
    FOR table_name IN
      SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'Place'
    LOOP
      EXECUTE format(
        'CREATE TABLE snapshot.%1$I AS TABLE %1$I;
         CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON %1$I
         EXECUTE FUNCTION snapshot.record_change()',
        table_name
      );
    END LOOP;
  END $$`;

/** Copies the rows of a small database, and resolves to a function that puts them back. */
export async function createDatabaseSnapshot(stack) {
  const pool = stack.app.get(DatabasePool);
  await pool.query(CREATE_SNAPSHOT_SQL);
  return () => pool.query('CALL snapshot.restore_rows()');
}
