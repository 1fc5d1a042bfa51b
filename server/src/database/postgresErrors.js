import pg from 'pg';

// SQLSTATE classes: connection, rollback (deadlock), resources (disk full), shutdown, system error.
const TRANSIENT_CLASSES = ['08', '40', '53', '57', '58'];
const UNIQUE_VIOLATION = '23505';

/** True when the same statement can succeed later, so the error says nothing about its input. */
export function isTransientError(error) {
  return error instanceof pg.DatabaseError && TRANSIENT_CLASSES.includes(error.code.slice(0, 2));
}

export function isUniqueViolation(error) {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
}
