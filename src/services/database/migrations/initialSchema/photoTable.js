export const PHOTO_TABLE = `
  -- One row for each photo that was picked on this device.
  CREATE TABLE photo (
    id TEXT PRIMARY KEY NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('picked', 'pending', 'uploaded', 'rejected'))
  );

  -- Queues an upload in the transaction that queues its event: on the first save, and on "Send everything again".
  CREATE TRIGGER queue_photo_upload AFTER INSERT ON pending_change WHEN NEW.table_name = 'irrigationEvent'
  BEGIN
    UPDATE photo SET status = 'pending'
    WHERE id = NEW.record ->> 'photoId' AND (status = 'picked' OR NEW.kind = 'resend');
  END;
`;
