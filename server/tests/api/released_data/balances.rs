use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::{ReleasedSchool, restore_database};
use crate::ledger::fixtures::collect_field;
use crate::support::TestApp;

#[sqlx::test(migrations = false)]
async fn setup_assigns_the_released_transactions(pool: PgPool) {
    let admin = ReleasedSchool::new(pool).await.get_client("admin");

    admin
        .patch("/settings", json!({"balances_start_date": "2026-12-01"}))
        .await;

    let accounts = admin.get("/money-accounts").await.json();
    let balances: Vec<Value> = accounts
        .as_array()
        .unwrap()
        .iter()
        .filter(|account| account["balance_minor"] != 0)
        .map(|account| {
            json!([
                account["name"],
                account["balance_minor"],
                account["pending_minor"]
            ])
        })
        .collect();
    let expected_balances = [
        json!(["Bank", -107_000, 0]),
        json!(["Cash box", 16_500, 0]),
        json!(["Former user", 2_500, 0]),
        json!(["Sam Staff", 4_450, 9_000]),
    ];
    assert_eq!(balances, expected_balances);
}

#[sqlx::test(migrations = false)]
async fn the_seeded_cash_method_has_kind_cash_after_a_rename(pool: PgPool) {
    let app = TestApp::new(pool);
    restore_database(&app.pool).await;
    app.execute_sql("UPDATE payment_methods SET name = 'Tunai' WHERE name = 'Cash'")
        .await;

    sqlx::migrate!().run(&app.pool).await.unwrap();

    let methods = app
        .create_staff()
        .await
        .get("/payment-methods")
        .await
        .json();
    assert_eq!(methods[0]["name"], "Tunai");
    assert_eq!(
        collect_field(&methods, "kind"),
        ["cash", "account", "account", "account", "account"]
    );
}
