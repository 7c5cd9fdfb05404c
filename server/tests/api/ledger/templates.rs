use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, collect_field};

async fn list_templates(school: &TestSchool) -> Value {
    school.staff.get("/transaction-templates").await.json()
}

#[sqlx::test]
async fn the_six_most_frequent_are_listed_with_ties_newest_first(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for amount_minor in [1, 2, 2, 2, 1, 3, 4, 5, 6, 7] {
        school
            .create_pending(json!({"amount_minor": amount_minor}))
            .await;
    }

    let templates = list_templates(&school).await;

    assert_eq!(
        collect_field(&templates, "amount_minor"),
        [2, 1, 7, 6, 5, 4]
    );
    assert_eq!(collect_field(&templates, "use_count"), [3, 2, 1, 1, 1, 1]);
}

#[sqlx::test]
async fn drafts_and_other_users_transactions_are_not_templates(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_draft().await;
    school.create_approved(json!({})).await;

    assert_eq!(list_templates(&school).await, json!([]));
}

#[sqlx::test]
async fn values_that_a_new_transaction_cannot_have_are_omitted(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_pending(json!({})).await;
    school.update_settings(json!({"currency": "EUR"})).await;
    let salary_id = school.get_category_id("Salary");
    let card_id = school.get_payment_method_id("Card");
    school
        .create_pending(json!({"currency": "EUR", "category_id": salary_id}))
        .await;
    school
        .create_pending(json!({"currency": "EUR", "payment_method_id": card_id}))
        .await;
    school.archive_category("Salary").await.assert_success();
    school.archive_payment_method("Card").await.assert_success();

    assert_eq!(list_templates(&school).await, json!([]));
}
