use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::Receipt;
use crate::ledger::transactions::models::Transaction;

pub async fn load_user_names(connection: &mut PgConnection) -> sqlx::Result<HashMap<Uuid, String>> {
    let users = sqlx::query!("SELECT id, display_name FROM users")
        .fetch_all(connection)
        .await?;
    Ok(users
        .into_iter()
        .map(|user| (user.id, user.display_name))
        .collect())
}

pub async fn list_receipts(
    connection: &mut PgConnection,
    transactions: &[Transaction],
) -> sqlx::Result<Vec<Receipt>> {
    let transaction_ids: Vec<Uuid> = transactions
        .iter()
        .filter(|transaction| transaction.attachment_count > 0)
        .map(|transaction| transaction.id)
        .collect();
    sqlx::query_as!(
        Receipt,
        r#"SELECT number AS transaction_number, media_public_id, mime, bytes,
            row_number() OVER (PARTITION BY number ORDER BY attachments.created_at) AS "position!"
        FROM attachments JOIN transactions ON transactions.id = transaction_id
        WHERE transaction_id = ANY($1)"#,
        &transaction_ids,
    )
    .fetch_all(connection)
    .await
}
