import type { Queryable } from '../database';

export async function replaceSignInCode(
  database: Queryable,
  email: string,
  codeHash: Buffer,
  lifetimeMinutes: number,
): Promise<void> {
  await database.execute(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, codeHash, lifetimeMinutes],
  );
}

/** Counts an attempt. Returns false if `email` has no unexpired code with attempts left. */
export async function recordCodeAttempt(
  database: Queryable,
  email: string,
  maxAttempts: number,
): Promise<boolean> {
  const rowCount = await database.execute(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > now() AND attempt_count < $2`,
    [email, maxAttempts],
  );
  return rowCount === 1;
}

/** Deletes the code of `email` if it matches `codeHash`, and returns whether it did. */
export async function consumeSignInCode(
  database: Queryable,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const rowCount = await database.execute(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
    [email, codeHash],
  );
  return rowCount === 1;
}

export async function deleteExpiredSignInCodes(database: Queryable): Promise<void> {
  await database.execute('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
