mod conflicts;
mod derived_balances;
mod replacement;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::ledger::fixtures::{TestSchool, get_action_path, post_action};
use crate::support::{TestResponse, TestUser};

/// Creates a transaction as the staff member and approves it.
async fn create_reviewed(school: &TestSchool, overrides: Value) -> Value {
    let pending = school.create_pending(overrides).await;
    post_action(&school.admin, &pending, "approve").await.json()
}

/// Sends a correction with a new `client_id`, the reason "Typo", and `fields`.
async fn post_correction(user: &TestUser, original: &Value, fields: Value) -> TestResponse {
    let mut request = json!({
        "client_id": Uuid::new_v4(),
        "expected_version": original["version"],
        "reason": "Typo",
    });
    for (field, value) in fields.as_object().unwrap() {
        request[field] = value.clone();
    }
    user.post(&get_action_path(original, "correct"), request)
        .await
}

async fn correct_amount(user: &TestUser, original: &Value, amount_minor: i64) -> TestResponse {
    post_correction(user, original, json!({"amount_minor": amount_minor})).await
}
