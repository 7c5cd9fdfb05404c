//! Set-up that the balance tests share. An account is addressed by its name.

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::ledger::fixtures::{TestSchool, post_action};
use crate::support::{TestResponse, TestUser};

pub const BANK: &str = "Bank";
pub const CASH_BOX: &str = "Cash box";
pub const STAFF: &str = "Sam Staff";
pub const ADMIN: &str = "Ada Admin";

pub fn get_id(record: &Value) -> &str {
    record["id"].as_str().unwrap()
}

fn merge_fields(mut request: Value, overrides: Value) -> Value {
    for (field, value) in overrides.as_object().unwrap() {
        request[field] = value.clone();
    }
    request
}

impl TestSchool {
    /// A school whose balances start on 2026-01-01.
    pub async fn with_balances(pool: PgPool) -> Self {
        let school = Self::new(pool).await;
        school.set_up_balances().await;
        school
    }

    pub async fn set_up_balances(&self) {
        self.update_settings(json!({"balances_start_date": "2026-01-01"}))
            .await;
    }

    pub async fn load_account(&self, name: &str) -> Value {
        let accounts = self.admin.get("/money-accounts").await.json();
        let mut accounts = accounts.as_array().unwrap().iter();
        accounts
            .find(|account| account["name"] == name)
            .unwrap()
            .clone()
    }

    pub async fn load_balance(&self, name: &str) -> Value {
        self.load_account(name).await["balance_minor"].take()
    }

    pub async fn load_account_id(&self, name: &str) -> Value {
        self.load_account(name).await["id"].take()
    }

    pub async fn build_account_path(&self, name: &str, suffix: &str) -> String {
        format!(
            "/money-accounts/{}{suffix}",
            get_id(&self.load_account(name).await)
        )
    }

    pub async fn patch_account(&self, name: &str, changes: Value) -> TestResponse {
        self.admin
            .patch(&self.build_account_path(name, "").await, changes)
            .await
    }

    pub async fn post_account(&self, name: &str) -> TestResponse {
        let request = json!({"client_id": Uuid::new_v4(), "name": name});
        self.admin.post("/money-accounts", request).await
    }

    pub async fn patch_payment_method(&self, name: &str, changes: Value) -> TestResponse {
        let path = format!("/payment-methods/{}", self.get_payment_method_id(name));
        self.admin.patch(&path, changes).await
    }

    /// Returns a request to transfer 100.00 on 2026-03-10, with `overrides`.
    pub async fn build_transfer(&self, from: &str, to: &str, overrides: Value) -> Value {
        let request = json!({
            "client_id": Uuid::new_v4(),
            "from_account_id": self.load_account_id(from).await,
            "to_account_id": self.load_account_id(to).await,
            "amount_minor": 10000,
            "date": "2026-03-10",
        });
        merge_fields(request, overrides)
    }

    pub async fn post_transfer(&self, from: &str, to: &str, overrides: Value) -> TestResponse {
        let request = self.build_transfer(from, to, overrides).await;
        self.admin.post("/transfers", request).await
    }

    pub async fn delete_transfer(&self, transfer: &Value) -> TestResponse {
        self.admin
            .delete(&format!("/transfers/{}", get_id(transfer)))
            .await
    }

    /// Creates an income on 2026-03-10.
    pub async fn collect_income(&self, user: &TestUser, method: &str, amount_minor: i64) -> Value {
        let overrides = json!({
            "type": "income",
            "category_id": self.get_category_id("Student Fee"),
            "payment_method_id": self.get_payment_method_id(method),
            "amount_minor": amount_minor,
        });
        self.post_transaction(user, overrides).await.json()
    }

    /// `action` is `approve` or `reject`.
    pub async fn review_transaction(&self, transaction: &Value, action: &str) {
        post_action(&self.admin, transaction, action)
            .await
            .assert_success();
    }

    pub async fn change_role(&self, user: &TestUser, role: &str) {
        let path = format!("/users/{}", user.id);
        self.admin
            .patch(&path, json!({"role": role}))
            .await
            .assert_success();
    }

    pub async fn load_year_report(&self) -> Value {
        self.admin
            .get("/reports?period=year&start=2026-01-01")
            .await
            .json()
    }
}
