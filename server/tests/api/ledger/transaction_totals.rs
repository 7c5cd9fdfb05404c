use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields, get_path};
use crate::support::TestUser;

async fn get_totals(user: &TestUser, query: &str) -> Value {
    user.get(&format!("/transaction-totals?{query}"))
        .await
        .json()
}

#[sqlx::test]
async fn pending_transactions_are_totalled_separately(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .create_approved_income(json!({"amount_minor": 900}))
        .await;
    school.create_approved(json!({"amount_minor": 200})).await;
    school.create_pending(json!({"amount_minor": 50})).await;

    assert_fields(
        &get_totals(&school.admin, "").await,
        json!({
            "income_minor": 900, "expense_minor": 200, "net_minor": 700, "approved_count": 2,
            "pending": {"income_minor": 0, "expense_minor": 50, "net_minor": -50},
            "pending_count": 1,
        }),
    );
}

#[sqlx::test]
async fn drafts_and_deleted_transactions_are_not_totalled(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_path(&school.create_approved(json!({})).await);
    school.admin.delete(&path).await.assert_success();
    school.create_draft().await;

    for query in ["", "status=deleted", "status=draft", "q=%231"] {
        assert_fields(
            &get_totals(&school.admin, query).await,
            json!({"expense_minor": 0, "pending_count": 0}),
        );
    }
}

#[sqlx::test]
async fn the_lists_filters_apply(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .create_approved(json!({"amount_minor": 1, "description": "Violin strings"}))
        .await;
    school
        .create_approved(json!({"amount_minor": 2, "date": "2026-01-01"}))
        .await;

    for (query, expected) in [
        ("q=strings+rent", 1),
        ("to=2026-01-31", 2),
        ("status=pending", 0),
    ] {
        assert_eq!(
            get_totals(&school.admin, query).await["expense_minor"],
            expected,
            "{query}"
        );
    }
}

#[sqlx::test]
async fn staff_totals_exclude_other_users(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;

    for query in ["", "q=%231", &format!("created_by={}", school.admin.id)] {
        assert_eq!(
            get_totals(&school.staff, query).await["approved_count"],
            0,
            "{query}"
        );
    }
}

#[sqlx::test]
async fn totals_cover_one_currency_and_name_the_others(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;
    school.create_pending(json!({})).await;
    school.update_settings(json!({"currency": "JPY"})).await;
    school
        .create_approved(json!({"currency": "JPY", "amount_minor": 8000}))
        .await;

    assert_fields(
        &get_totals(&school.admin, "").await,
        json!({"expense_minor": 8000, "pending_count": 0, "other_currencies": ["USD"]}),
    );
    assert_fields(
        &get_totals(&school.admin, "currency=USD").await,
        json!({"expense_minor": 4550, "pending_count": 1, "currency_exponent": 2}),
    );
}
