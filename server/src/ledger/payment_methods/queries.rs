use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{PaymentMethod, PaymentMethodKind, UpdatePaymentMethodRequest};

pub async fn list_payment_methods(
    executor: impl PgExecutor<'_>,
) -> sqlx::Result<Vec<PaymentMethod>> {
    sqlx::query_as!(
        PaymentMethod,
        r#"SELECT id, name, archived, kind AS "kind: _", money_account_id
        FROM payment_methods ORDER BY sort"#
    )
    .fetch_all(executor)
    .await
}

/// Serializes changes to payment methods until the database transaction ends.
pub async fn lock_payment_methods(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("LOCK TABLE payment_methods IN SHARE ROW EXCLUSIVE MODE")
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn insert_payment_method(
    connection: &mut PgConnection,
    name: &str,
) -> sqlx::Result<PaymentMethod> {
    sqlx::query_as!(
        PaymentMethod,
        r#"INSERT INTO payment_methods (name) VALUES ($1)
        RETURNING id, name, archived, kind AS "kind: _", money_account_id"#,
        name
    )
    .fetch_one(connection)
    .await
}

pub async fn update_payment_method(
    connection: &mut PgConnection,
    id: Uuid,
    request: &UpdatePaymentMethodRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payment_methods
        SET name = coalesce($2, name), archived = coalesce($3, archived)
        WHERE id = $1",
        id,
        request.name,
        request.archived,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// `None` keeps the current value.
pub async fn update_account_rule(
    connection: &mut PgConnection,
    id: Uuid,
    kind: Option<PaymentMethodKind>,
    money_account_id: Option<Uuid>,
) -> sqlx::Result<PaymentMethod> {
    sqlx::query_as!(
        PaymentMethod,
        r#"UPDATE payment_methods
        SET kind = coalesce($2, kind),
            money_account_id = CASE WHEN coalesce($2, kind) <> 'personal'
                THEN coalesce($3, money_account_id, get_default_money_account_id()) END
        WHERE id = $1
        RETURNING id, name, archived, kind AS "kind: _", money_account_id"#,
        id,
        kind as _,
        money_account_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn has_unarchived_payment_method(connection: &mut PgConnection) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM payment_methods WHERE NOT archived) AS "exists!""#
    )
    .fetch_one(connection)
    .await
}

pub async fn find_payment_method(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<PaymentMethod>> {
    sqlx::query_as!(
        PaymentMethod,
        r#"SELECT id, name, archived, kind AS "kind: _", money_account_id
        FROM payment_methods WHERE id = $1"#,
        id
    )
    .fetch_optional(connection)
    .await
}
