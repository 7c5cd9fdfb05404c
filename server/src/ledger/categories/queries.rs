use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Category, CreateCategoryRequest, UpdateCategoryRequest};
use crate::ledger::transactions::models::TransactionType;

pub async fn list_categories(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Category>> {
    sqlx::query_as!(
        Category,
        r#"SELECT id, name, type AS "type: _", icon AS "icon: _", color AS "color: _", archived, sort
        FROM categories
        ORDER BY type, sort"#
    )
    .fetch_all(executor)
    .await
}

/// Serializes changes to categories until the database transaction ends. Reads are not blocked.
pub async fn lock_categories(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("LOCK TABLE categories IN SHARE ROW EXCLUSIVE MODE")
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn insert_category(
    connection: &mut PgConnection,
    request: &CreateCategoryRequest,
) -> sqlx::Result<Category> {
    sqlx::query_as!(
        Category,
        r#"INSERT INTO categories (name, type, icon, color, sort)
        SELECT $1, $2, $3, $4, coalesce(max(sort), 0) + 1 FROM categories WHERE type = $2
        RETURNING id, name, type AS "type: _", icon AS "icon: _", color AS "color: _", archived, sort"#,
        request.name,
        request.r#type as _,
        request.icon as _,
        request.color as _,
    )
    .fetch_one(connection)
    .await
}

pub async fn update_category(
    connection: &mut PgConnection,
    id: Uuid,
    request: &UpdateCategoryRequest,
) -> sqlx::Result<Option<Category>> {
    sqlx::query_as!(
        Category,
        r#"UPDATE categories
        SET name = coalesce($2, name), icon = coalesce($3, icon), color = coalesce($4, color),
            archived = coalesce($5, archived)
        WHERE id = $1
        RETURNING id, name, type AS "type: _", icon AS "icon: _", color AS "color: _", archived, sort"#,
        id,
        request.name,
        request.icon as _,
        request.color as _,
        request.archived,
    )
    .fetch_optional(connection)
    .await
}

pub async fn has_unarchived_category(
    connection: &mut PgConnection,
    transaction_type: TransactionType,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM categories WHERE type = $1 AND NOT archived) AS "exists!""#,
        transaction_type as _,
    )
    .fetch_one(connection)
    .await
}

/// Returns the categories' type, if `ids` are distinct, all exist and all have the same one.
pub async fn find_common_type(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Option<TransactionType>> {
    sqlx::query_scalar!(
        r#"SELECT type AS "type: TransactionType"
        FROM categories
        WHERE id = ANY($1)
        GROUP BY type
        HAVING count(*) = cardinality($1)"#,
        ids,
    )
    .fetch_optional(connection)
    .await
}

pub async fn reorder_categories(
    connection: &mut PgConnection,
    transaction_type: TransactionType,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE categories
        SET sort = ordered.sort
        FROM (
            SELECT id, row_number() OVER (ORDER BY array_position($2, id) NULLS LAST, sort) AS sort
            FROM categories
            WHERE type = $1
        ) AS ordered
        WHERE categories.id = ordered.id",
        transaction_type as _,
        ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_category(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<Category>> {
    sqlx::query_as!(
        Category,
        r#"SELECT id, name, type AS "type: _", icon AS "icon: _", color AS "color: _", archived, sort
        FROM categories
        WHERE id = $1"#,
        id,
    )
    .fetch_optional(connection)
    .await
}
