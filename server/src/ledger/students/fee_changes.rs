//! Changes a fee from a chosen month on, so that the earlier months keep theirs.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::changes::publish_students;
use super::enrollments::validation::check_fee;
use crate::error::{ApiError, ApiResult, Conflict};
use crate::extract::Json;
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::AdminUser;
use crate::ledger::month::Month;
use crate::ledger::settings::queries::lock_settings_for_update;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
struct FeeChangeRequest {
    /// Chosen by the client. A repeat by the same user changes nothing.
    client_id: Uuid,
    /// With `interval_months`, selects the enrollments of active students in the current currency.
    current_fee_minor: i64,
    interval_months: i32,
    /// Limits the change to one enrollment.
    #[schema(nullable = false)]
    enrollment_id: Option<Uuid>,
    #[schema(minimum = 0, maximum = 100000000)]
    fee_minor: i64,
    /// `fee_minor` applies from each enrollment's next due month on or after this one.
    first_month: Month,
}

#[derive(Serialize, Deserialize, ToSchema)]
struct FeeChangeResult {
    student_count: usize,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(change_fee))
}

/// Ends each selected enrollment and starts another with the new fee.
///
/// An enrollment that an earlier change moved to `current_fee_minor` from `first_month` on is
/// skipped, so that raising one fee after another raises nobody twice. If only such enrollments
/// match, the request corrects that earlier change.
///
/// Returns 409 `stale_state` if no enrollment has that fee due in or after `first_month`.
#[utoipa::path(
    post,
    path = "/fee-changes",
    tag = "students",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = FeeChangeResult)),
)]
async fn change_fee(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Json(request): Json<FeeChangeRequest>,
) -> ApiResult<Json<FeeChangeResult>> {
    let key = IdempotencyKey::from_client_id("fee_change", request.client_id);
    let mut db_transaction = state.get_pool().begin().await?;
    // Every other write to an enrollment holds the shared lock.
    let settings = lock_settings_for_update(&mut db_transaction).await?;
    if key.claim(&mut db_transaction, admin.id).await? == KeyUse::Replay {
        return Ok(Json(key.load_result(&mut db_transaction, admin.id).await?));
    }

    check_fee(request.fee_minor)?;
    let student_ids =
        split_enrollments(&mut db_transaction, &request, &settings.currency, admin.id).await?;
    if student_ids.is_empty() {
        return Err(ApiError::StaleState(Conflict {
            field: "fee_minor".to_owned(),
            current_value: serde_json::Value::Null,
            changed_by_name: find_editor_name(&mut db_transaction, &request).await?,
        }));
    }
    let result = FeeChangeResult {
        student_count: student_ids.len(),
    };
    key.save_result(&mut db_transaction, admin.id, &result)
        .await?;
    publish_students(&mut db_transaction, &student_ids).await?;
    db_transaction.commit().await?;
    Ok(Json(result))
}

/// Returns the affected students. An enrollment without an earlier due month is changed in place.
async fn split_enrollments(
    connection: &mut PgConnection,
    request: &FeeChangeRequest,
    currency: &str,
    editor_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"WITH matching AS (
            SELECT enrollments.*, next_due_month, next_due_month = first_month AND EXISTS (
                SELECT FROM enrollments AS previous
                WHERE previous.student_id = enrollments.student_id
                    AND previous.last_month = enrollments.first_month - interval '1 month'
                    AND previous.subject IS NOT DISTINCT FROM enrollments.subject
                    AND previous.fee_minor <> enrollments.fee_minor
                    AND previous.currency = enrollments.currency
            ) AS is_already_changed
            FROM enrollments
            JOIN students ON students.id = student_id,
            LATERAL (
                SELECT greatest(get_month_index($5) - get_month_index(first_month), 0)
            ) AS elapsed (month_count),
            LATERAL (
                SELECT (first_month + make_interval(
                    months => (month_count + interval_months - 1) / interval_months * interval_months
                ))::date
            ) AS due (next_due_month)
            WHERE fee_minor = $1 AND interval_months = $2 AND currency = $6 AND NOT archived
                AND enrollments.id = coalesce($3, enrollments.id)
                AND (last_month IS NULL OR last_month >= next_due_month)
        ), selected AS (
            SELECT * FROM matching
            WHERE NOT is_already_changed OR (SELECT bool_and(is_already_changed) FROM matching)
        ), changed AS (
            UPDATE enrollments SET fee_minor = $4
            WHERE id IN (SELECT id FROM selected WHERE next_due_month = first_month)
        ), ended AS (
            UPDATE enrollments SET last_month = next_due_month - interval '1 month'
            FROM selected
            WHERE enrollments.id = selected.id AND next_due_month > selected.first_month
        ), started AS (
            INSERT INTO enrollments (
                student_id, subject, teacher_id, currency, interval_months, last_month, fee_minor,
                first_month
            )
            SELECT student_id, subject, teacher_id, currency, interval_months, last_month, $4,
                next_due_month
            FROM selected
            WHERE next_due_month > first_month
        ), editors AS (
            INSERT INTO field_editors (record_id, field, editor_id)
            SELECT id, CASE next_due_month WHEN first_month THEN 'fee_minor' ELSE 'last_month' END, $7
            FROM selected
            ON CONFLICT (record_id, field) DO UPDATE SET editor_id = excluded.editor_id
        )
        SELECT DISTINCT student_id AS "student_id!" FROM selected"#,
        request.current_fee_minor,
        request.interval_months,
        request.enrollment_id,
        request.fee_minor,
        request.first_month as _,
        currency,
        editor_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns who changed the requested enrollment, or ended the latest one with the requested fee.
async fn find_editor_name(
    connection: &mut PgConnection,
    request: &FeeChangeRequest,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT display_name
        FROM enrollments
        JOIN field_editors ON record_id = enrollments.id AND field IN ('fee_minor', 'last_month')
        JOIN users ON users.id = editor_id
        WHERE coalesce(enrollments.id = $1, fee_minor = $2)
        ORDER BY last_month DESC
        LIMIT 1",
        request.enrollment_id,
        request.current_fee_minor,
    )
    .fetch_optional(connection)
    .await
}
