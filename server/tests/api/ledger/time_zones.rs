use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields};

async fn get_schedule(pool: PgPool, time_zone: &str) -> Value {
    let school = TestSchool::new(pool).await;
    school
        .update_settings(json!({"time_zone": time_zone}))
        .await;
    school.staff.get("/settings/utc-offset").await.json()
}

#[sqlx::test]
async fn the_schedule_has_a_year_of_daylight_saving_changes(pool: PgPool) {
    assert_eq!(
        get_schedule(pool, "America/Los_Angeles").await,
        json!({
            "offset_seconds": -7 * 3600,
            "changes": [
                {"at": "2026-11-01T09:00:00Z", "offset_seconds": -8 * 3600},
                {"at": "2027-03-14T10:00:00Z", "offset_seconds": -7 * 3600},
            ],
        }),
    );
}

#[sqlx::test]
async fn a_school_on_an_alias_has_a_schedule(pool: PgPool) {
    assert_eq!(
        get_schedule(pool, "Asia/Calcutta").await,
        json!({"offset_seconds": 19_800, "changes": []}),
    );
}

#[sqlx::test]
async fn each_time_zone_has_its_current_offset(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    assert_fields(
        &school.admin.get("/time-zone-offsets").await.json(),
        json!({"Asia/Kolkata": 19_800, "Europe/Berlin": 7200, "UTC": 0}),
    );
}
