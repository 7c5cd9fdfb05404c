use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::build_select_query;
use crate::ledger::transactions::models::{
    Attachment, PossibleDuplicate, StatusEvent, Transaction, TransactionStatus,
};

pub async fn find_transaction(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<Transaction>> {
    let mut query = build_select_query();
    query.push(" WHERE id = ").push_bind(id);
    query.build_query_as().fetch_optional(connection).await
}

pub async fn find_id_by_client_id(
    connection: &mut PgConnection,
    created_by: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM transactions WHERE created_by = $1 AND client_id = $2",
        created_by,
        client_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_attachments(
    connection: &mut PgConnection,
    transaction_id: Uuid,
) -> sqlx::Result<Vec<Attachment>> {
    sqlx::query_as!(
        Attachment,
        "SELECT id, media_public_id, mime, bytes
        FROM attachments
        WHERE transaction_id = $1
        ORDER BY created_at",
        transaction_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_status_events(
    connection: &mut PgConnection,
    transaction_id: Uuid,
) -> sqlx::Result<Vec<StatusEvent>> {
    sqlx::query_as!(
        StatusEvent,
        r#"SELECT id, from_status AS "from_status: _", to_status AS "to_status: _", actor_id, note, at,
            (SELECT display_name FROM users WHERE users.id = actor_id) AS "actor_name!",
            (
                SELECT jsonb_agg(
                    jsonb_build_object(
                        'actor_id', edits.actor_id, 'at', edits.at, 'changes', changes,
                        'actor_name', (SELECT display_name FROM users WHERE id = edits.actor_id)
                    )
                    ORDER BY edits.sequence_number
                )
                FROM transaction_edits AS edits
                WHERE status_event_id = status_events.id
            ) AS "edits: _"
        FROM status_events
        WHERE transaction_id = $1
        ORDER BY sequence_number"#,
        transaction_id,
    )
    .fetch_all(connection)
    .await
}

/// Maps each of `ids` that has possible duplicates to the earliest one.
pub async fn find_possible_duplicates(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, PossibleDuplicate>> {
    // If both transactions have students, they need one in common, and an equal amount or share.
    // Otherwise, income without a description has no duplicates, because several students pay the
    // same fee on one day.
    // The subquery around $1 hides its length, so that PostgreSQL reuses one plan: planning this
    // statement takes ten times as long as running it.
    let rows = sqlx::query!(
        r#"SELECT original.id AS original_id, duplicate.id AS "id!",
            duplicate.client_id AS "client_id!", duplicate.number AS "number!",
            duplicate.status AS "status!: TransactionStatus",
            (SELECT display_name FROM users WHERE users.id = duplicate.created_by) AS "created_by_name!"
        FROM transactions AS original
        CROSS JOIN LATERAL (
            SELECT id, client_id, number, status, created_by, created_at
            FROM transactions
            WHERE id <> original.id AND status IN ('pending', 'approved')
                AND amount_hundredths = original.amount_hundredths AND currency = original.currency
                AND date = original.date AND type = original.type
                AND coalesce(
                    student_ids && original.student_ids,
                    category_id = original.category_id
                        AND search_text IS NOT DISTINCT FROM original.search_text
                        AND (type = 'expense' OR description IS NOT NULL)
                )
            UNION ALL
            SELECT id, client_id, number, other.status, other.created_by, created_at
            FROM allocations AS own
            JOIN allocations AS other USING (student_id, paid_minor, currency)
            JOIN transactions ON id = other.transaction_id
            WHERE own.transaction_id = original.id AND id <> original.id
                AND other.status IN ('pending', 'approved') AND date = original.date
            ORDER BY created_at
            LIMIT 1
        ) AS duplicate
        WHERE original.id = ANY((SELECT $1::uuid[])::uuid[])
            AND original.status IN ('pending', 'approved')"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    let duplicates = rows.into_iter().map(|row| {
        let duplicate = PossibleDuplicate {
            id: row.id,
            client_id: row.client_id,
            number: row.number,
            status: row.status,
            created_by_name: row.created_by_name,
        };
        (row.original_id, duplicate)
    });
    Ok(duplicates.collect())
}
