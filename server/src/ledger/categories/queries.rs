use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{Category, CreateCategoryRequest, UpdateCategoryRequest};
use crate::ledger::transactions::models::TransactionType;

pub async fn list_categories(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Category>> {
    sqlx::query_as!(
        Category,
        r#"SELECT id, name, type AS "type: _", icon AS "icon: _", color AS "color: _", archived, sort,
            is_student_fee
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
        r#"INSERT INTO categories (name, type, icon, color, is_student_fee, sort)
        SELECT $1, $2, $3, $4, $5, coalesce(max(sort), 0) + 1 FROM categories WHERE type = $2
        RETURNING id, name, type AS "type: _", icon AS "icon: _", color AS "color: _", archived, sort,
            is_student_fee"#,
        request.name,
        request.r#type as _,
        request.icon as _,
        request.color as _,
        request.is_student_fee && request.r#type == TransactionType::Income,
    )
    .fetch_one(connection)
    .await
}

pub async fn update_category(
    connection: &mut PgConnection,
    id: Uuid,
    request: &UpdateCategoryRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE categories
        SET name = coalesce($2, name), icon = coalesce($3, icon), color = coalesce($4, color),
            archived = coalesce($5, archived),
            is_student_fee = coalesce($6, is_student_fee) AND type = 'income'
        WHERE id = $1",
        id,
        request.name,
        request.icon as _,
        request.color as _,
        request.archived,
        request.is_student_fee,
    )
    .execute(connection)
    .await?;
    Ok(())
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

/// Lists, in order, the categories that have the type of the category `id`.
pub async fn list_ids_of_same_type(
    connection: &mut PgConnection,
    id: Option<&Uuid>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM categories
        WHERE type = (SELECT type FROM categories WHERE id = $1)
        ORDER BY sort",
        id,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_category(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<Category>> {
    sqlx::query_as!(
        Category,
        r#"SELECT id, name, type AS "type: _", icon AS "icon: _", color AS "color: _", archived, sort,
            is_student_fee
        FROM categories
        WHERE id = $1"#,
        id,
    )
    .fetch_optional(connection)
    .await
}
