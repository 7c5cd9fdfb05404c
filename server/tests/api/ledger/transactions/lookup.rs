use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, collect_field, get_path};
use crate::support::{TestResponse, TestUser};

async fn look_up_transactions(user: &TestUser, transactions: &[&Value]) -> TestResponse {
    let ids: Vec<&str> = transactions
        .iter()
        .map(|transaction| transaction["id"].as_str().unwrap())
        .collect();
    user.get(&format!("/transaction-lookup?ids={}", ids.join(",")))
        .await
}

#[sqlx::test]
async fn staff_receive_only_their_own_transactions(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let own = school.create_pending(json!({})).await;
    let other = school.create_approved(json!({})).await;

    let response = look_up_transactions(&school.staff, &[&own, &other]).await;

    assert_eq!(
        json!(collect_field(&response.json(), "id")),
        json!([own["id"]])
    );
}

#[sqlx::test]
async fn only_an_admin_receives_the_possible_duplicate(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let first = school
        .create_approved(json!({"description": "Strings"}))
        .await;
    let second = school
        .create_pending(json!({"description": "Strings"}))
        .await;

    let admin_records = look_up_transactions(&school.admin, &[&second]).await.json();
    let staff_records = look_up_transactions(&school.staff, &[&second]).await.json();

    assert_eq!(admin_records[0]["possible_duplicate"]["id"], first["id"]);
    assert_eq!(
        staff_records[0].get("possible_duplicate"),
        Some(&Value::Null)
    );
}

#[sqlx::test]
async fn a_deleted_transaction_is_returned(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    school
        .staff
        .delete(&get_path(&draft))
        .await
        .assert_success();

    let records = look_up_transactions(&school.staff, &[&draft]).await.json();

    assert_eq!(records[0]["status"], "deleted");
}

#[sqlx::test]
async fn more_than_100_ids_are_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    let response = look_up_transactions(&school.staff, &[&draft; 101]).await;

    response.assert_invalid_field("invalid_value", "ids");
}
