use axum::http::Method;
use serde_json::json;
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use uuid::Uuid;

use super::fixtures::{ReleasedSchool, assert_json_includes, list_recorded_responses};
use crate::files::fixtures::{JPEG, get_media_path, upload_file_with_key};
use crate::ledger::fixtures::{assert_fields, get_action_path, list_numbers};

#[sqlx::test(migrations = false)]
async fn every_record_has_the_values_that_the_release_returned(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let recorded_responses = list_recorded_responses();
    assert_eq!(recorded_responses.len(), 28);

    for recorded in recorded_responses {
        let response = school.get_client(&recorded.user).get(&recorded.path).await;

        assert_json_includes(&response.json(), &recorded.body, &recorded.path);
    }
}

#[sqlx::test(migrations = false)]
async fn an_established_school_has_no_getting_started_checklist(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;

    let settings = school.get_client("admin").get("/settings").await.json();

    assert_eq!(settings["shows_getting_started"], false);
}

#[sqlx::test(migrations = false)]
async fn usd_totals_are_unchanged(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let path = "/reports?period=year&start=2026-01-01&currency=USD";

    let report = school.get_client("admin").get(path).await.json();

    assert_fields(
        &report,
        json!({"income_minor": 45_500, "expense_minor": 127_550, "currency_exponent": 2}),
    );
}

#[sqlx::test(migrations = false)]
async fn idr_totals_are_unchanged(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let path = "/reports?period=year&start=2026-01-01&currency=IDR";

    let report = school.get_client("admin").get(path).await.json();

    assert_fields(
        &report,
        json!({"income_minor": 35_000_050, "expense_minor": 95_000_000, "currency_exponent": 2}),
    );
}

#[sqlx::test(migrations = false)]
async fn a_search_matches_descriptions_amounts_and_numbers(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let staff = school.get_client("staff");

    for query in ["q=etude", "q=45.50", "q=%239"] {
        assert_eq!(list_numbers(&staff, query).await, [9], "{query}");
    }
}

#[sqlx::test]
async fn search_text_is_normalized_as_the_release_stored_it(pool: PgPool) {
    let changed_texts: Vec<String> = sqlx::query_scalar(
        r"SELECT text
        FROM generate_series(1, 255) AS first, generate_series(1, 255) AS second,
            concat(chr(first), chr(second)) AS text
        WHERE normalize_search_text(text)
            <> fold_case(regexp_replace(unaccent(remove_combining_marks(text)), '\s+', ' ', 'g'))",
    )
    .fetch_all(&pool)
    .await
    .unwrap();

    assert_eq!(changed_texts, Vec::<String>::new());
}

#[sqlx::test(migrations = false)]
async fn every_receipt_has_its_uploaded_bytes(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let staff = school.get_client("staff");
    let receipts = school.client_state["receipts"].as_array().unwrap();
    assert_eq!(receipts.len(), 3);

    for receipt in receipts {
        let response = staff.get(&get_media_path(receipt)).await;

        assert_eq!(
            hex::encode(Sha256::digest(response.body)),
            receipt["sha256"]
        );
    }
}

#[sqlx::test(migrations = false)]
async fn the_closed_period_stays_closed(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let admin = school.get_client("admin");
    let mut request = school.client_state["creation_request"].clone();
    request["date"] = json!("2026-11-30");

    let response = admin.post("/transactions", request).await;

    response.assert_invalid_field("period_closed", "date");
}

#[sqlx::test(migrations = false)]
async fn a_new_transaction_gets_the_next_number(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let staff = school.get_client("staff");
    let mut request = school.client_state["creation_request"].clone();
    request["client_id"] = json!(Uuid::new_v4());

    let transaction = staff.post("/transactions", request).await.json();

    assert_eq!(transaction["number"], 18);
}

#[sqlx::test(migrations = false)]
async fn a_replayed_creation_returns_the_existing_transaction(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let staff = school.get_client("staff");
    let request = school.client_state["creation_request"].clone();

    let transaction = staff.post("/transactions", request).await.json();

    assert_fields(&transaction, json!({"number": 7, "status": "approved"}));
}

#[sqlx::test(migrations = false)]
async fn a_replayed_submission_returns_the_current_transaction(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let path = get_action_path(&school.client_state["submitted_transaction"], "submit");
    let request = school.get_client("staff").request(Method::POST, &path);

    let replay = request
        .header("Idempotency-Key", "submission-1")
        .send()
        .await;

    assert_eq!(replay.json()["status"], "approved");
}

#[sqlx::test(migrations = false)]
async fn a_replayed_upload_returns_its_original_response(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let staff = school.get_client("staff");
    let transaction = &school.client_state["submitted_transaction"];

    let replay = upload_file_with_key(&staff, transaction, JPEG, "upload-1").await;

    let expected = &school.client_state["upload_response"];
    assert_json_includes(&replay.json(), expected, "attachment");
}

#[sqlx::test(migrations = false)]
async fn only_the_seeded_fee_category_is_a_student_fee(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;

    let categories = school.get_client("staff").get("/categories").await.json();

    let categories = categories.as_array().unwrap().iter();
    let fee_categories = categories.filter(|category| category["is_student_fee"] == true);
    let names: Vec<_> = fee_categories.map(|category| &category["name"]).collect();
    assert_eq!(names, ["Student Fee"]);
}

#[sqlx::test(migrations = false)]
async fn a_transaction_has_no_allocations(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;

    let page = school.get_client("staff").get("/transactions").await.json();

    assert_eq!(page["items"][0]["allocations"], json!([]));
}
