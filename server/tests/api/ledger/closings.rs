use serde_json::json;
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field, get_path, post_action};
use crate::support::TODAY;

/// Closes through the date of the fixture's transactions.
async fn close_period(school: &TestSchool) {
    school
        .update_settings(json!({"closed_through_date": "2026-03-10"}))
        .await;
}

#[sqlx::test]
async fn nothing_changes_the_approved_totals_of_a_closed_period(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let admin = &school.admin;
    let pending = school.create_pending(json!({})).await;
    let approved = school.create_approved(json!({})).await;
    let draft = school
        .post_transaction(admin, json!({"is_draft": true}))
        .await
        .json();
    close_period(&school).await;

    for response in [
        post_action(admin, &pending, "approve").await,
        post_action(admin, &draft, "submit").await,
        school.post_transaction(admin, json!({})).await,
        admin.delete(&get_path(&approved)).await,
    ] {
        response.assert_invalid_field("period_closed", "date");
    }
}

#[sqlx::test]
async fn the_day_after_a_closed_period_is_open(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    close_period(&school).await;

    let transaction = school.create_approved(json!({"date": "2026-03-11"})).await;

    assert_eq!(transaction["status"], "approved");
}

#[sqlx::test]
async fn a_late_submission_is_accepted_and_can_be_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    close_period(&school).await;

    let transaction = school.create_pending(json!({})).await;

    post_action(&school.admin, &transaction, "reject")
        .await
        .assert_success();
}

#[sqlx::test]
async fn reopening_permits_the_approval(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({})).await;
    close_period(&school).await;

    school
        .update_settings(json!({"closed_through_date": "2026-03-09"}))
        .await;

    post_action(&school.admin, &transaction, "approve")
        .await
        .assert_success();
}

#[sqlx::test]
async fn only_a_past_date_can_be_closed(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let changes = json!({"closed_through_date": TODAY});

    let response = school.admin.patch("/settings", changes).await;

    response.assert_invalid_field("date_in_future", "closed_through_date");
}

#[sqlx::test]
async fn writes_that_start_during_a_closing_are_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let pending = school.create_pending(json!({})).await;
    let closing_blocker = school.hold_locks("LOCK TABLE closing_events").await;

    let ((), (approval, creation), ()) = tokio::join!(
        close_period(&school),
        async {
            school.wait_for_blocked_sessions(1).await;
            tokio::join!(
                post_action(&school.admin, &pending, "approve"),
                school.post_transaction(&school.admin, json!({})),
            )
        },
        async {
            school.wait_for_blocked_sessions(3).await;
            closing_blocker.rollback().await.unwrap();
        },
    );

    approval.assert_error(422, "period_closed");
    creation.assert_error(422, "period_closed");
}

#[sqlx::test]
async fn a_closing_waits_for_an_approval_in_progress(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let pending = school.create_pending(json!({})).await;
    let approval_blocker = school
        .hold_locks("LOCK TABLE status_events IN SHARE MODE")
        .await;

    let (approval, after_closing, ()) = tokio::join!(
        post_action(&school.admin, &pending, "approve"),
        async {
            school.wait_for_blocked_sessions(1).await;
            close_period(&school).await;
            school.reload_transaction(&pending).await
        },
        async {
            school.wait_for_blocked_sessions(2).await;
            approval_blocker.rollback().await.unwrap();
        },
    );

    approval.assert_success();
    assert_eq!(after_closing["status"], "approved");
}

#[sqlx::test]
async fn the_history_records_each_change_of_the_date_newest_first(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    close_period(&school).await;
    close_period(&school).await;
    school
        .update_settings(json!({"closed_through_date": null}))
        .await;

    let events = school.admin.get("/period-closings").await.json();

    assert_eq!(collect_field(&events, "actor_name"), ["Ada Admin"; 2]);
    assert_fields(
        &events[0],
        json!({"previous_date": "2026-03-10", "closed_through_date": null}),
    );
    assert_fields(
        &events[1],
        json!({"previous_date": null, "closed_through_date": "2026-03-10"}),
    );
}

#[sqlx::test]
async fn the_preview_covers_the_open_dates_up_to_the_chosen_one(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for date in ["2026-03-10", "2026-03-11", "2026-03-31", "2026-04-01"] {
        school
            .create_approved(json!({"date": date, "amount_minor": 100}))
            .await;
        school.create_pending(json!({"date": date})).await;
    }
    close_period(&school).await;

    let preview = school
        .admin
        .get("/period-closings/preview?through=2026-03-31")
        .await
        .json();

    assert_fields(
        &preview,
        json!({"from": "2026-03-11", "approved_count": 2, "pending_count": 2}),
    );
    assert_eq!(collect_field(&preview["totals"], "net_minor"), [-200]);
}

#[sqlx::test]
async fn the_preview_totals_each_currency_with_the_schools_first(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for currency in ["JPY", "USD"] {
        school.update_settings(json!({"currency": currency})).await;
        school.create_approved(json!({"currency": currency})).await;
    }

    let preview = school
        .admin
        .get("/period-closings/preview?through=2026-03-31")
        .await
        .json();

    assert_eq!(
        collect_field(&preview["totals"], "currency"),
        ["USD", "JPY"]
    );
    assert_eq!(
        collect_field(&preview["totals"], "currency_exponent"),
        [2, 0]
    );
}

#[sqlx::test]
async fn the_preview_counts_the_rejected_transactions_and_drafts_of_its_dates(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for date in ["2026-03-31", "2026-04-01"] {
        let pending = school.create_pending(json!({"date": date})).await;
        post_action(&school.admin, &pending, "reject")
            .await
            .assert_success();
        school.create_draft().await;
    }

    let response = school
        .admin
        .get("/period-closings/preview?through=2026-03-31")
        .await;

    assert_fields(
        &response.json(),
        json!({"pending_count": 0, "rejected_count": 1, "draft_count": 2}),
    );
}

#[sqlx::test]
async fn a_reopening_keeps_the_max_closed_through_date(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .update_settings(json!({"closed_through_date": "2026-03-31"}))
        .await;

    school
        .update_settings(json!({"closed_through_date": null}))
        .await;

    assert_fields(
        &school.admin.get("/settings").await.json(),
        json!({"closed_through_date": null, "max_closed_through_date": "2026-03-31"}),
    );
}
