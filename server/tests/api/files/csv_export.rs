use serde_json::json;
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, get_action_path};
use crate::support::TestUser;

async fn export_csv(user: &TestUser, query: &str) -> String {
    let response = user
        .get(&format!("/exports/transactions?format=csv&{query}"))
        .await;
    response.assert_success();
    response.text()
}

async fn list_exported_numbers(user: &TestUser, query: &str) -> Vec<u32> {
    let csv = export_csv(user, query).await;
    csv.lines()
        .skip(1)
        .map(|line| line.split(',').next().unwrap().parse().unwrap())
        .collect()
}

/// Parses `csv` with PostgreSQL's own reader into the table `imported`, and runs `query` on it.
async fn query_csv(pool: &PgPool, csv: &str, query: &'static str) -> Vec<String> {
    let mut db_transaction = pool.begin().await.unwrap();
    sqlx::query(
        "CREATE TABLE imported (number integer PRIMARY KEY, date date, type text, category text,
            payment_method text, description text, amount numeric, currency text, status text,
            added_by text, reviewed_by text, review_note text, receipts integer, students text,
            signed_amount numeric)",
    )
    .execute(&mut *db_transaction)
    .await
    .unwrap();
    let mut copy = db_transaction
        .copy_in_raw("COPY imported FROM STDIN (FORMAT csv, HEADER)")
        .await
        .unwrap();
    copy.send(csv.as_bytes()).await.unwrap();
    copy.finish().await.unwrap();
    sqlx::query_scalar(query)
        .fetch_all(&mut *db_transaction)
        .await
        .unwrap()
}

#[sqlx::test]
async fn the_file_has_a_byte_order_mark_a_header_and_every_column(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let pending = school.create_pending(json!({"description": "Hall"})).await;
    let approve_path = get_action_path(&pending, "approve");
    school
        .admin
        .post(&approve_path, json!({"note": "ok"}))
        .await
        .assert_success();

    assert_eq!(
        export_csv(&school.admin, "").await,
        "\u{feff}Number,Date,Type,Category,Payment method,Description,Amount,Currency,Status,\
        Added by,Reviewed by,Review note,Receipts,Students,Signed amount\r\n\
        1,2026-03-10,Expense,Rent,Cash,Hall,45.50,USD,Approved,Sam Staff,Ada Admin,ok,0,,-45.50\r\n"
    );
}

#[sqlx::test]
async fn descriptions_stay_text(pool: PgPool) {
    let school = TestSchool::new(pool.clone()).await;
    for description in [
        "Flûte, \"新\"",
        "two\nlines",
        "=2+3",
        "+1",
        "-1",
        "@SUM(A1)",
    ] {
        school
            .create_approved(json!({"description": description}))
            .await;
    }

    let csv = export_csv(&school.admin, "").await;

    assert_eq!(
        query_csv(
            &pool,
            &csv,
            "SELECT description FROM imported ORDER BY number"
        )
        .await,
        [
            "Flûte, \"新\"",
            "two\nlines",
            "'=2+3",
            "'+1",
            "'-1",
            "'@SUM(A1)"
        ]
    );
}

#[sqlx::test]
async fn an_export_of_several_batches_sums_to_the_report(pool: PgPool) {
    let school = TestSchool::new(pool.clone()).await;
    school.create_approved(json!({})).await;
    sqlx::query(
        "INSERT INTO transactions (client_id, created_by, category_id, payment_method_id, number,
            type, status, date, amount_minor, currency, currency_exponent)
        SELECT gen_random_uuid(), created_by, category_id, payment_method_id, copy_number,
            type, status, date, copy_number * 7, currency, currency_exponent
        FROM transactions, generate_series(2, 2500) copy_number",
    )
    .execute(&pool)
    .await
    .unwrap();
    let report = school
        .admin
        .get("/reports?period=month&start=2026-03-01")
        .await
        .json();

    let csv = export_csv(&school.admin, "from=2026-03-01&to=2026-03-31").await;

    assert_eq!(
        query_csv(
            &pool,
            &csv,
            "SELECT (sum(amount) * 100)::bigint::text FROM imported"
        )
        .await,
        [report["expense_minor"].to_string()]
    );
}

#[sqlx::test]
async fn an_amount_has_the_decimals_of_its_currency(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.update_settings(json!({"currency": "JPY"})).await;
    school
        .create_approved(json!({"currency": "JPY", "amount_minor": 8000}))
        .await;

    assert!(export_csv(&school.admin, "").await.contains(",8000,JPY,"));
}

#[sqlx::test]
async fn the_signed_amounts_sum_to_the_net(pool: PgPool) {
    let school = TestSchool::new(pool.clone()).await;
    school.create_approved(json!({"amount_minor": 4550})).await;
    school
        .create_approved_income(json!({"amount_minor": 18000}))
        .await;

    let csv = export_csv(&school.admin, "").await;

    let query = "SELECT sum(signed_amount)::text FROM imported";
    assert_eq!(query_csv(&pool, &csv, query).await, ["134.50"]);
}

#[sqlx::test]
async fn the_semicolon_dialect_has_decimal_commas_and_unchanged_text(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .create_approved(json!({"description": "Hall; 1.5 h", "amount_minor": 123450}))
        .await;

    let csv = export_csv(&school.admin, "csv_dialect=semicolon").await;

    assert_eq!(
        csv.lines().nth(1).unwrap(),
        "1;2026-03-10;Expense;Rent;Cash;\"Hall; 1.5 h\";1234,50;USD;Approved;Ada Admin;;;0;;-1234,50"
    );
}

#[sqlx::test]
async fn status_defaults_to_approved(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;
    school.create_pending(json!({})).await;

    assert_eq!(list_exported_numbers(&school.admin, "").await, [1]);
    assert_eq!(
        list_exported_numbers(&school.admin, "status=pending").await,
        [2]
    );
}

#[sqlx::test]
async fn the_filters_of_the_list_apply(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .create_approved(json!({"description": "Étude books"}))
        .await;
    school
        .create_approved(json!({"description": "Étude books", "date": "2026-02-28"}))
        .await;
    school
        .create_approved(json!({"description": "Strings"}))
        .await;

    assert_eq!(
        list_exported_numbers(&school.admin, "q=etude&from=2026-03-01").await,
        [1]
    );
}

#[sqlx::test]
async fn staff_export_only_their_own_transactions(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_pending(json!({})).await;
    school
        .post_transaction(&school.add_staff().await, json!({}))
        .await
        .assert_success();

    assert_eq!(
        list_exported_numbers(&school.staff, "status=pending").await,
        [1]
    );
}
