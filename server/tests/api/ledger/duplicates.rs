use serde_json::json;
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields};

#[sqlx::test]
async fn an_equal_transaction_by_any_user_is_marked_for_admins(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school
        .create_approved(json!({"description": "Étude hall"}))
        .await;
    let repeat = school
        .create_pending(json!({"description": "éTUDE HALL"}))
        .await;

    let queue = school.admin.get("/approvals").await.json();
    let detail = school.reload_transaction(&repeat).await;

    let expected = json!({
        "id": original["id"],
        "client_id": original["client_id"],
        "number": 1,
        "status": "approved",
        "created_by_name": "Ada Admin",
    });
    assert_eq!(queue["items"][0]["possible_duplicate"], expected);
    assert_eq!(detail["possible_duplicate"], expected);
}

#[sqlx::test]
async fn possible_duplicate_is_null_for_staff(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({"description": "Hall"})).await;

    let repeat = school.create_pending(json!({"description": "Hall"})).await;

    assert_fields(&repeat, json!({"possible_duplicate": null}));
}

#[sqlx::test]
async fn apostrophes_accents_and_doubled_spaces_are_ignored(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .create_approved(json!({"description": "Zoe's cello"}))
        .await;

    for description in ["Zoe’s cello", "Zoë's cello", "Zoe's  cello"] {
        let repeat = school
            .create_approved(json!({"description": description}))
            .await;
        assert_eq!(repeat["possible_duplicate"]["number"], 1, "{description}");
    }
}

#[sqlx::test]
async fn equal_expenses_without_a_description_are_duplicates(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;

    let repeat = school.create_approved(json!({})).await;

    assert_eq!(repeat["possible_duplicate"]["number"], 1);
}

#[sqlx::test]
async fn equal_fees_without_a_description_are_not_duplicates(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved_income(json!({})).await;

    let repeat = school.create_approved_income(json!({})).await;

    assert_fields(&repeat, json!({"possible_duplicate": null}));
}

#[sqlx::test]
async fn a_transaction_that_differs_in_one_value_is_not_a_duplicate(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for (field, value) in [
        ("amount_minor", json!(4551)),
        ("date", json!("2026-03-11")),
        ("category_id", json!(school.get_category_id("Salary"))),
        ("description", json!("Hall 2")),
        ("description", json!(null)),
        ("is_draft", json!(true)),
    ] {
        school
            .create_pending(json!({"description": "Hall", field: value}))
            .await;
    }

    let transaction = school.create_approved(json!({"description": "Hall"})).await;

    assert_fields(&transaction, json!({"possible_duplicate": null}));
}
