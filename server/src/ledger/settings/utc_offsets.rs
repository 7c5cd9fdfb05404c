//! UTC offsets for the app, whose JavaScript engine has no reliable time zone data.

use std::collections::BTreeMap;

use axum::extract::State;
use chrono::{DateTime, Offset, SubsecRound, TimeDelta, Utc};
use chrono_tz::{TZ_VARIANTS, Tz};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::queries::load_settings;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::identity::CurrentUser;
use crate::state::AppState;

const SCHEDULE_DAY_COUNT: i64 = 366;

#[derive(Serialize, ToSchema)]
struct UtcOffsetSchedule {
    /// The current offset, positive east of Greenwich.
    offset_seconds: i32,
    /// The changes in the next 366 days, earliest first.
    changes: Vec<UtcOffsetChange>,
}

#[derive(Serialize, ToSchema)]
struct UtcOffsetChange {
    /// The first instant at which `offset_seconds` applies.
    at: DateTime<Utc>,
    offset_seconds: i32,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_utc_offset_schedule))
        .routes(routes!(list_time_zone_offsets))
}

/// Returns the school's UTC offset and its coming changes, from which a client derives today.
#[utoipa::path(
    get,
    path = "/settings/utc-offset",
    tag = "settings",
    responses((status = OK, body = UtcOffsetSchedule)),
)]
async fn get_utc_offset_schedule(
    State(state): State<AppState>,
    _user: CurrentUser,
) -> ApiResult<Json<UtcOffsetSchedule>> {
    let time_zone = load_settings(&state.get_pool()).await?.time_zone;
    let now = state.clock.now().trunc_subsecs(0);
    Ok(Json(UtcOffsetSchedule {
        offset_seconds: get_offset_seconds(time_zone, now),
        changes: (0..SCHEDULE_DAY_COUNT)
            .filter_map(|day_index| find_offset_change(time_zone, now + TimeDelta::days(day_index)))
            .collect(),
    }))
}

/// Returns the current UTC offset, in seconds, of every time zone name that the server accepts.
#[utoipa::path(
    get,
    path = "/time-zone-offsets",
    tag = "settings",
    responses((status = OK, body = BTreeMap<String, i32>)),
)]
async fn list_time_zone_offsets(
    State(state): State<AppState>,
    _user: CurrentUser,
) -> Json<BTreeMap<&'static str, i32>> {
    let now = state.clock.now();
    let offsets = TZ_VARIANTS
        .iter()
        .map(|&time_zone| (time_zone.name(), get_offset_seconds(time_zone, now)));
    Json(offsets.collect())
}

fn get_offset_seconds(time_zone: Tz, instant: DateTime<Utc>) -> i32 {
    let offset = instant.with_timezone(&time_zone).offset().fix();
    offset.local_minus_utc()
}

/// Bisects the 24 hours after `start`, because chrono-tz does not expose its transitions.
fn find_offset_change(time_zone: Tz, mut start: DateTime<Utc>) -> Option<UtcOffsetChange> {
    let mut end = start + TimeDelta::days(1);
    let offset_seconds = get_offset_seconds(time_zone, end);
    if get_offset_seconds(time_zone, start) == offset_seconds {
        return None;
    }
    while end - start > TimeDelta::seconds(1) {
        let midpoint = start + TimeDelta::seconds((end - start).num_seconds() / 2);
        if get_offset_seconds(time_zone, midpoint) == offset_seconds {
            end = midpoint;
        } else {
            start = midpoint;
        }
    }
    Some(UtcOffsetChange {
        at: end,
        offset_seconds,
    })
}
