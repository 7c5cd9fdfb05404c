//! A student's fees, adjustments and allocations, with a running balance.

use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::enrollments::models::Enrollment;
use super::enrollments::queries::list_ended_enrollments;
use super::queries::find_unknown_id;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::identity::AdminUser;
use crate::ledger::month::Month;
use crate::ledger::settings::models::Settings;
use crate::ledger::settings::queries::load_settings;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
struct Statement {
    currency: String,
    currency_exponent: i16,
    /// Latest first.
    lines: Vec<StatementLine>,
    /// The enrollments that `Student` omits, latest first.
    ended_enrollments: Vec<Enrollment>,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum StatementLineKind {
    Fee,
    Adjustment,
    Payment,
    Refund,
    RefundDiscount,
}

#[derive(Serialize, ToSchema)]
struct StatementLine {
    kind: StatementLineKind,
    /// The id of the enrollment, the adjustment or the transaction.
    record_id: Uuid,
    date: NaiveDate,
    /// Positive if the line adds to what the student owes.
    amount_minor: i64,
    /// The balance after this line. A pending line does not change it.
    balance_minor: i64,
    is_pending: bool,
    /// An enrollment's subject or an adjustment's reason.
    #[schema(required)]
    description: Option<String>,
    /// This and the following fields are `null` unless the record is a transaction.
    #[schema(required)]
    number: Option<i32>,
    #[schema(required)]
    client_id: Option<Uuid>,
    #[schema(required)]
    payment_method_id: Option<Uuid>,
    #[schema(required)]
    created_by_name: Option<String>,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_statement))
}

/// Returns a student's statement in the school's current currency.
#[utoipa::path(
    get,
    path = "/students/{id}/statement",
    tag = "students",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Statement)),
)]
async fn get_statement(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Statement>> {
    let mut connection = state.get_pool().acquire().await?;
    if find_unknown_id(&mut connection, &[id]).await?.is_some() {
        return Err(ApiError::NotFound);
    }
    let settings = load_settings(&mut *connection).await?;
    let current_month = settings.get_current_month(state.clock.now());
    Ok(Json(Statement {
        lines: list_lines(&mut connection, id, &settings, current_month).await?,
        ended_enrollments: list_ended_enrollments(&mut connection, id, current_month).await?,
        currency: settings.currency,
        currency_exponent: settings.currency_exponent,
    }))
}

async fn list_lines(
    connection: &mut PgConnection,
    student_id: Uuid,
    settings: &Settings,
    current_month: Month,
) -> sqlx::Result<Vec<StatementLine>> {
    sqlx::query_as!(
        StatementLine,
        r#"WITH lines AS (
            SELECT line.kind, id AS record_id, date, created_at, line.amount_minor,
                allocations.status = 'pending' AS is_pending, NULL AS description, number, client_id,
                payment_method_id, allocations.created_by
            FROM allocations
            JOIN transactions ON id = transaction_id,
            LATERAL (
                VALUES (CASE type WHEN 'income' THEN 'payment' ELSE 'refund' END, -paid_minor),
                    ('refund_discount', -discount_minor)
            ) AS line (kind, amount_minor)
            WHERE student_id = $1 AND allocations.currency = $2 AND line.amount_minor <> 0
                AND allocations.status IN ('pending', 'approved')
            UNION ALL
            SELECT 'adjustment', id, date, created_at, amount_minor, false, reason,
                NULL, NULL, NULL, NULL
            FROM adjustments
            WHERE student_id = $1 AND currency = $2
            UNION ALL
            SELECT 'fee', id, month::date, '-infinity', fee_minor, false, subject,
                NULL, NULL, NULL, NULL
            FROM enrollments, generate_series(
                first_month::timestamp, least(last_month, $3), make_interval(months => interval_months)
            ) AS month
            WHERE student_id = $1 AND currency = $2
                AND fee_minor * count_due_fees(month::date, month::date, interval_months, $4) > 0
        )
        SELECT kind AS "kind!: _", record_id AS "record_id!", date AS "date!",
            amount_minor AS "amount_minor!", is_pending AS "is_pending!", description, number,
            client_id, payment_method_id, display_name AS "created_by_name?",
            coalesce(sum(amount_minor) FILTER (WHERE NOT is_pending) OVER history, 0)::bigint
                AS "balance_minor!"
        FROM lines
        LEFT JOIN users ON users.id = created_by
        WINDOW history AS (ORDER BY date, lines.created_at, record_id, amount_minor)
        ORDER BY row_number() OVER history DESC"#,
        student_id,
        settings.currency,
        current_month as _,
        &settings.fee_free_months as _,
    )
    .fetch_all(connection)
    .await
}
