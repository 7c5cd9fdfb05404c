use axum::body::Bytes;
use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{Connection, PgConnection, PgExecutor, PgPool, PgTransaction, QueryBuilder};
use uuid::Uuid;

use super::answers::ImportAnswers;
use super::models::{ImportKind, ImportRecord};
use super::plan::Plan;
use crate::database::raise_timeouts;
use crate::error::{ApiError, ApiResult};
use crate::files::TRANSFER_TIMEOUT;

const SELECT_IMPORTS: &str = "SELECT imports.*, exponent AS currency_exponent,
        (SELECT display_name FROM users WHERE users.id = committed_by) AS committed_by_name,
        (SELECT display_name FROM users WHERE users.id = undone_by) AS undone_by_name
    FROM imports JOIN currencies ON code = currency";

pub struct Upload {
    pub id: Uuid,
    pub kind: ImportKind,
    pub file_name: String,
    pub content: Bytes,
    pub answers: Json<ImportAnswers>,
}

/// Begins a database transaction that excludes every other one begun here. Two commits therefore
/// count each other's rows as duplicates, and only one sheet is in memory at a time.
pub async fn begin_exclusive(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    let mut db_transaction = pool.begin().await?;
    raise_timeouts(&mut db_transaction, TRANSFER_TIMEOUT).await?;
    // Larger batches of trigrams are cheaper to merge into the search index.
    sqlx::query!("SET LOCAL gin_pending_list_limit = '4MB'")
        .execute(&mut *db_transaction)
        .await?;
    sqlx::query!("SELECT FROM pg_advisory_xact_lock('imports'::regclass::bigint)")
        .execute(&mut *db_transaction)
        .await?;
    Ok(db_transaction)
}

pub async fn insert_upload(
    connection: &mut PgConnection,
    plan: &Plan,
    content: &[u8],
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO import_uploads (id, kind, file_name, content, answers, expires_at)
        VALUES ($1, $2, $3, $4, $5, $6)",
        plan.id,
        plan.kind as _,
        plan.context.file_name,
        content,
        Json(&plan.context.answers) as _,
        expires_at,
    )
    .execute(&mut *connection)
    .await?;
    // A pooled connection would otherwise keep a buffer of the file's size.
    connection.shrink_buffers();
    Ok(())
}

pub async fn load_upload(
    connection: &mut PgConnection,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Upload> {
    let upload = sqlx::query_as!(
        Upload,
        r#"SELECT id, kind AS "kind: _", file_name, content, answers AS "answers: _"
        FROM import_uploads
        WHERE id = $1 AND expires_at > $2"#,
        id,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?;
    connection.shrink_buffers();
    upload.ok_or(ApiError::NotFound)
}

pub async fn save_answers(
    connection: &mut PgConnection,
    id: Uuid,
    answers: &ImportAnswers,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE import_uploads SET answers = $2 WHERE id = $1",
        id,
        Json(answers) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_upload(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM import_uploads WHERE id = $1", id)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn delete_expired_uploads(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM import_uploads
        WHERE id IN (SELECT id FROM import_uploads WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)",
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn insert_import(
    connection: &mut PgConnection,
    plan: &Plan,
    admin_id: Uuid,
) -> sqlx::Result<()> {
    let totals = plan.compute_totals();
    sqlx::query!(
        "INSERT INTO imports (
            id, kind, file_name, row_count, duplicate_count, skipped_count, income_minor,
            expense_minor, currency, committed_by
        )
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        plan.id,
        plan.kind as _,
        plan.context.file_name,
        totals.row_count,
        totals.duplicate_count,
        totals.skipped_count,
        totals.income_minor,
        totals.expense_minor,
        plan.context.settings.currency,
        admin_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_undone(
    connection: &mut PgConnection,
    id: Uuid,
    admin_id: Uuid,
    removed_count: usize,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE imports SET undone_by = $2, undone_at = now(), removed_count = $3 WHERE id = $1",
        id,
        admin_id,
        removed_count as i64,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_import(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<ImportRecord>> {
    let mut query = QueryBuilder::new(SELECT_IMPORTS);
    query.push(" WHERE id = ").push_bind(id);
    query.build_query_as().fetch_optional(connection).await
}

pub async fn load_import(connection: &mut PgConnection, id: Uuid) -> ApiResult<ImportRecord> {
    find_import(connection, id).await?.ok_or(ApiError::NotFound)
}

pub async fn list_imports(pool: &PgPool) -> sqlx::Result<Vec<ImportRecord>> {
    let mut query = QueryBuilder::new(SELECT_IMPORTS);
    query.push(" ORDER BY committed_at DESC");
    query.build_query_as().fetch_all(pool).await
}

/// Returns each text without differences of case, accents or spacing.
pub async fn normalize_texts(
    connection: &mut PgConnection,
    texts: &[&str],
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT normalize_search_text(unnest($1::text[])) AS "text!""#,
        texts as _
    )
    .fetch_all(connection)
    .await
}

pub async fn fold_cases(
    connection: &mut PgConnection,
    texts: &[&str],
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT fold_case(unnest($1::text[])) AS "text!""#,
        texts as _
    )
    .fetch_all(connection)
    .await
}
