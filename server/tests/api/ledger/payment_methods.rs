use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, collect_field};
use crate::support::TestResponse;

const SEEDED_NAMES: [&str; 4] = ["Cash", "Card", "Bank transfer", "Mobile payment"];

#[sqlx::test]
async fn payment_methods_stay_in_creation_order_after_a_rename(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let admin = &school.admin;
    admin
        .post("/payment-methods", json!({"name": "Cheque"}))
        .await
        .assert_success();
    let path = format!("/payment-methods/{}", school.get_payment_method_id("Cash"));
    admin
        .patch(&path, json!({"name": "Petty cash"}))
        .await
        .assert_success();

    let methods = school.staff.get("/payment-methods").await.json();

    assert_eq!(
        collect_field(&methods, "name"),
        [
            "Petty cash",
            "Card",
            "Bank transfer",
            "Mobile payment",
            "Cheque"
        ]
    );
}

#[sqlx::test]
async fn a_name_is_unique_ignoring_case(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let response = school
        .admin
        .post("/payment-methods", json!({"name": "CASH"}))
        .await;

    response.assert_invalid_field("name_taken", "name");
}

#[sqlx::test]
async fn concurrent_requests_cannot_archive_every_payment_method(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let mut responses =
        join_all(SEEDED_NAMES.map(|name| school.archive_payment_method(name))).await;

    responses.retain(|response| !response.status.is_success());
    assert_eq!(responses.len(), 1);
    responses[0].assert_error(422, "last_payment_method");
}

async fn put_order(school: &TestSchool, names: &[&str]) -> TestResponse {
    let ids: Vec<&str> = names
        .iter()
        .map(|name| school.get_payment_method_id(name))
        .collect();
    let request = json!({"payment_method_ids": ids});
    school.admin.put("/payment-methods/order", request).await
}

#[sqlx::test]
async fn reordering_puts_the_omitted_payment_methods_last(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let methods = put_order(&school, &["Mobile payment", "Card"]).await.json();

    assert_eq!(
        collect_field(&methods, "name"),
        ["Mobile payment", "Card", "Cash", "Bank transfer"]
    );
}

#[sqlx::test]
async fn a_payment_method_added_after_reordering_is_last(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    put_order(&school, &["Mobile payment"])
        .await
        .assert_success();

    let request = json!({"name": "Cheque"});
    school
        .admin
        .post("/payment-methods", request)
        .await
        .assert_success();

    let methods = school.staff.get("/payment-methods").await.json();
    assert_eq!(methods[4]["name"], "Cheque");
}

#[sqlx::test]
async fn reordering_rejects_a_duplicate_id(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let response = put_order(&school, &["Card", "Card"]).await;

    response.assert_invalid_field("invalid_value", "payment_method_ids");
}
