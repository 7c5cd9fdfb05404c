use serde_json::json;
use sqlx::PgPool;

use super::fixtures::{ADMIN, BANK, CASH_BOX, STAFF};
use crate::ledger::fixtures::{TestSchool, assert_fields};
use crate::support::LiveSocket;

async fn close_period(school: &TestSchool) {
    school
        .update_settings(json!({"closed_through_date": "2026-03-10"}))
        .await;
}

#[sqlx::test]
async fn a_deposit_moves_money_and_is_neither_income_nor_expense(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school
        .create_approved_income(json!({"amount_minor": 40000, "date": "2026-10-15"}))
        .await;
    let dashboard = school.admin.get("/dashboard").await.json();

    school
        .post_transfer(
            CASH_BOX,
            BANK,
            json!({"amount_minor": 30000, "date": "2026-10-15"}),
        )
        .await;

    assert_fields(
        &school.load_year_report().await,
        json!({"income_minor": 40000, "expense_minor": 0}),
    );
    assert_eq!(school.admin.get("/dashboard").await.json(), dashboard);
    assert_eq!(school.load_balance(CASH_BOX).await, 10000);
    assert_eq!(school.load_balance(BANK).await, 30000);
}

#[sqlx::test]
async fn a_transfer_needs_the_setup(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let response = school.post_transfer(CASH_BOX, BANK, json!({})).await;

    response.assert_error(422, "balances_not_set_up");
}

#[sqlx::test]
async fn a_transfer_accepts_the_bounds_of_its_amount_and_date(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    for overrides in [
        json!({"amount_minor": 1, "date": "2026-01-01"}),
        json!({"amount_minor": 1_000_000_000_000_i64, "date": "2026-10-16"}),
    ] {
        school
            .post_transfer(CASH_BOX, BANK, overrides)
            .await
            .assert_success();
    }
}

#[sqlx::test]
async fn an_invalid_transfer_is_rejected(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.post_account("Safe").await;
    school
        .patch_account("Safe", json!({"archived": true}))
        .await;

    for (destination, overrides, expected_code) in [
        (BANK, json!({"amount_minor": 0}), "amount_out_of_range"),
        (
            BANK,
            json!({"amount_minor": 1_000_000_000_001_i64}),
            "amount_out_of_range",
        ),
        (
            BANK,
            json!({"date": "2025-12-31"}),
            "date_before_balances_start",
        ),
        (BANK, json!({"date": "2026-10-17"}), "date_in_future"),
        (CASH_BOX, json!({}), "invalid_value"),
        ("Safe", json!({}), "money_account_archived"),
    ] {
        school
            .post_transfer(CASH_BOX, destination, overrides)
            .await
            .assert_error(422, expected_code);
    }
}

#[sqlx::test]
async fn a_transfer_typed_in_another_currency_is_a_conflict(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    let response = school
        .post_transfer(CASH_BOX, BANK, json!({"expected_currency": "EUR"}))
        .await;

    response.assert_error(409, "stale_state");
}

#[sqlx::test]
async fn a_deletion_restores_the_balances_and_can_be_repeated(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let transfer = school.post_transfer(CASH_BOX, BANK, json!({})).await.json();

    let deleted = school.delete_transfer(&transfer).await.json();

    assert_eq!(deleted["deleted_by_name"], ADMIN);
    assert_eq!(school.delete_transfer(&transfer).await.json(), deleted);
    assert_eq!(school.load_balance(BANK).await, 0);
}

#[sqlx::test]
async fn a_closing_locks_its_periods_transfers(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let transfer = school.post_transfer(CASH_BOX, BANK, json!({})).await.json();

    close_period(&school).await;

    school
        .delete_transfer(&transfer)
        .await
        .assert_error(422, "period_closed");
    school
        .post_transfer(CASH_BOX, BANK, json!({}))
        .await
        .assert_error(422, "period_closed");
}

#[sqlx::test]
async fn a_transfer_waits_for_a_closing_in_progress_and_is_rejected(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let transfer = school.post_transfer(CASH_BOX, BANK, json!({})).await.json();
    let request = school.build_transfer(CASH_BOX, BANK, json!({})).await;
    let closing_blocker = school.hold_locks("LOCK TABLE closing_events").await;

    let ((), (creation, deletion), ()) = tokio::join!(
        close_period(&school),
        async {
            school.wait_for_blocked_sessions(1).await;
            tokio::join!(
                school.admin.post("/transfers", request),
                school.delete_transfer(&transfer)
            )
        },
        async {
            school.wait_for_blocked_sessions(3).await;
            closing_blocker.rollback().await.unwrap();
        },
    );

    creation.assert_error(422, "period_closed");
    deletion.assert_error(422, "period_closed");
}

#[sqlx::test]
async fn a_closing_waits_for_a_transfer_in_progress(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let request = school.build_transfer(CASH_BOX, BANK, json!({})).await;
    let transfer_blocker = school
        .hold_locks("LOCK TABLE transfers IN SHARE MODE")
        .await;

    let (creation, balance_after_closing, ()) = tokio::join!(
        school.admin.post("/transfers", request),
        async {
            school.wait_for_blocked_sessions(1).await;
            close_period(&school).await;
            school.load_balance(BANK).await
        },
        async {
            school.wait_for_blocked_sessions(2).await;
            transfer_blocker.rollback().await.unwrap();
        },
    );

    creation.assert_success();
    assert_eq!(balance_after_closing, 10000);
}

#[sqlx::test]
async fn a_transfer_is_announced_to_its_user_and_not_to_other_staff(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let server = school.app.start_server().await;
    let mut other_socket = LiveSocket::connect(&server, &school.add_staff().await).await;
    let mut staff_socket = LiveSocket::connect(&server, &school.staff).await;

    school.post_transfer(STAFF, CASH_BOX, json!({})).await;
    assert_eq!(staff_socket.receive_topics().await, ["money_accounts"]);

    close_period(&school).await;
    assert_eq!(other_socket.receive_topics().await, ["settings"]);
}
