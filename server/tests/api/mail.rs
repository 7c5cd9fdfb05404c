use std::time::Duration;

use chrono::TimeDelta;
use ledgerline_server::mail::send_due_mail;
use serde_json::json;
use sqlx::PgPool;

use crate::identity::{create_app_with_smtp, request_reset};
use crate::support::{SmtpFault, SmtpServer, TestApp, TestResponse, TestUser};

pub async fn send_support_message(user: &TestUser, subject: &str) -> TestResponse {
    let body = json!({"subject": subject, "message": "My receipt won’t upload."});
    user.post("/support-messages", body).await
}

/// Returns with one message queued whose first attempt failed, and SMTP available again.
async fn fail_first_attempt(pool: PgPool) -> (TestApp, SmtpServer) {
    let (app, smtp) = create_app_with_smtp(pool).await;
    smtp.set_available(false);
    let response = send_support_message(&app.create_staff().await, "Help").await;
    response.assert_success();
    send_due_mail(&app.state).await.unwrap();
    smtp.set_available(true);
    (app, smtp)
}

#[sqlx::test]
async fn a_support_message_is_mailed_with_the_user_as_reply_address(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let staff = app.create_staff().await;
    app.start_server().await;

    send_support_message(&staff, "Reçu").await.assert_success();

    let mail = smtp.receive_mail().await;
    assert_eq!(mail.recipients, ["support@school.test"]);
    assert_eq!(mail.reply_to, [staff.email.as_str()]);
    assert_eq!(mail.subject, "[Ledgerline] Reçu");
    assert!(mail.body.contains("My receipt won’t upload."));
}

#[sqlx::test]
async fn a_line_break_in_the_subject_adds_no_header(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let staff = app.create_staff().await;

    send_support_message(&staff, "Help\r\nBcc: other@school.test").await;
    send_due_mail(&app.state).await.unwrap();

    let mail = smtp.receive_mail().await;
    assert_eq!(mail.recipients, ["support@school.test"]);
    assert_eq!(mail.subject, "[Ledgerline] Help Bcc: other@school.test");
}

#[sqlx::test]
async fn the_sixth_support_message_in_an_hour_is_rejected(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    for _ in 0..5 {
        send_support_message(&staff, "Help").await.assert_success();
    }

    let response = send_support_message(&staff, "Help").await;

    response.assert_error(429, "rate_limited");
    assert_eq!(app.count_rows("queued_mail").await, 5);
}

#[sqlx::test]
async fn a_failed_message_stays_queued_until_its_retry_is_due(pool: PgPool) {
    let (app, smtp) = fail_first_attempt(pool).await;

    send_due_mail(&app.state).await.unwrap();

    assert_eq!(smtp.count_unread_mail(), 0);
    assert_eq!(app.count_rows("queued_mail").await, 1);
}

#[sqlx::test]
async fn the_scheduled_job_delivers_a_message_after_an_smtp_outage(pool: PgPool) {
    let (app, mut smtp) = fail_first_attempt(pool).await;
    app.start_server().await;

    // The retry becomes due after the worker's start-up run and before the job's first run.
    tokio::time::sleep(Duration::from_secs(3)).await;
    app.clock.advance_time(TimeDelta::seconds(10));

    assert_eq!(smtp.receive_mail().await.subject, "[Ledgerline] Help");
}

#[sqlx::test]
async fn two_instances_send_each_message_once(pool: PgPool) {
    let (first_app, smtp) = create_app_with_smtp(pool.clone()).await;
    let second_app = TestApp::with_variables(pool, &[("SMTP_URL", &smtp.url)]);
    for _ in 0..20 {
        send_support_message(&first_app.create_staff().await, "Help").await;
    }

    tokio::try_join!(
        send_due_mail(&first_app.state),
        send_due_mail(&second_app.state)
    )
    .unwrap();

    assert_eq!(smtp.count_unread_mail(), 20);
    assert_eq!(first_app.count_rows("queued_mail").await, 0);
}

#[sqlx::test]
async fn a_stalled_recipient_does_not_delay_other_mail(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    smtp.add_fault("RCPT TO:<support@", SmtpFault::Stall);
    app.start_server().await;
    for _ in 0..10 {
        send_support_message(&app.create_staff().await, "Help").await;
    }
    let staff = app.create_staff().await;

    request_reset(&app, &staff.email).await.assert_success();

    assert_eq!(smtp.receive_mail().await.recipients, [staff.email.as_str()]);
}

#[sqlx::test]
async fn a_message_is_sent_once_if_the_server_stalls_on_quit(pool: PgPool) {
    let (app, smtp) = create_app_with_smtp(pool).await;
    smtp.add_fault("QUIT", SmtpFault::Stall);
    send_support_message(&app.create_staff().await, "Help").await;

    send_due_mail(&app.state).await.unwrap();

    assert_eq!(smtp.count_unread_mail(), 1);
    assert_eq!(app.count_rows("queued_mail").await, 0);
}

#[sqlx::test]
async fn only_a_permanently_rejected_recipient_is_not_retried(pool: PgPool) {
    for (reply, expected_row_count) in [
        ("550 no such user", 0),
        ("550 5.1.1 no such user", 0),
        ("550 5.4.5 daily sending limit exceeded", 1),
        ("553 5.7.1 the sender's address is not verified", 1),
        ("450 try again later", 1),
        ("530 authentication required", 1),
    ] {
        let (app, smtp) = create_app_with_smtp(pool.clone()).await;
        app.execute_sql("DELETE FROM queued_mail").await;
        smtp.add_fault("RCPT", SmtpFault::Reply(reply));
        send_support_message(&app.create_staff().await, "Help").await;

        send_due_mail(&app.state).await.unwrap();

        let row_count = app.count_rows("queued_mail").await;
        assert_eq!(row_count, expected_row_count, "{reply}");
    }
}
