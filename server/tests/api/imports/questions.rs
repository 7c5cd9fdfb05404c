use serde_json::json;
use sqlx::PgPool;

use super::fixtures::*;
use crate::ledger::fixtures::{assert_fields, collect_field};

#[sqlx::test]
async fn one_unambiguous_date_settles_the_order(pool: PgPool) {
    let school = create_school(pool).await;

    import_entries(
        &school,
        "Date,In,Method\n11/03/2026,1,Cash\n11/25/2026,1,Cash",
    )
    .await;

    assert_eq!(
        collect_field(&list_approved(&school).await, "date"),
        ["2026-11-03", "2026-11-25"]
    );
}

#[sqlx::test]
async fn an_ambiguous_date_blocks_the_commit(pool: PgPool) {
    let school = create_school(pool).await;

    let preview = upload_entries(&school, "Date,In,Method\n11/03/2026,1,Cash").await;

    assert_eq!(list_question_codes(&preview), ["date_order"]);
    assert_eq!(
        collect_field(&preview["questions"][0]["options"], "date"),
        ["2026-03-11", "2026-11-03"]
    );
    post_commit(&school, &preview)
        .await
        .assert_error(422, "import_has_questions");
}

#[sqlx::test]
async fn skips_the_date_that_contradicts_the_answer(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(
        &school,
        "Date,In,Method\n25/11/2026,1,Cash\n11/25/2026,1,Cash",
    )
    .await;
    assert_eq!(list_question_codes(&preview), ["date_order"]);

    let preview = send_answers(&school, &preview, json!({"date_order": "day_first"})).await;

    assert_fields(&preview, json!({"questions": [], "row_count": 1}));
    assert_eq!(preview["answered_questions"][0]["answer"], "day_first");
    assert_eq!(list_skipped_rows(&preview), [(3, "invalid_date")]);
}

#[sqlx::test]
async fn asks_for_an_ambiguous_decimal_separator(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(&school, "Date;In;Method\n2026-11-03;1.200;Cash").await;
    assert_eq!(list_question_codes(&preview), ["decimal_separator"]);

    let preview = send_answers(&school, &preview, json!({"decimal_separator": "comma"})).await;

    assert_eq!(get_sums(&preview), [120_000, 0]);
}

#[sqlx::test]
async fn asks_for_each_unknown_direction_code(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(&school, "17.11.2026;1.200,00;H\n18.11.2026;85,50;S").await;
    assert_eq!(list_question_codes(&preview), ["direction_code"; 2]);

    send_answers(
        &school,
        &preview,
        json!({"direction_codes": {"H": "income"}}),
    )
    .await;
    let preview = send_answers(
        &school,
        &preview,
        json!({"direction_codes": {"S": "expense"}}),
    )
    .await;

    assert_eq!(get_sums(&preview), [120_000, 8550]);
}

#[sqlx::test]
async fn composed_and_decomposed_accents_are_one_direction_code(pool: PgPool) {
    let school = create_school(pool).await;
    let content = "Date,Amount,Type\n2026-11-17,1,Re\u{e7}u\n2026-11-18,2,Rec\u{327}u";

    let preview = upload_entries(&school, content).await;

    assert_eq!(list_question_codes(&preview), ["direction_code"]);
}

#[sqlx::test]
async fn a_direction_code_can_be_skipped(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(
        &school,
        "Date,Type,Amount\n2026-11-03,Income,5\n2026-11-03,Transfer,9",
    )
    .await;

    let preview = send_answers(
        &school,
        &preview,
        json!({"direction_codes": {"TRANSFER": "skip"}}),
    )
    .await;

    assert_eq!(get_sums(&preview), [500, 0]);
    assert_eq!(list_skipped_rows(&preview), [(3, "mapped_to_skip")]);
}

#[sqlx::test]
async fn a_negative_amount_in_a_sheet_of_expenses_is_other_income(pool: PgPool) {
    let school = create_school(pool).await;
    let file =
        "Date,Category,Amount,Method\n2026-11-03,Rent,80.00,Cash\n2026-11-04,Rent,−30.00,Cash";
    let preview = upload_entries(&school, file).await;
    assert_eq!(list_question_codes(&preview), ["direction"]);

    let preview = send_answers(&school, &preview, json!({"direction": "expense"})).await;

    assert_eq!(
        get_sums(&post_commit(&school, &preview).await.json()),
        [3000, 8000]
    );
    let expected_ids = ["Rent", "Other Income"].map(|name| school.get_category_id(name));
    assert_eq!(
        collect_field(&list_approved(&school).await, "category_id"),
        expected_ids
    );
}

