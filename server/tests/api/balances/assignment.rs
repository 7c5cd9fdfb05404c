use serde_json::json;
use sqlx::PgPool;

use super::fixtures::{ADMIN, BANK, CASH_BOX, STAFF};
use crate::ledger::fixtures::{TestSchool, assert_fields, get_path, post_action};

#[sqlx::test]
async fn the_method_kind_and_the_role_select_the_account(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school
        .patch_payment_method("Mobile payment", json!({"kind": "personal"}))
        .await;

    for (user, method, expected_account) in [
        (&school.staff, "Cash", STAFF),
        (&school.admin, "Cash", CASH_BOX),
        (&school.staff, "Card", BANK),
        (&school.admin, "Card", BANK),
        (&school.staff, "Mobile payment", STAFF),
        (&school.admin, "Mobile payment", ADMIN),
    ] {
        let transaction = school.collect_income(user, method, 100).await;

        let expected_id = school.load_account_id(expected_account).await;
        assert_eq!(transaction["money_account_id"], expected_id, "{method}");
    }
}

#[sqlx::test]
async fn a_draft_gets_its_account_by_the_role_at_submission(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let draft = school.create_draft().await;
    school.change_role(&school.staff, "admin").await;

    let submitted = post_action(&school.staff, &draft, "submit").await.json();

    assert!(draft["money_account_id"].is_null());
    assert_eq!(
        submitted["money_account_id"],
        school.load_account_id(CASH_BOX).await
    );
}

#[sqlx::test]
async fn a_resubmission_after_a_promotion_keeps_the_account(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let income = school.collect_income(&school.staff, "Cash", 5000).await;
    post_action(&school.staff, &income, "withdraw").await;
    school.change_role(&school.staff, "admin").await;

    post_action(&school.staff, &income, "submit").await;

    assert_eq!(school.load_balance(STAFF).await, 5000);
}

#[sqlx::test]
async fn a_new_method_selects_the_account_by_the_role_of_the_first_submission(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let income = school.collect_income(&school.staff, "Card", 5000).await;
    school.review_transaction(&income, "reject").await;
    school.change_role(&school.staff, "admin").await;

    let changes = json!({"payment_method_id": school.get_payment_method_id("Cash")});
    school.staff.patch(&get_path(&income), changes).await;
    post_action(&school.staff, &income, "submit").await;

    assert_eq!(school.load_balance(STAFF).await, 5000);
}

#[sqlx::test]
async fn a_remapped_method_affects_only_later_submissions(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let earlier = school.collect_income(&school.staff, "Card", 100).await;
    let savings = school.post_account("Savings").await.json();

    school
        .patch_payment_method("Card", json!({"money_account_id": savings["id"]}))
        .await;
    school.review_transaction(&earlier, "approve").await;
    school.collect_income(&school.admin, "Card", 200).await;

    assert_eq!(school.load_balance(BANK).await, 100);
    assert_eq!(school.load_balance("Savings").await, 200);
}

#[sqlx::test]
async fn a_new_method_uses_the_bank_by_default(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let method = school
        .admin
        .post("/payment-methods", json!({"name": "Cheque"}))
        .await;

    let bank_id = school.load_account_id(BANK).await;
    assert_fields(
        &method.json(),
        json!({"kind": "account", "money_account_id": bank_id}),
    );
}

#[sqlx::test]
async fn a_method_cannot_use_a_users_account(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let changes = json!({"money_account_id": school.load_account_id(STAFF).await});

    let response = school.patch_payment_method("Card", changes).await;

    response.assert_invalid_field("invalid_value", "money_account_id");
}
