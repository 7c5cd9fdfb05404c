use ledgerline_server::identity::Role;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{correct_amount, post_correction};
use crate::ledger::fixtures::{TestSchool, list_numbers};
use crate::support::TestResponse;

/// Releases both requests once they wait for the transaction's lock. Returns their sorted statuses.
async fn send_concurrently(
    school: &TestSchool,
    first: impl Future<Output = TestResponse>,
    second: impl Future<Output = TestResponse>,
) -> [u16; 2] {
    let locks = school
        .hold_locks("SELECT FROM transactions FOR UPDATE")
        .await;
    let (first, second, ()) = tokio::join!(first, second, async {
        school.wait_for_blocked_sessions(2).await;
        locks.rollback().await.unwrap();
    });
    let mut statuses = [first.status.as_u16(), second.status.as_u16()];
    statuses.sort_unstable();
    statuses
}

#[sqlx::test]
async fn concurrent_corrections_by_two_admins_create_one_replacement(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let other_admin = school.app.create_user("Dana Lee", Role::Admin).await;
    let original = school.create_approved(json!({})).await;

    let first = correct_amount(&school.admin, &original, 5450);
    let second = correct_amount(&other_admin, &original, 5540);

    assert_eq!(send_concurrently(&school, first, second).await, [201, 409]);
    assert_eq!(list_numbers(&school.admin, "").await, [2]);
}

#[sqlx::test]
async fn concurrent_copies_of_a_correction_create_one_replacement(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school.create_approved(json!({})).await;
    let fields = json!({"client_id": Uuid::new_v4(), "amount_minor": 5450});
    let send_request = || post_correction(&school.admin, &original, fields.clone());

    let statuses = send_concurrently(&school, send_request(), send_request()).await;

    assert_eq!(statuses, [200, 201]);
    assert_eq!(list_numbers(&school.admin, "").await, [2]);
}

#[sqlx::test]
async fn a_repeated_correction_returns_the_replacement_even_after_a_closing(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school.create_approved(json!({})).await;
    let fields = json!({"client_id": Uuid::new_v4(), "amount_minor": 5450});
    let send_request = || post_correction(&school.admin, &original, fields.clone());
    let replacement = send_request().await.json();
    school
        .update_settings(json!({"closed_through_date": "2026-03-31"}))
        .await;

    assert_eq!(send_request().await.json(), replacement);
    assert_eq!(list_numbers(&school.admin, "").await, [2]);
}

#[sqlx::test]
async fn another_version_returns_409(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school.create_approved(json!({})).await;

    let response = post_correction(&school.admin, &original, json!({"expected_version": 7})).await;

    response.assert_error(409, "version_conflict");
}

#[sqlx::test]
async fn a_pending_transaction_cannot_be_corrected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let pending = school.create_pending(json!({})).await;

    let response = correct_amount(&school.admin, &pending, 5450).await;

    response.assert_error(409, "status_conflict");
}

#[sqlx::test]
async fn both_dates_must_be_open(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let closed = school.create_approved(json!({"date": "2026-03-31"})).await;
    let open = school.create_approved(json!({"date": "2026-04-01"})).await;
    school
        .update_settings(json!({"closed_through_date": "2026-03-31"}))
        .await;

    for (original, date) in [(closed, "2026-04-01"), (open, "2026-03-31")] {
        let response = post_correction(&school.admin, &original, json!({"date": date})).await;
        response.assert_invalid_field("period_closed", "date");
    }
}
