use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::files::fixtures::{JPEG, upload_file, upload_file_to_path};
use crate::ledger::fixtures::{TestSchool, assert_fields, get_action_path, get_path, post_action};

async fn create_rejected(school: &TestSchool) -> Value {
    let pending = school.create_pending(json!({"amount_minor": 3550})).await;
    post_action(&school.admin, &pending, "reject").await.json()
}

/// Returns the edits under the latest status event, or `null` if it has none.
async fn load_latest_edits(school: &TestSchool, transaction: &Value) -> Value {
    let detail = school.reload_transaction(transaction).await;
    detail["status_events"].as_array().unwrap().last().unwrap()["edits"].clone()
}

#[sqlx::test]
async fn an_edit_records_its_actor_and_only_the_changed_fields(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let rejected = create_rejected(&school).await;
    let request = json!({"amount_minor": 35500, "date": rejected["date"], "description": "Hall"});

    school.staff.patch(&get_path(&rejected), request).await;

    assert_fields(
        &load_latest_edits(&school, &rejected).await[0],
        json!({
            "actor_name": rejected["created_by_name"],
            "changes": [
                {"field": "amount_minor", "from": 3550, "to": 35500},
                {"field": "description", "from": null, "to": "Hall"},
            ],
        }),
    );
}

#[sqlx::test]
async fn a_change_of_type_has_the_api_field_name(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let request = json!({"type": "income", "category_id": school.get_category_id("Events")});

    school.staff.patch(&get_path(&draft), request).await;

    assert_eq!(
        load_latest_edits(&school, &draft).await[0]["changes"][0],
        json!({"field": "type", "from": "expense", "to": "income"})
    );
}

#[sqlx::test]
async fn an_edit_with_equal_values_is_not_recorded(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let rejected = create_rejected(&school).await;
    let request = json!({"amount_minor": 3550, "description": " "});

    let response = school.staff.patch(&get_path(&rejected), request).await;

    response.assert_success();
    assert_eq!(load_latest_edits(&school, &rejected).await, Value::Null);
}

#[sqlx::test]
async fn an_upload_before_the_first_submission_is_not_recorded(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    let response = upload_file(&school.staff, &draft, JPEG).await;

    response.assert_success();
    assert_eq!(load_latest_edits(&school, &draft).await, Value::Null);
}

#[sqlx::test]
async fn an_upload_is_recorded_after_a_submission_or_with_is_edit(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let cases = [
        (create_rejected(&school).await, "attachments"),
        (school.create_draft().await, "attachments?is_edit=true"),
    ];

    for (transaction, action) in cases {
        let path = get_action_path(&transaction, action);
        let response = upload_file_to_path(&school.staff, &path, JPEG, action).await;

        assert_eq!(
            load_latest_edits(&school, &transaction).await[0]["changes"],
            json!([{"field": "attachment", "from": null, "to": response.json()["id"]}])
        );
    }
}

#[sqlx::test]
async fn the_removal_of_an_attachment_is_recorded(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let attachment = upload_file(&school.staff, &draft, JPEG).await.json();
    let id = attachment["id"].as_str().unwrap();
    let path = get_action_path(&draft, &format!("attachments/{id}"));

    school.staff.request(Method::DELETE, &path).send().await;

    assert_eq!(
        load_latest_edits(&school, &draft).await[0]["changes"],
        json!([{"field": "attachment", "from": id, "to": null}])
    );
}
