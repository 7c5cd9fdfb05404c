//! Set-up that the ledger's tests share. Records are created through the API.

use std::time::Duration;

use chrono::{DateTime, Utc};
use ledgerline_server::identity::Role;
use serde_json::{Value, json};
use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use crate::support::{TestApp, TestClient, TestResponse, TestUser};

/// A school with the seeded categories and payment methods, one staff member and one admin.
pub struct TestSchool {
    pub app: TestApp,
    pub staff: TestUser,
    pub admin: TestUser,
    categories: Value,
    payment_methods: Value,
}

impl TestSchool {
    pub async fn new(pool: PgPool) -> Self {
        Self::from_app(TestApp::new(pool)).await
    }

    pub async fn with_time(pool: PgPool, time: DateTime<Utc>) -> Self {
        let app = TestApp::new(pool);
        app.clock.set_time(time);
        Self::from_app(app).await
    }

    async fn from_app(app: TestApp) -> Self {
        let staff = app.create_staff().await;
        Self {
            admin: app.create_admin().await,
            categories: staff.get("/categories").await.json(),
            payment_methods: staff.get("/payment-methods").await.json(),
            staff,
            app,
        }
    }

    pub async fn add_staff(&self) -> TestUser {
        self.app.create_user("Omar Other", Role::Staff).await
    }

    pub fn get_category_id(&self, name: &str) -> &str {
        find_id_by_name(&self.categories, name)
    }

    pub fn get_payment_method_id(&self, name: &str) -> &str {
        find_id_by_name(&self.payment_methods, name)
    }

    /// Returns a creation request for 45.50 of Rent in Cash on 2026-03-10, with `overrides`.
    pub fn build_request(&self, overrides: Value) -> Value {
        let mut request = json!({
            "client_id": Uuid::new_v4(),
            "type": "expense",
            "amount_minor": 4550,
            "currency": "USD",
            "date": "2026-03-10",
            "category_id": self.get_category_id("Rent"),
            "payment_method_id": self.get_payment_method_id("Cash"),
        });
        for (field, value) in overrides.as_object().unwrap() {
            request[field] = value.clone();
        }
        request
    }

    pub async fn post_transaction(&self, user: &TestUser, overrides: Value) -> TestResponse {
        user.post("/transactions", self.build_request(overrides))
            .await
    }

    /// Creates a draft as the staff member.
    pub async fn create_draft(&self) -> Value {
        self.post_transaction(&self.staff, json!({"is_draft": true}))
            .await
            .json()
    }

    /// Creates a transaction as the staff member.
    pub async fn create_pending(&self, overrides: Value) -> Value {
        self.post_transaction(&self.staff, overrides).await.json()
    }

    /// Creates a transaction as the admin.
    pub async fn create_approved(&self, overrides: Value) -> Value {
        self.post_transaction(&self.admin, overrides).await.json()
    }

    pub async fn create_approved_income(&self, mut overrides: Value) -> Value {
        overrides["type"] = json!("income");
        overrides["category_id"] = json!(self.get_category_id("Student Fee"));
        self.create_approved(overrides).await
    }

    pub async fn reload_transaction(&self, transaction: &Value) -> Value {
        self.admin.get(&get_path(transaction)).await.json()
    }

    pub async fn update_settings(&self, changes: Value) -> Value {
        self.admin.patch("/settings", changes).await.json()
    }

    pub async fn archive_category(&self, name: &str) -> TestResponse {
        let path = format!("/categories/{}", self.get_category_id(name));
        self.admin.patch(&path, json!({"archived": true})).await
    }

    pub async fn archive_payment_method(&self, name: &str) -> TestResponse {
        let path = format!("/payment-methods/{}", self.get_payment_method_id(name));
        self.admin.patch(&path, json!({"archived": true})).await
    }

    /// Waits until `expected_count` database sessions are blocked by a lock.
    pub async fn wait_for_blocked_sessions(&self, expected_count: i64) {
        let query = "SELECT count(*) FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'";
        let poll = async {
            while sqlx::query_scalar::<_, i64>(query)
                .fetch_one(&self.app.pool)
                .await
                .unwrap()
                < expected_count
            {
                tokio::time::sleep(Duration::from_millis(5)).await;
            }
        };
        tokio::time::timeout(Duration::from_secs(10), poll)
            .await
            .expect("expected_count sessions are blocked");
    }

    /// Runs `statement` in an open database transaction, which keeps its locks until it ends.
    pub async fn hold_locks(&self, statement: &'static str) -> PgTransaction<'static> {
        let mut db_transaction = self.app.pool.begin().await.unwrap();
        sqlx::query(statement)
            .execute(&mut *db_transaction)
            .await
            .unwrap();
        db_transaction
    }
}

fn find_id_by_name<'a>(records: &'a Value, name: &str) -> &'a str {
    let mut records = records.as_array().unwrap().iter();
    let record = records.find(|record| record["name"] == name).unwrap();
    record["id"].as_str().unwrap()
}

pub fn get_path(transaction: &Value) -> String {
    format!("/transactions/{}", transaction["id"].as_str().unwrap())
}

pub fn get_action_path(transaction: &Value, action: &str) -> String {
    format!("{}/{action}", get_path(transaction))
}

/// Sends `submit`, `withdraw`, `approve` or `reject` without a body.
pub async fn post_action(user: &TestUser, transaction: &Value, action: &str) -> TestResponse {
    user.post_empty(&get_action_path(transaction, action)).await
}

/// Returns `field` of each element of the JSON array `records`.
pub fn collect_field(records: &Value, field: &str) -> Vec<Value> {
    let records = records.as_array().unwrap();
    records.iter().map(|record| record[field].clone()).collect()
}

/// Returns the numbers of the transactions that `GET /transactions?{query}` lists for `user`.
pub async fn list_numbers(user: &TestClient, query: &str) -> Vec<Value> {
    let page = user.get(&format!("/transactions?{query}")).await.json();
    collect_field(&page["items"], "number")
}

/// Follows `next_cursor` from `path`, which must contain `?`, and returns each page's numbers.
pub async fn list_page_numbers(user: &TestUser, path: &str) -> Vec<Vec<Value>> {
    let mut page = user.get(path).await.json();
    let mut pages = vec![collect_field(&page["items"], "number")];
    while let Some(cursor) = page["next_cursor"].as_str() {
        page = user.get(&format!("{path}&cursor={cursor}")).await.json();
        pages.push(collect_field(&page["items"], "number"));
    }
    pages
}

/// Asserts that `actual` has each field of `expected`, with an equal value.
#[track_caller]
pub fn assert_fields(actual: &Value, expected: Value) {
    for (field, value) in expected.as_object().unwrap() {
        assert_eq!(actual.get(field), Some(value), "field {field} of {actual}");
    }
}