#[sqlx::test]
async fn asks_for_the_direction_of_signed_amounts_under_an_expense_heading(pool: PgPool) {
    let school = create_school(pool).await;

    for heading in [
        "Expenses 2026\nDate,Item,Amount,Method",
        "Expenses in 2026\nDate,Item,Amount,Method",
        "Date,Expense,Amount,Method",
        "Date,Paid to,Amount,Method",
    ] {
        let file = format!("{heading}\n2026-11-03,Tuner,80,Cash\n2026-11-04,Tuner,-30,Cash");

        let preview = upload_entries(&school, file).await;

        assert_eq!(list_question_codes(&preview), ["direction"], "{heading}");
    }
}

#[sqlx::test]
async fn asks_for_the_direction_if_positive_rows_are_described_as_expenses(pool: PgPool) {
    let school = create_school(pool).await;
    let file = "Date,Details,Amount,Method\n2026-11-03,Rent,80,Cash\n2026-11-04,Refund,-30,Cash";

    let preview = upload_entries(&school, file).await;

    assert_eq!(list_question_codes(&preview), ["direction"]);
}

#[sqlx::test]
async fn a_rare_negative_amount_does_not_settle_the_direction(pool: PgPool) {
    let school = create_school(pool).await;
    let rows = "2026-11-03,80,Cash\n".repeat(5);
    let file = format!("Date,Amount,Method\n{rows}2026-11-04,-30,Cash");

    let preview = upload_entries(&school, file).await;

    assert_eq!(list_question_codes(&preview), ["direction"]);
}

#[sqlx::test]
async fn asks_what_negative_expenses_are(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(
        &school,
        "Date,Type,Amount,Method\n2026-11-03,Income,50,Cash\n2026-11-04,Expense,-30,Cash",
    )
    .await;
    assert_eq!(list_question_codes(&preview), ["negative_expenses"]);

    for (answer, expected_sums) in [("expenses", [5000, 3000]), ("refunds", [8000, 0])] {
        let preview = send_answers(&school, &preview, json!({"negative_expenses": answer})).await;

        assert_eq!(get_sums(&preview), expected_sums);
    }
}

#[sqlx::test]
async fn asks_which_numeric_column_is_the_amount(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(&school, "2026-11-03,-5,895").await;
    assert_fields(
        &preview["questions"][0],
        json!({"code": "missing_column", "field": "amount"}),
    );

    let preview = send_answers(&school, &preview, json!({"columns": {"amount": 1}})).await;

    assert_eq!(get_sums(&preview), [0, 500]);
}

#[sqlx::test]
async fn a_row_that_looks_like_a_total_can_be_included(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(
        &school,
        "Date,Details,Income\n2026-11-03,Balance of fees,60",
    )
    .await;
    assert_eq!(list_skipped_rows(&preview), [(2, "total_row")]);

    let preview = send_answers(&school, &preview, json!({"included_row_numbers": [2]})).await;

    assert_eq!(get_sums(&preview), [6000, 0]);
}

fn build_sections(first_heading: &str, second_heading: &str) -> String {
    let header = "Date,Amount,Method";
    format!(
        "{first_heading}\n{header}\n2026-11-03,80,Cash\n\n{second_heading}\n{header}\n2026-11-04,30,Cash"
    )
}

#[sqlx::test]
async fn section_headings_settle_the_direction(pool: PgPool) {
    let school = create_school(pool).await;

    let preview = upload_entries(&school, build_sections("INCOME", "Expenses")).await;

    assert_fields(
        &preview,
        json!({"questions": [], "income_minor": 8000, "expense_minor": 3000}),
    );
}

#[sqlx::test]
async fn asks_for_the_direction_of_an_unknown_section_heading(pool: PgPool) {
    let school = create_school(pool).await;

    let preview = upload_entries(&school, build_sections("Fees", "Expenses")).await;

    assert_eq!(
        collect_field(&preview["questions"], "direction_code"),
        ["FEES"]
    );
}
