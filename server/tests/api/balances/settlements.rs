use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::{BANK, CASH_BOX, STAFF};
use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field, post_action};

async fn load_settlement(school: &TestSchool) -> Value {
    let path = school.build_account_path(STAFF, "/settlement").await;
    school.admin.get(&path).await.json()
}

async fn collect_approved_income(school: &TestSchool, method: &str, amount_minor: i64) {
    let income = school
        .collect_income(&school.staff, method, amount_minor)
        .await;
    school.review_transaction(&income, "approve").await;
}

#[sqlx::test]
async fn a_repeated_handover_of_approved_and_pending_cash_leaves_nothing_held(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    collect_approved_income(&school, "Cash", 10000).await;
    school.collect_income(&school.staff, "Cash", 5000).await;
    collect_approved_income(&school, "Card", 9000).await;
    let amounts = json!({"amount_minor": 15000, "expected_held_minor": 15000});
    let request = school.build_transfer(STAFF, CASH_BOX, amounts).await;

    let first = school.admin.post("/transfers", request.clone()).await;
    let second = school.admin.post("/transfers", request).await;

    assert_eq!([first.status, second.status], [201, 200]);
    assert_fields(
        &school.load_account(STAFF).await,
        json!({"balance_minor": -5000, "pending_minor": 5000, "settlement_minor": 0}),
    );
    assert_eq!(school.load_balance(CASH_BOX).await, 15000);
}

#[sqlx::test]
async fn a_repayment_counts_the_expense_once(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let method = json!({"name": "Own money", "kind": "personal"});
    let method = school.admin.post("/payment-methods", method).await.json();
    let supplies = json!({
        "amount_minor": 3850,
        "category_id": school.get_category_id("Supplies"),
        "payment_method_id": method["id"],
    });
    school
        .review_transaction(&school.create_pending(supplies).await, "approve")
        .await;

    let amounts = json!({"amount_minor": 3850, "expected_held_minor": -3850});
    school.post_transfer(BANK, STAFF, amounts).await;

    assert_eq!(school.load_year_report().await["expense_minor"], 3850);
    assert_eq!(school.load_balance(BANK).await, -3850);
    assert_eq!(school.load_balance(STAFF).await, 0);
}

#[sqlx::test]
async fn a_changed_amount_is_a_conflict_that_names_its_author(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    collect_approved_income(&school, "Cash", 10000).await;
    school.collect_income(&school.staff, "Cash", 500).await;

    let response = school
        .post_transfer(STAFF, CASH_BOX, json!({"expected_held_minor": 10000}))
        .await;

    response.assert_error(409, "stale_state");
    assert_eq!(
        response.parse_body()["conflict"],
        json!({"field": "held_minor", "current_value": 10500, "changed_by_name": STAFF}),
    );
}

#[sqlx::test]
async fn two_concurrent_settlements_make_one_transfer(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    collect_approved_income(&school, "Cash", 10000).await;
    let post_settlement =
        || school.post_transfer(STAFF, CASH_BOX, json!({"expected_held_minor": 10000}));

    tokio::join!(post_settlement(), post_settlement());

    assert_eq!(school.load_balance(CASH_BOX).await, 10000);
}

#[sqlx::test]
async fn the_breakdown_starts_from_what_the_last_transfer_left(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.collect_income(&school.staff, "Cash", 12000).await;
    school.post_transfer(STAFF, CASH_BOX, json!({})).await;
    collect_approved_income(&school, "Cash", 88550).await;
    school
        .review_transaction(&school.create_pending(json!({})).await, "approve")
        .await;
    school.collect_income(&school.staff, "Cash", 34000).await;

    let settlement = load_settlement(&school).await;

    let expected_breakdown = json!({
        "last_transfer_date": "2026-03-10",
        "carried_minor": 2000,
        "income_minor": 88550,
        "expense_minor": 4550,
        "pending_minor": 34000,
        "pending_count": 1,
    });
    assert_eq!(settlement["breakdown"], expected_breakdown);
    assert_eq!(settlement["account"]["settlement_minor"], 120000);
}

#[sqlx::test]
async fn cash_of_rejected_and_withdrawn_income_is_not_proposed_for_repayment(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let rejected = school.collect_income(&school.staff, "Cash", 6000).await;
    let withdrawn = school.collect_income(&school.staff, "Cash", 4000).await;
    school.post_transfer(STAFF, CASH_BOX, json!({})).await;
    school.review_transaction(&rejected, "reject").await;
    post_action(&school.staff, &withdrawn, "withdraw").await;
    school.create_draft().await;
    school.create_pending(json!({"amount_minor": 700})).await;

    let settlement = load_settlement(&school).await;

    assert_eq!(settlement["account"]["settlement_minor"], -700);
    assert_eq!(
        collect_field(&settlement["unresolved_transactions"], "amount_minor"),
        [4000, 6000]
    );
}
