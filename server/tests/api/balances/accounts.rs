use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::fixtures::{ADMIN, BANK, CASH_BOX, STAFF};
use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field};

#[sqlx::test]
async fn an_admin_lists_the_seeded_accounts_and_one_for_each_user(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let accounts = school.admin.get("/money-accounts").await.json();

    assert_eq!(
        collect_field(&accounts, "name"),
        [BANK, CASH_BOX, ADMIN, STAFF]
    );
}

#[sqlx::test]
async fn staff_list_only_their_own_account(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    let accounts = school.staff.get("/money-accounts").await.json();

    assert_eq!(collect_field(&accounts, "name"), [STAFF]);
}

#[sqlx::test]
async fn a_transaction_before_the_start_date_changes_no_balance(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school
        .patch_account(CASH_BOX, json!({"opening_minor": 50000}))
        .await;

    school
        .create_approved(json!({"amount_minor": 8000, "date": "2025-12-15"}))
        .await;
    school
        .create_approved(json!({"amount_minor": 2000, "date": "2026-01-01"}))
        .await;

    assert_eq!(school.load_balance(CASH_BOX).await, 48000);
}

#[sqlx::test]
async fn a_pending_transaction_counts_only_as_pending(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    school.collect_income(&school.staff, "Card", 9000).await;

    assert_fields(
        &school.load_account(BANK).await,
        json!({"balance_minor": 0, "pending_minor": 9000, "pending_count": 1}),
    );
}

#[sqlx::test]
async fn a_repeated_creation_returns_the_same_account(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let request = json!({"client_id": Uuid::new_v4(), "name": "Savings", "opening_minor": -500});
    let first = school.admin.post("/money-accounts", request.clone()).await;

    let second = school.admin.post("/money-accounts", request).await;

    assert_eq!([first.status, second.status], [201, 200]);
    assert_eq!(second.json(), first.json());
    assert_eq!(second.json()["balance_minor"], -500);
}

#[sqlx::test]
async fn an_account_name_is_unique_ignoring_case(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    school
        .post_account("BANK")
        .await
        .assert_invalid_field("name_taken", "name");
}

#[sqlx::test]
async fn archiving_needs_a_zero_balance(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.post_account("Safe").await;
    school.post_transfer(BANK, "Safe", json!({})).await;

    let response = school
        .patch_account("Safe", json!({"archived": true}))
        .await;

    response.assert_error(422, "money_account_not_empty");
}

#[sqlx::test]
async fn archiving_needs_no_unarchived_payment_method(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let archive_cash_box = || school.patch_account(CASH_BOX, json!({"archived": true}));

    archive_cash_box()
        .await
        .assert_error(422, "money_account_in_use");
    school.archive_payment_method("Cash").await;
    archive_cash_box().await.assert_success();
}

#[sqlx::test]
async fn a_payment_method_of_an_archived_account_cannot_be_restored(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.archive_payment_method("Cash").await;
    school
        .patch_account(CASH_BOX, json!({"archived": true}))
        .await;

    let response = school
        .patch_payment_method("Cash", json!({"archived": false}))
        .await;

    response.assert_error(422, "money_account_archived");
}

#[sqlx::test]
async fn a_users_account_can_be_neither_renamed_nor_archived(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    for changes in [json!({"name": "Wallet"}), json!({"archived": true})] {
        school
            .patch_account(STAFF, changes)
            .await
            .assert_error(422, "invalid_value");
    }
}

#[sqlx::test]
async fn a_stale_opening_amount_is_a_conflict_that_names_its_editor(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school
        .patch_account(BANK, json!({"opening_minor": 100}))
        .await;

    let changes = json!({"opening_minor": 200, "expected_opening_minor": 0});
    let response = school.patch_account(BANK, changes).await;

    response.assert_error(409, "stale_state");
    assert_fields(
        &response.parse_body()["conflict"],
        json!({"current_value": 100, "changed_by_name": ADMIN}),
    );
}

#[sqlx::test]
async fn totals_cover_the_approved_transactions_and_transfers_of_a_range(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school
        .patch_account(CASH_BOX, json!({"opening_minor": 50000}))
        .await;
    for date in ["2026-02-28", "2026-03-01", "2026-04-01"] {
        school
            .create_approved(json!({"amount_minor": 1000, "date": date}))
            .await;
    }
    school
        .post_transfer(BANK, CASH_BOX, json!({"date": "2026-03-31"}))
        .await;

    let totals = school
        .admin
        .get("/money-account-totals?from=2026-03-01&to=2026-03-31")
        .await
        .json();

    assert_eq!(collect_field(&totals, "name"), [BANK, CASH_BOX]);
    assert_fields(
        &totals[1],
        json!({"opening_minor": 49000, "in_minor": 10000, "out_minor": 1000, "closing_minor": 58000}),
    );
}

#[sqlx::test]
async fn a_range_before_the_start_date_has_no_totals(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    let totals = school
        .admin
        .get("/money-account-totals?to=2025-12-31")
        .await;

    assert_eq!(totals.json(), json!([]));
}
