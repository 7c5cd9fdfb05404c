//! Cash books that have a date only on each day's first entry.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::*;
use crate::ledger::fixtures::{TestSchool, collect_field};

const CASH_BOOK: &str = "Date,Description,Income,Method
2026-03-10,Piano,30,Cash
,Violin,40,Cash
,Cello,50,Cash
2026-04-14,Flute,60,Cash
,Voice,70,Cash
";

async fn preview_with_answer(school: &TestSchool, content: &str, answer: &str) -> Value {
    let preview = upload_entries(school, content).await;
    send_answers(school, &preview, json!({"missing_dates": answer})).await
}

#[sqlx::test]
async fn asks_about_undated_entries(pool: PgPool) {
    let school = create_school(pool).await;

    let preview = upload_entries(&school, CASH_BOOK).await;

    assert_eq!(list_question_codes(&preview), ["missing_dates"]);
    assert_eq!(preview["questions"][0]["row_count"], 3);
}

#[sqlx::test]
async fn undated_entries_take_the_date_above(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = preview_with_answer(&school, CASH_BOOK, "date_above").await;

    post_commit(&school, &preview).await.assert_success();

    assert_eq!(
        collect_field(&list_approved(&school).await, "date"),
        [
            "2026-03-10",
            "2026-03-10",
            "2026-03-10",
            "2026-04-14",
            "2026-04-14"
        ]
    );
}

#[sqlx::test]
async fn undated_entries_can_be_skipped(pool: PgPool) {
    let school = create_school(pool).await;

    let preview = preview_with_answer(&school, CASH_BOOK, "skip").await;

    assert_eq!(
        list_skipped_rows(&preview),
        [
            (3, "missing_date"),
            (4, "missing_date"),
            (6, "missing_date")
        ]
    );
}

#[sqlx::test]
async fn a_summary_under_the_table_takes_no_date(pool: PgPool) {
    let school = create_school(pool).await;

    for summary in [",,250,", "\n,Lessons,250,", ",Total,250,\n,Lessons,250,"] {
        let content = format!("{CASH_BOOK}{summary}");
        let preview = preview_with_answer(&school, &content, "date_above").await;

        assert_eq!(preview["income_minor"], 25_000, "{summary}");
    }
}

#[sqlx::test]
async fn entries_under_an_unreadable_date_stay_undated(pool: PgPool) {
    let school = create_school(pool).await;
    let content = CASH_BOOK.replace("2026-04-14", "2026-04-41");

    let preview = preview_with_answer(&school, &content, "date_above").await;

    assert_eq!(
        list_skipped_rows(&preview),
        [(5, "invalid_date"), (6, "missing_date")]
    );
}

#[sqlx::test]
async fn entries_under_a_closed_date_are_skipped(pool: PgPool) {
    let school = create_school(pool).await;
    school
        .update_settings(json!({"closed_through_date": "2026-03-31"}))
        .await;

    let preview = preview_with_answer(&school, CASH_BOOK, "date_above").await;

    assert_eq!(
        preview["skipped_groups"],
        json!([{"reason": "period_closed", "row_count": 3}])
    );
}
