use serde_json::json;
use sqlx::PgPool;

use crate::files::fixtures::{JPEG, PDF, upload_file};
use crate::ledger::fixtures::{
    TestSchool, assert_fields, collect_field, list_page_numbers, post_action,
};

#[sqlx::test]
async fn the_queue_is_paged_in_order_of_submission(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    school.create_pending(json!({"date": "2026-03-20"})).await;
    school.create_pending(json!({"date": "2026-03-01"})).await;
    post_action(&school.staff, &draft, "submit")
        .await
        .assert_success();

    let pages = list_page_numbers(&school.admin, "/approvals?limit=2").await;

    assert_eq!(pages, [vec![2, 3], vec![1]]);
}

#[sqlx::test]
async fn the_queue_contains_only_pending_transactions(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_draft().await;
    for action in ["approve", "reject"] {
        let transaction = school.create_pending(json!({})).await;
        post_action(&school.admin, &transaction, action)
            .await
            .assert_success();
    }

    assert_eq!(
        school.admin.get("/approvals").await.json(),
        json!({"items": [], "next_cursor": null, "total_count": 0, "creators": []}),
    );
}

#[sqlx::test]
async fn a_promoted_users_queue_omits_their_own_submissions(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_pending(json!({})).await;
    let promotion = sqlx::query("UPDATE users SET role = 'admin'");
    promotion.execute(&school.app.pool).await.unwrap();

    let queue = school.staff.get("/approvals").await.json();
    let dashboard = school.staff.get("/dashboard").await.json();

    assert_fields(&queue, json!({"items": [], "total_count": 0}));
    assert_eq!(dashboard["pending_count"], 0);
}

#[sqlx::test]
async fn the_creator_filter_narrows_the_items_but_not_the_counts(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let other_staff = school.add_staff().await;
    for user in [&school.staff, &other_staff, &school.staff] {
        school
            .post_transaction(user, json!({}))
            .await
            .assert_success();
    }

    let path = format!("/approvals?created_by={}", other_staff.id);
    let queue = school.admin.get(&path).await.json();

    assert_eq!(collect_field(&queue["items"], "number"), [2]);
    assert_eq!(queue["total_count"], 3);
    assert_eq!(
        queue["creators"],
        json!([
            {"id": other_staff.id, "display_name": "Omar Other", "pending_count": 1},
            {"id": school.staff.id, "display_name": "Sam Staff", "pending_count": 2},
        ]),
    );
}

#[sqlx::test]
async fn each_item_has_its_attachments_in_upload_order(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_pending(json!({})).await;
    let draft = school.create_draft().await;
    let first = upload_file(&school.staff, &draft, PDF).await.json();
    let second = upload_file(&school.staff, &draft, JPEG).await.json();
    post_action(&school.staff, &draft, "submit")
        .await
        .assert_success();

    let queue = school.admin.get("/approvals").await.json();

    assert_eq!(queue["items"][0]["attachments"], json!([]));
    assert_eq!(queue["items"][1]["attachments"], json!([first, second]));
}
