use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field};
use crate::support::TestResponse;

const INCOME_NAMES: [&str; 5] = [
    "Student Fee",
    "Admission",
    "Instrument Rental",
    "Events",
    "Other Income",
];

async fn post_category(school: &TestSchool, name: &str, transaction_type: &str) -> TestResponse {
    let request = json!({"name": name, "type": transaction_type});
    school.admin.post("/categories", request).await
}

async fn patch_category(school: &TestSchool, name: &str, changes: Value) -> TestResponse {
    let path = format!("/categories/{}", school.get_category_id(name));
    school.admin.patch(&path, changes).await
}

async fn put_order(school: &TestSchool, names: &[&str]) -> TestResponse {
    let ids: Vec<&str> = names
        .iter()
        .map(|name| school.get_category_id(name))
        .collect();
    school
        .admin
        .put("/categories/order", json!({"category_ids": ids}))
        .await
}

#[sqlx::test]
async fn a_new_category_is_listed_after_the_others_of_its_type(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let category = post_category(&school, "Exams", "income").await.json();

    let categories = school.staff.get("/categories").await.json();
    assert_eq!(collect_field(&categories, "name")[..5], INCOME_NAMES);
    assert_eq!(categories[5], category);
}

#[sqlx::test]
async fn a_new_category_has_the_default_icon_and_color(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let category = post_category(&school, "Exams", "income").await.json();

    assert_fields(&category, json!({"icon": "dots", "color": "gray"}));
}

#[sqlx::test]
async fn whitespace_in_a_name_is_normalized(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let response = post_category(&school, " Exam  fees ", "income").await;

    assert_eq!(response.json()["name"], "Exam fees");
}

#[sqlx::test]
async fn a_name_is_unique_within_its_type_ignoring_case(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    post_category(&school, "Études", "expense")
        .await
        .assert_success();

    let creation = post_category(&school, "éTUDES", "expense").await;
    let rename = patch_category(&school, "Rent", json!({"name": "études"})).await;

    creation.assert_invalid_field("name_taken", "name");
    rename.assert_invalid_field("name_taken", "name");
}

#[sqlx::test]
async fn the_other_type_can_use_the_same_name(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    post_category(&school, "Rent", "income")
        .await
        .assert_success();
}

#[sqlx::test]
async fn a_blank_or_long_name_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for name in [" ", &"a".repeat(41)] {
        let response = post_category(&school, name, "income").await;
        response.assert_invalid_field("invalid_value", "name");
    }
}

#[sqlx::test]
async fn an_update_keeps_the_fields_that_it_omits(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let category = patch_category(&school, "Rent", json!({"color": "teal"}))
        .await
        .json();

    assert_fields(
        &category,
        json!({"name": "Rent", "icon": "building", "color": "teal"}),
    );
}

#[sqlx::test]
async fn an_archived_category_can_be_restored(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    assert_eq!(
        school.archive_category("Rent").await.json()["archived"],
        true
    );

    let restored = patch_category(&school, "Rent", json!({"archived": false})).await;

    assert_eq!(restored.json()["archived"], false);
}

#[sqlx::test]
async fn concurrent_requests_cannot_archive_every_category_of_a_type(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let mut responses = join_all(INCOME_NAMES.map(|name| school.archive_category(name))).await;

    responses.retain(|response| !response.status.is_success());
    assert_eq!(responses.len(), 1);
    responses[0].assert_error(422, "last_category");
}

#[sqlx::test]
async fn categories_omitted_from_a_new_order_follow_it(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let categories = put_order(&school, &["Events", "Admission"]).await.json();

    assert_eq!(
        collect_field(&categories, "name")[..6],
        [
            "Events",
            "Admission",
            "Student Fee",
            "Instrument Rental",
            "Other Income",
            "Rent"
        ],
    );
}

#[sqlx::test]
async fn an_empty_mixed_or_repeating_order_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for names in [&[][..], &["Rent", "Events"], &["Rent", "Rent"]] {
        let response = put_order(&school, names).await;
        response.assert_invalid_field("invalid_value", "category_ids");
    }
}
