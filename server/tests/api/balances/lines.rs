use serde_json::{Value, json};
use sqlx::PgPool;

use super::checks::create_check;
use super::fixtures::{ADMIN, BANK, CASH_BOX, STAFF};
use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field};
use crate::support::TestUser;

/// Reads all of an account's lines, two at a time.
pub async fn list_lines(school: &TestSchool, user: &TestUser, account: &str) -> Value {
    let path = school.build_account_path(account, "/lines?limit=2").await;
    let mut page = user.get(&path).await.json();
    let mut lines = page["items"].as_array().unwrap().clone();
    while let Some(cursor) = page["next_cursor"].as_str() {
        page = user.get(&format!("{path}&cursor={cursor}")).await.json();
        lines.extend_from_slice(page["items"].as_array().unwrap());
    }
    json!(lines)
}

#[sqlx::test]
async fn the_running_balance_continues_across_pages_down_to_the_opening_amount(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school
        .patch_account(CASH_BOX, json!({"opening_minor": 50000}))
        .await;
    school.collect_income(&school.admin, "Cash", 3000).await;
    create_check(&school, CASH_BOX, 0).await;
    school.post_transfer(CASH_BOX, BANK, json!({})).await;
    school
        .create_approved(json!({"amount_minor": 200, "date": "2026-01-01"}))
        .await;

    let lines = list_lines(&school, &school.admin, CASH_BOX).await;

    assert_eq!(
        collect_field(&lines, "kind"),
        ["transfer", "check", "transaction", "transaction", "opening"]
    );
    assert_eq!(
        collect_field(&lines, "balance_minor"),
        [42800, 52800, 52800, 49800, 50000]
    );
}

#[sqlx::test]
async fn only_a_users_account_lists_pending_transactions(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.collect_income(&school.staff, "Cash", 100).await;
    school.collect_income(&school.staff, "Card", 200).await;

    let staff_lines = list_lines(&school, &school.admin, STAFF).await;
    let bank_lines = list_lines(&school, &school.admin, BANK).await;

    assert_eq!(collect_field(&staff_lines, "balance_minor"), [100, 0]);
    assert_eq!(collect_field(&bank_lines, "kind"), ["opening"]);
}

#[sqlx::test]
async fn a_deleted_transfer_stays_as_a_line_without_an_amount(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let transfer = school.post_transfer(CASH_BOX, BANK, json!({})).await.json();
    let deleted = school.delete_transfer(&transfer).await.json();

    let lines = list_lines(&school, &school.admin, BANK).await;

    assert_fields(
        &lines[0],
        json!({"amount_minor": 0, "balance_minor": 0, "transfer": deleted}),
    );
}

#[sqlx::test]
async fn staff_see_who_recorded_their_handover(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.post_transfer(STAFF, CASH_BOX, json!({})).await;

    let lines = list_lines(&school, &school.staff, STAFF).await;

    assert_eq!(lines[0]["transfer"]["created_by_name"], ADMIN);
}

#[sqlx::test]
async fn another_accounts_lines_return_404_to_staff(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    for account in [CASH_BOX, ADMIN] {
        let path = school.build_account_path(account, "/lines").await;
        school.staff.get(&path).await.assert_error(404, "not_found");
    }
}
