use serde_json::json;
use sqlx::PgPool;

use super::fixtures::*;
use crate::ledger::fixtures::{assert_fields, collect_field};

#[sqlx::test]
async fn reads_two_digit_years_and_month_names(pool: PgPool) {
    let school = create_school(pool).await;

    import_entries(
        &school,
        "Date,Income,Method\n17.11.26,1,Cash\n17 NOV 2026,2,Cash",
    )
    .await;

    assert_eq!(
        collect_field(&list_approved(&school).await, "date"),
        ["2026-11-17"; 2]
    );
}

#[sqlx::test]
async fn reads_each_spelling_of_a_signed_amount(pool: PgPool) {
    let school = create_school(pool).await;
    let rows = ["−18.00", "(12.50)", "+40.00", "\"12,000\"", "$45.50", "abc"]
        .map(|amount| format!("2026-11-03,{amount},Cash\n"));

    let preview = upload_entries(&school, format!("Date,Amount,Method\n{}", rows.concat())).await;

    assert_eq!(get_sums(&preview), [1_208_550, 3050]);
    assert_eq!(preview["questions"], json!([]));
    let expected = json!([{"row_number": 7, "reason": "invalid_amount", "value": "abc", "text": "2026-11-03 · abc · Cash"}]);
    assert_eq!(preview["skipped_rows"], expected);
}

#[sqlx::test]
async fn skips_a_row_with_both_income_and_expense(pool: PgPool) {
    let school = create_school(pool).await;

    let preview = upload_entries(
        &school,
        "Date,In,Out\n2026-11-03,40.00,0\n2026-11-03,0,15.00\n2026-11-03,5.00,5.00",
    )
    .await;

    assert_eq!(get_sums(&preview), [4000, 1500]);
    assert_eq!(list_skipped_rows(&preview), [(4, "both_amounts")]);
}

#[sqlx::test]
async fn accounts_for_every_non_empty_row(pool: PgPool) {
    let school = create_school(pool).await;
    school
        .update_settings(json!({"closed_through_date": "2026-01-31"}))
        .await;
    let rows = [
        ("Cash book", Some("heading")),
        ("", None),
        ("Date,Details,Status,Currency,Income", None),
        ("2026-02-01,Opening balance,,,500", Some("total_row")),
        ("2026-02-02,Total Music Ltd,Approved,USD,10", None),
        (",,,,", None),
        ("2026-02-02,Lesson,Pending,,10", Some("not_approved")),
        ("2026-02-02,Lesson,,EUR,10", Some("other_currency")),
        ("2026-01-31,Lesson,,,10", Some("period_closed")),
        ("DATE,DETAILS,STATUS,CURRENCY,INCOME", Some("heading")),
        ("2026-02-30,Lesson,,,10", Some("invalid_date")),
        ("1999-12-31,Lesson,,,10", Some("date_too_early")),
        ("2027-01-11,Lesson,,,10", Some("date_in_future")),
        (",Lesson,,,10", Some("missing_date")),
        ("2026-02-02,Lesson,,,0", Some("missing_amount")),
        (
            "2026-02-02,Lesson,,,1000000.01",
            Some("amount_out_of_range"),
        ),
        ("2026-02-02,Lesson,,,1,200.00", Some("extra_cells")),
        (",Total of all lessons,,,99", Some("total_row")),
        ("Date,Details,Status,Currency,Expense", Some("heading")),
        ("2026-02-02,Rent,,,10", Some("second_table")),
    ];

    let preview = upload_entries(&school, rows.map(|(line, _)| line).join("\r\n")).await;

    let expected: Vec<_> = (1..)
        .zip(rows)
        .filter_map(|(number, (_, reason))| Some((number, reason?)))
        .collect();
    assert_eq!(list_skipped_rows(&preview), expected);
    assert_fields(
        &preview,
        json!({"row_count": 1, "income_minor": 1000, "skipped_count": expected.len()}),
    );
}

#[sqlx::test]
async fn sums_each_month(pool: PgPool) {
    let school = create_school(pool).await;

    let preview = upload_entries(
        &school,
        "Date,Amount\n2026-12-31,-2\n2026-01-02,5\n2026-01-31,-1",
    )
    .await;

    let months = json!([
        {"month": "2026-01", "row_count": 2, "income_minor": 500, "expense_minor": 100},
        {"month": "2026-12", "row_count": 1, "income_minor": 0, "expense_minor": 200},
    ]);
    assert_fields(
        &preview["entries"],
        json!({"first_date": "2026-01-02", "last_date": "2026-12-31", "months": months}),
    );
}

#[sqlx::test]
async fn lists_the_skipped_rows_beyond_the_preview(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(&school, format!("Date,Amount\n{}", "soon,5\n".repeat(102))).await;

    let path = get_import_path(
        &preview,
        "/skipped-rows?reason=invalid_date&after_row_number=101",
    );
    let remaining_rows = school.admin.get(&path).await.json();

    assert_eq!(
        preview["skipped_groups"],
        json!([{"reason": "invalid_date", "row_count": 102}])
    );
    assert_eq!(list_skipped_rows(&preview).len(), 100);
    assert_eq!(collect_field(&remaining_rows, "row_number"), [102, 103]);
}

#[sqlx::test]
async fn reads_every_row_of_the_example_files(pool: PgPool) {
    let school = create_school(pool).await;

    for (kind, row_count) in [("transactions", 4), ("students", 3)] {
        let example = school
            .admin
            .get(&format!("/imports/example?kind={kind}"))
            .await;

        let preview = post_file(&school, kind, example.body).await.json();

        assert_fields(
            &preview,
            json!({"row_count": row_count, "skipped_count": 0}),
        );
    }
}

#[sqlx::test]
async fn skips_the_rows_that_are_marked_as_unpaid(pool: PgPool) {
    let school = create_school(pool).await;

    for (name, paid, unpaid) in [
        ("Paid?", "Yes", "No"),
        ("Paid", "✓", ""),
        ("Paid", "✓", "✗"),
        ("State", "COMPLETED", "REVERTED"),
        ("Payment status", "Succeeded", "Failed"),
    ] {
        let file = format!("Date,Amount,{name}\n2026-11-03,30,{paid}\n2026-11-04,30,{unpaid}");

        let preview = upload_entries(&school, file).await;

        assert_eq!(list_skipped_rows(&preview), [(3, "not_approved")], "{name}");
    }
}

#[sqlx::test]
async fn skips_the_rows_of_an_exported_sheet_of_deletions(pool: PgPool) {
    let school = create_school(pool).await;
    let file = "Date,Type,Amount,Status before,Change\n2026-11-03,Income,30,Approved,Deleted";

    let preview = upload_entries(&school, file).await;

    assert_eq!(list_skipped_rows(&preview), [(2, "not_approved")]);
}

#[sqlx::test]
async fn imports_a_row_whose_student_does_not_fit_in_its_description(pool: PgPool) {
    let school = create_school(pool).await;
    let description = "é".repeat(500);
    let file = format!("Date,Details,Student,Income,Method\n2026-11-03,{description},Mia,30,Cash");

    import_entries(&school, file).await;

    assert_eq!(list_approved(&school).await[0]["description"], description);
}
