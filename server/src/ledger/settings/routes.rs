use axum::extract::State;
use chrono::{DateTime, Days, Utc};
use chrono_tz::TZ_VARIANTS;
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{Settings, UpdateSettingsRequest};
use super::{queries, utc_offsets};
use crate::error::ApiResult;
use crate::extract::Json;
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::{AdminUser, CurrentUser};
use crate::ledger::balances;
use crate::ledger::closings::queries::insert_closing_event;
use crate::ledger::currencies::{Currency, list_current_currencies, register_currency};
use crate::ledger::dates::check_ledger_date;
use crate::ledger::students::enrollments::queries::end_enrollments;
use crate::live::{self, Change};
use crate::stale_state::RecordEdit;
use crate::state::AppState;
use crate::validation::parse_name;

/// The settings are a single row without an id.
pub const SETTINGS_RECORD_ID: Uuid = Uuid::nil();
const MAX_SCHOOL_NAME_LENGTH: usize = 80;

/// Excludes legacy names such as `EST` and `US/Eastern`, which `PATCH /settings` still accepts.
const TIME_ZONE_PREFIXES: [&str; 11] = [
    "Africa/",
    "America/",
    "Antarctica/",
    "Arctic/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
    "UTC",
];

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_settings, update_settings))
        .routes(routes!(list_currencies))
        .routes(routes!(list_time_zones))
        .merge(utc_offsets::build_router())
}

/// Returns the school's settings.
#[utoipa::path(
    get,
    path = "/settings",
    tag = "settings",
    responses((status = OK, body = Settings)),
)]
async fn get_settings(
    State(state): State<AppState>,
    _user: CurrentUser,
) -> ApiResult<Json<Settings>> {
    Ok(Json(queries::load_settings(&state.get_pool()).await?))
}

/// Changes the school's settings, or closes or reopens a period.
#[utoipa::path(
    patch,
    path = "/settings",
    tag = "settings",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = Settings)),
)]
async fn update_settings(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    idempotency_key: IdempotencyKey,
    Json(request): Json<UpdateSettingsRequest>,
) -> ApiResult<Json<Settings>> {
    let mut db_transaction = state.get_pool().begin().await?;
    let current_settings = queries::lock_settings_for_update(&mut db_transaction).await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::Replay {
        return Ok(Json(current_settings));
    }

    register_changes(&mut db_transaction, &admin, &current_settings, &request).await?;
    let previous_date = current_settings.closed_through_date;
    let settings = apply_update(
        &mut db_transaction,
        current_settings,
        request,
        state.clock.now(),
    )
    .await?;

    queries::save_settings(&mut db_transaction, &settings).await?;
    if settings.closed_through_date != previous_date {
        insert_closing_event(
            &mut db_transaction,
            admin.id,
            previous_date,
            settings.closed_through_date,
        )
        .await?;
    }
    live::notify(&mut db_transaction, Change::Settings).await?;
    db_transaction.commit().await?;
    Ok(Json(settings))
}

async fn register_changes(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    current: &Settings,
    request: &UpdateSettingsRequest,
) -> ApiResult<()> {
    let mut edit = RecordEdit::new(connection, SETTINGS_RECORD_ID, admin.id);
    edit.register_change(
        "school_name",
        &current.school_name,
        &request.expected_school_name,
        &request.school_name,
    )
    .await?;
    edit.register_change(
        "currency",
        &current.currency,
        &request.expected_currency,
        &request.currency,
    )
    .await?;
    edit.register_change(
        "fee_free_months",
        &current.fee_free_months,
        &request.expected_fee_free_months,
        &request.fee_free_months,
    )
    .await?;
    edit.register_change(
        "time_zone",
        &current.time_zone,
        &request.expected_time_zone,
        &request.time_zone,
    )
    .await?;
    edit.register_change(
        "balances_start_date",
        &current.balances_start_date,
        &request.expected_balances_start_date,
        &request.balances_start_date.map(Some),
    )
    .await?;
    edit.register_change(
        "fiscal_year_start_month",
        &current.fiscal_year_start_month,
        &request.expected_fiscal_year_start_month,
        &request.fiscal_year_start_month,
    )
    .await?;
    edit.register_change(
        "closed_through_date",
        &current.closed_through_date,
        &request.expected_closed_through_date,
        &request.closed_through_date,
    )
    .await
}

async fn apply_update(
    connection: &mut PgConnection,
    mut settings: Settings,
    request: UpdateSettingsRequest,
    now: DateTime<Utc>,
) -> ApiResult<Settings> {
    if let Some(school_name) = request.school_name {
        settings.school_name = parse_name("school_name", &school_name, MAX_SCHOOL_NAME_LENGTH)?;
        settings.setup_completed = true;
    }
    if let Some(code) = request.currency {
        settings.currency_exponent = register_currency(connection, &code).await?;
        if code != settings.currency {
            balances::setup::reset_setup(connection, &mut settings).await?;
            end_enrollments(connection, None, settings.get_current_month(now)).await?;
        }
        settings.currency = code;
    }
    if let Some(mut months) = request.fee_free_months {
        months.sort();
        months.dedup();
        settings.fee_free_months = months;
    }
    if let Some(shows_getting_started) = request.shows_getting_started {
        settings.shows_getting_started = shows_getting_started;
    }
    if let Some(time_zone) = request.time_zone {
        settings.time_zone = time_zone;
    }
    if let Some(year_start) = request.fiscal_year_start_month {
        settings.fiscal_year_start_month = year_start;
    }
    if let Some(closed_through_date) = request.closed_through_date {
        if let Some(date) = closed_through_date {
            let yesterday = settings.get_today(now) - Days::new(1);
            check_ledger_date("closed_through_date", date, yesterday)?;
        }
        settings.closed_through_date = closed_through_date;
        settings.max_closed_through_date =
            settings.max_closed_through_date.max(closed_through_date);
    }
    if let Some(start_date) = request.balances_start_date {
        balances::setup::set_start_date(connection, &mut settings, start_date, now).await?;
    }
    Ok(settings)
}

/// Lists the currencies that a school can choose.
#[utoipa::path(
    get,
    path = "/currencies",
    tag = "settings",
    responses((status = OK, body = Vec<Currency>)),
)]
async fn list_currencies(
    State(state): State<AppState>,
    _user: CurrentUser,
) -> ApiResult<Json<Vec<Currency>>> {
    Ok(Json(list_current_currencies(&state.get_pool()).await?))
}

/// Lists the time zones that a school can choose.
#[utoipa::path(
    get,
    path = "/time-zones",
    tag = "settings",
    responses((status = OK, body = Vec<String>)),
)]
async fn list_time_zones(_user: CurrentUser) -> Json<Vec<&'static str>> {
    let names = TZ_VARIANTS
        .iter()
        .map(|time_zone| time_zone.name())
        .filter(|name| {
            TIME_ZONE_PREFIXES
                .iter()
                .any(|prefix| name.starts_with(prefix))
        });
    Json(names.collect())
}
