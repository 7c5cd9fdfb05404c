use serde_json::json;
use sqlx::PgPool;

use super::{correct_amount, create_reviewed, post_correction};
use crate::files::fixtures::{JPEG, count_stored_files, get_media_path, upload_file};
use crate::ledger::fixtures::{TestSchool, assert_fields, list_numbers, post_action};
use crate::ledger::recurring::fixtures::{create_recurring, post_recurring};

#[sqlx::test]
async fn the_creators_list_has_only_the_replacement(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = create_reviewed(&school, json!({"description": "Room 2"})).await;

    let replacement = correct_amount(&school.admin, &original, 5450).await.json();

    assert_fields(
        &replacement,
        json!({
            "number": 2, "status": "approved", "amount_minor": 5450, "description": "Room 2",
            "created_by": school.staff.id, "reviewed_by": school.admin.id,
        }),
    );
    assert_eq!(list_numbers(&school.staff, "").await, [2]);
}

#[sqlx::test]
async fn the_original_is_deleted_with_its_values_unchanged(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school.create_approved(json!({})).await;

    correct_amount(&school.admin, &original, 5450)
        .await
        .assert_success();

    let deleted = school.reload_transaction(&original).await;
    assert_fields(&deleted, json!({"status": "deleted", "amount_minor": 4550}));
    assert_eq!(deleted["status_events"][1]["note"], "Typo");
}

#[sqlx::test]
async fn the_history_names_the_admin_the_reason_and_the_changes(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = create_reviewed(&school, json!({})).await;

    let replacement = correct_amount(&school.admin, &original, 5450).await.json();

    let event = &replacement["status_events"][0];
    assert_fields(event, json!({"actor_id": school.admin.id, "note": "Typo"}));
    assert_eq!(
        event["edits"][0]["changes"],
        json!([{"field": "amount_minor", "from": 4550, "to": 5450}])
    );
}

#[sqlx::test]
async fn a_corrected_replacement_links_in_both_directions(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let first = school.create_approved(json!({})).await;
    let second = correct_amount(&school.admin, &first, 5450).await.json();

    let third = correct_amount(&school.admin, &second, 5540).await.json();

    let second = school.reload_transaction(&second).await;
    assert_eq!(second["replaces"]["id"], first["id"]);
    assert_eq!(second["replaced_by"]["id"], third["id"]);
}

#[sqlx::test]
async fn the_replacement_shares_the_originals_receipt_file(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    upload_file(&school.staff, &draft, JPEG)
        .await
        .assert_success();
    post_action(&school.staff, &draft, "submit")
        .await
        .assert_success();
    let original = post_action(&school.admin, &draft, "approve").await.json();

    let replacement = correct_amount(&school.admin, &original, 5450).await.json();

    let media_path = get_media_path(&replacement["attachments"][0]);
    assert_eq!(media_path, get_media_path(&original["attachments"][0]));
    assert_eq!(school.staff.get(&media_path).await.body, JPEG);
    assert_eq!(count_stored_files(&school), 1);
}

#[sqlx::test]
async fn the_replacement_keeps_a_former_currency_and_an_archived_category(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school.create_approved(json!({})).await;
    school.update_settings(json!({"currency": "JPY"})).await;
    school.archive_category("Rent").await.assert_success();

    let replacement = correct_amount(&school.admin, &original, 5450).await.json();

    assert_fields(
        &replacement,
        json!({"currency": "USD", "currency_exponent": 2, "category_id": original["category_id"]}),
    );
}

#[sqlx::test]
async fn an_invalid_correction_changes_nothing(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school.create_approved(json!({})).await;

    for (field, value, code) in [
        ("reason", json!(" "), "invalid_value"),
        ("amount_minor", json!(0), "amount_out_of_range"),
        ("client_id", original["client_id"].clone(), "invalid_value"),
    ] {
        let response = post_correction(&school.admin, &original, json!({field: value})).await;
        response.assert_invalid_field(code, field);
    }

    assert_eq!(school.reload_transaction(&original).await, original);
}

#[sqlx::test]
async fn the_replacement_of_a_saved_occurrence_stays_in_its_schedule(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school.create_approved(json!({})).await;
    create_recurring(&school, json!({"source_transaction_id": original["id"]})).await;

    let replacement = correct_amount(&school.admin, &original, 5450).await.json();

    let response =
        post_recurring(&school, json!({"source_transaction_id": replacement["id"]})).await;
    response.assert_error(422, "already_recurring");
}
