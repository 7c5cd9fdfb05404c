use std::collections::BTreeMap;

use serde_json::{Map, Value, json};
use url::form_urlencoded;
use uuid::Uuid;

use super::document::{Access, Operation, resolve_schema};
use crate::imports::fixtures::{LESSON_FILE, upload_entries};
use crate::ledger::fixtures::TestSchool;
use crate::ledger::recurring::fixtures::create_recurring;
use crate::support::{PASSWORD, TestClient, TestResponse};

/// A sample request for an operation. It references existing records, so that a test which
/// replaces one input reaches the code that uses that input.
pub struct SampleRequest<'a> {
    operation: &'a Operation,
    pub client: &'a TestClient,
    pub path_parameters: BTreeMap<&'static str, String>,
    pub query_parameters: BTreeMap<&'static str, String>,
    pub body: Map<String, Value>,
}

impl<'a> SampleRequest<'a> {
    pub async fn new(school: &'a TestSchool, operation: &'a Operation) -> Self {
        let account_ids = list_account_ids(school).await;
        let known_values = school.build_request(json!({
            "id": prepare_record(school, operation).await,
            "email": format!("{}@school.test", Uuid::new_v4()),
            "current_password": PASSWORD,
            "time_zone": "UTC",
            "money_account_id": account_ids[0],
            "from_account_id": account_ids[0],
            "to_account_id": account_ids[1],
            "first_month": "2026-01",
            "last_month": null,
            "teacher_id": null,
            "closed_through_date": null,
        }));
        let get_value = |name: &str, schema| match known_values.get(name) {
            Some(value) => value.clone(),
            None => generate_value(schema),
        };
        let build_parameters = |location| {
            let parameters = operation.list_parameters(location).into_iter();
            let required = parameters.filter(|parameter| parameter["required"] == true);
            required.map(|parameter| {
                let name = parameter["name"].as_str().unwrap();
                let value = get_value(name, &parameter["schema"]);
                (name, value.as_str().unwrap().to_owned())
            })
        };
        let fields = operation.list_body_fields().into_iter();
        Self {
            operation,
            client: match operation.get_access() {
                Access::Public => &school.app.anonymous,
                Access::SignedIn => &school.staff,
                Access::Admin => &school.admin,
            },
            path_parameters: build_parameters("path").collect(),
            query_parameters: build_parameters("query").collect(),
            // A generated precondition would fail before the replaced input is used.
            body: fields
                .filter(|(name, _)| !name.starts_with("expected_"))
                .map(|(name, schema)| (name.clone(), get_value(name, schema)))
                .collect(),
        }
    }

    pub async fn send(&self) -> TestResponse {
        self.send_with_body(json!(self.body).to_string()).await
    }

    pub async fn send_with_body(&self, body: String) -> TestResponse {
        let mut path = self.operation.path.to_owned();
        for (name, value) in &self.path_parameters {
            path = path.replace(&format!("{{{name}}}"), value);
        }
        let query = form_urlencoded::Serializer::new(String::new())
            .extend_pairs(&self.query_parameters)
            .finish();
        self.client
            .request(self.operation.method.clone(), &format!("{path}?{query}"))
            .header("content-type", "application/json")
            .body(body)
            .send()
            .await
    }
}

/// Returns the id of a record that `operation` can act on.
async fn prepare_record(school: &TestSchool, operation: &Operation) -> Value {
    match operation.path.split_once("/{id}") {
        Some(("/transactions", "/approve" | "/reject" | "/withdraw")) => {
            school.create_pending(json!({})).await["id"].take()
        }
        Some(("/transactions", "/correct")) => school.create_approved(json!({})).await["id"].take(),
        Some(("/recurring-transactions", _)) => {
            create_recurring(school, json!({})).await["id"].take()
        }
        Some(("/transactions", _)) => school.create_draft().await["id"].take(),
        Some(("/categories", _)) => json!(school.get_category_id("Rent")),
        Some(("/payment-methods", _)) => json!(school.get_payment_method_id("Cash")),
        Some(("/money-accounts", _)) => json!(list_account_ids(school).await[0]),
        Some(("/students", _)) => school.add_student("Kim Park", json!([])).await["id"].take(),
        Some(("/imports", _)) => upload_entries(school, LESSON_FILE).await["id"].take(),
        Some(("/users", _)) => json!(school.add_staff().await.id),
        _ => json!(Uuid::new_v4()),
    }
}

async fn list_account_ids(school: &TestSchool) -> Vec<Uuid> {
    sqlx::query_scalar("SELECT id FROM money_accounts ORDER BY sort")
        .fetch_all(&school.app.pool)
        .await
        .unwrap()
}

fn generate_value(schema: &'static Value) -> Value {
    let schema = resolve_schema(schema);
    match schema["type"].as_str() {
        _ if schema["enum"].is_array() => schema["enum"][0].clone(),
        _ if schema["format"] == "date" => json!("2026-03-10"),
        Some("integer") => json!(1),
        Some("boolean") => json!(false),
        Some("array") => json!([]),
        _ => json!(Uuid::new_v4()),
    }
}
