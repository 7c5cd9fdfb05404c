use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::CodePurpose;

const MAX_ATTEMPTS: i32 = 5;

pub async fn replace_code(
    connection: &mut PgConnection,
    user_id: Uuid,
    purpose: CodePurpose,
    code_hash: &[u8],
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    // Unlike an upsert, the deletion cascades to the previous code's unsent mail.
    sqlx::query!(
        "DELETE FROM verification_codes WHERE user_id = $1 AND purpose = $2",
        user_id,
        purpose as CodePurpose,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        "INSERT INTO verification_codes (user_id, purpose, code_hash, remaining_attempts, expires_at)
         VALUES ($1, $2, $3, $4, $5)
         RETURNING id",
        user_id,
        purpose as CodePurpose,
        code_hash,
        MAX_ATTEMPTS,
        expires_at,
    )
    .fetch_one(connection)
    .await
}

/// Uses one attempt of each of the user's valid codes, and returns whether any has `code_hash`.
pub async fn consume_attempt(
    connection: &mut PgConnection,
    user_id: Uuid,
    code_hash: &[u8],
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let matches = sqlx::query_scalar!(
        r#"UPDATE verification_codes SET remaining_attempts = remaining_attempts - 1
           WHERE user_id = $1 AND remaining_attempts > 0 AND expires_at > $3
           RETURNING code_hash = $2 AS "is_match!""#,
        user_id,
        code_hash,
        now,
    )
    .fetch_all(connection)
    .await?;
    Ok(matches.contains(&true))
}

pub async fn delete_user_codes(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM verification_codes WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
