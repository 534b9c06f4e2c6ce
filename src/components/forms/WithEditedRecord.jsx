import { FreshQueryContent } from '../FreshQueryContent';

/**
 * For a form that edits or creates. Renders children(record) once useRecord(id) has
 * the server's current record, or without id, children(undefined) at once.
 */
export function WithEditedRecord({ id, useRecord, children }) {
  return id ? (
    <SavedRecord id={id} useRecord={useRecord}>
      {children}
    </SavedRecord>
  ) : (
    children(undefined)
  );
}

function SavedRecord({ id, useRecord, children }) {
  return (
    <FreshQueryContent query={useRecord(id)}>{children}</FreshQueryContent>
  );
}
