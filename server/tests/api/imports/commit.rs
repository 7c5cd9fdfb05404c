use chrono::TimeDelta;
use ledgerline_server::imports::delete_expired_uploads;
use serde_json::json;
use sqlx::PgPool;

use super::fixtures::*;
use crate::ledger::fixtures::{assert_fields, collect_field, get_path};
use crate::support::LiveSocket;

#[sqlx::test]
async fn creates_approved_entries_of_the_admin_marked_as_imported(pool: PgPool) {
    let school = create_school(pool).await;

    let import = import_entries(&school, LESSON_FILE).await;

    let detail = school
        .admin
        .get(&get_path(&list_approved(&school).await[0]))
        .await
        .json();
    assert_fields(
        &detail,
        json!({"import_id": import["id"], "created_by": school.admin.id, "amount_minor": 3000}),
    );
    assert_eq!(
        collect_field(&detail["status_events"], "to_status"),
        ["approved"]
    );
}

#[sqlx::test]
async fn assigns_the_money_account_of_each_payment_method(pool: PgPool) {
    let school = create_school(pool).await;

    import_entries(&school, format!("{LESSON_FILE}2026-03-10,Exam,5,Card")).await;

    let query = "SELECT name FROM transactions JOIN money_accounts ON money_accounts.id = money_account_id ORDER BY number";
    let names: Vec<String> = sqlx::query_scalar(query)
        .fetch_all(&school.app.pool)
        .await
        .unwrap();
    assert_eq!(names, ["Cash box", "Bank"]);
}

#[sqlx::test]
async fn numbers_entries_without_gaps_in_the_order_of_the_file(pool: PgPool) {
    let school = create_school(pool).await;
    school
        .create_approved(json!({"description": "Before"}))
        .await;

    import_entries(
        &school,
        format!("{LESSON_FILE}2026-03-10,Exam,5,Card\n2026-03-10,Books,6,Cash"),
    )
    .await;
    school
        .create_approved(json!({"description": "After"}))
        .await;

    let entries = list_approved(&school).await;
    assert_eq!(collect_field(&entries, "number"), [1, 2, 3, 4, 5]);
    assert_eq!(
        collect_field(&entries, "description"),
        ["Before", "Lesson", "Exam", "Books", "After"]
    );
}

#[sqlx::test]
async fn a_preview_writes_nothing(pool: PgPool) {
    let school = create_school(pool).await;

    upload_entries(&school, LESSON_FILE.replace("Cash", "Cheque")).await;

    assert_eq!(school.app.count_rows("transactions").await, 0);
    assert_eq!(school.app.count_rows("payment_methods").await, 4);
    assert_eq!(school.admin.get("/imports").await.json(), json!([]));
}

#[sqlx::test]
async fn a_failed_commit_writes_nothing_and_keeps_the_upload(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(&school, LESSON_FILE.replace("Cash", "Cheque")).await;
    school
        .app
        .execute_sql("ALTER TABLE status_events ADD CHECK (false)")
        .await;

    post_commit(&school, &preview)
        .await
        .assert_error(500, "internal_error");

    for (table, expected_count) in [
        ("transactions", 0),
        ("imports", 0),
        ("payment_methods", 4),
        ("import_uploads", 1),
    ] {
        assert_eq!(
            school.app.count_rows(table).await,
            expected_count,
            "{table}"
        );
    }
}

#[sqlx::test]
async fn a_repeated_commit_returns_the_same_import(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(&school, LESSON_FILE).await;
    let import = post_commit(&school, &preview).await.json();

    assert_eq!(post_commit(&school, &preview).await.json(), import);

    assert_eq!(school.admin.get("/imports").await.json(), json!([import]));
    assert_eq!(school.app.count_rows("transactions").await, 1);
}

#[sqlx::test]
async fn rejects_a_stale_preview(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(&school, LESSON_FILE).await;
    school
        .update_settings(json!({"closed_through_date": "2026-03-31"}))
        .await;

    post_commit(&school, &preview)
        .await
        .assert_error(409, "stale_state");
}

#[sqlx::test]
async fn sends_one_live_message_without_records(pool: PgPool) {
    let school = create_school(pool).await;
    let mut socket = LiveSocket::connect(&school.app.start_server().await, &school.admin).await;

    import_entries(&school, format!("{LESSON_FILE}2026-03-10,Exam,5,Card")).await;
    school.archive_category("Rent").await.assert_success();

    let message = socket.receive_json().await;
    assert_eq!(message["topics"][0], "transactions");
    assert_eq!(message["records"], json!([]));
    assert_eq!(socket.receive_topics().await[0], "categories");
}

#[sqlx::test]
async fn the_commit_erases_the_file(pool: PgPool) {
    let school = create_school(pool).await;

    import_entries(&school, LESSON_FILE).await;

    assert_eq!(school.app.count_rows("import_uploads").await, 0);
}

#[sqlx::test]
async fn a_discarded_file_cannot_be_committed(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(&school, LESSON_FILE).await;

    school
        .admin
        .delete(&get_import_path(&preview, ""))
        .await
        .assert_success();

    post_commit(&school, &preview)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn an_uncommitted_file_is_erased_after_a_day(pool: PgPool) {
    let school = create_school(pool).await;
    upload_entries(&school, LESSON_FILE).await;

    for (hour_count, expected_count) in [(23, 1), (24, 0)] {
        let now = school.app.state.clock.now() + TimeDelta::hours(hour_count);
        delete_expired_uploads(&school.app.pool, now).await.unwrap();

        assert_eq!(
            school.app.count_rows("import_uploads").await,
            expected_count
        );
    }
}

#[sqlx::test]
async fn old_entries_do_not_displace_the_admins_templates(pool: PgPool) {
    let school = create_school(pool).await;
    school
        .create_approved(json!({"date": "2027-01-08", "amount_minor": 4500}))
        .await;

    let old_rows = "2026-03-10,Lesson,30.00,Cash\n".repeat(200);
    import_entries(&school, format!("{LESSON_FILE}{old_rows}")).await;

    let templates = school.admin.get("/transaction-templates").await.json();
    assert_eq!(collect_field(&templates, "amount_minor"), [3000, 4500]);
}
