use serde_json::{Value, json};

use crate::ledger::fixtures::{TestSchool, collect_field};
use crate::support::{TestResponse, TestUser};

/// Returns a creation request for 900.00 of Rent, monthly from 2027-01-01, with `overrides`.
pub fn build_recurring_request(school: &TestSchool, overrides: Value) -> Value {
    let mut fields =
        json!({"amount_minor": 90000, "frequency": "monthly", "start_date": "2027-01-01"});
    for (field, value) in overrides.as_object().unwrap() {
        fields[field] = value.clone();
    }
    school.build_request(fields)
}

pub async fn post_recurring(school: &TestSchool, overrides: Value) -> TestResponse {
    let request = build_recurring_request(school, overrides);
    school.admin.post("/recurring-transactions", request).await
}

pub async fn create_recurring(school: &TestSchool, overrides: Value) -> Value {
    post_recurring(school, overrides).await.json()
}

pub async fn patch_recurring(admin: &TestUser, recurring: &Value, changes: Value) -> TestResponse {
    let id = recurring["id"].as_str().unwrap();
    admin
        .patch(&format!("/recurring-transactions/{id}"), changes)
        .await
}

pub fn build_item(recurring: &Value, due_date: &str, action: &str) -> Value {
    json!({"recurring_transaction_id": recurring["id"], "due_date": due_date, "action": action})
}

pub async fn post_items(admin: &TestUser, items: &[Value]) -> TestResponse {
    admin.post("/occurrences", json!({"items": items})).await
}

pub async fn save_occurrence(admin: &TestUser, recurring: &Value, due_date: &str) -> TestResponse {
    post_items(admin, &[build_item(recurring, due_date, "save")]).await
}

pub async fn list_occurrences(school: &TestSchool) -> Value {
    school.admin.get("/occurrences").await.json()
}

pub async fn list_due_dates(school: &TestSchool) -> Vec<Value> {
    collect_field(&list_occurrences(school).await, "due_date")
}

pub async fn list_transactions(school: &TestSchool) -> Value {
    school.admin.get("/transactions").await.json()["items"].take()
}
