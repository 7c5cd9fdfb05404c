use serde_json::{Value, json};
use sqlx::PgPool;

use super::document::{Operation, list_operations};
use super::sample_request::SampleRequest;
use crate::ledger::fixtures::TestSchool;
use crate::support::TestResponse;

const EXTREME_TEXTS: [&str; 12] = [
    "",
    "-1",
    "9223372036854775807",
    "99999999999999999999999999999",
    "#99999999999999999999",
    "0000-01-01",
    "9999-12-31",
    "2026-02-30",
    "-262143-01-01",
    "+262142-12-31",
    "%_\\'\"<>\r\n",
    "İß🎻\u{202e}",
];

/// Each response, with a description of its request.
type Outcomes = Vec<(String, TestResponse)>;

async fn send_as_each_body(school: &TestSchool, body: &str) -> Outcomes {
    let mut outcomes = Vec::new();
    for operation in list_operations().into_iter().filter(Operation::has_body) {
        let request = SampleRequest::new(school, &operation).await;
        let response = request.send_with_body(body.to_owned()).await;
        outcomes.push((format!("{operation} with {body:.40}"), response));
    }
    outcomes
}

async fn send_in_each_body_field(school: &TestSchool, value: Value) -> Outcomes {
    let mut outcomes = Vec::new();
    for operation in list_operations() {
        for (name, _) in operation.list_body_fields() {
            let mut request = SampleRequest::new(school, &operation).await;
            request.body.insert(name.clone(), value.clone());
            let description = format!("{operation} with {name} = {:.40}", value.to_string());
            outcomes.push((description, request.send().await));
        }
    }
    // A 429 would hide how the next value is handled.
    school.app.execute_sql("DELETE FROM rate_limits").await;
    outcomes
}

async fn send_in_each_query_parameter(school: &TestSchool, value: &str) -> Outcomes {
    let mut outcomes = Vec::new();
    for operation in list_operations() {
        for parameter in operation.list_parameters("query") {
            let name = parameter["name"].as_str().unwrap();
            let mut request = SampleRequest::new(school, &operation).await;
            request.query_parameters.insert(name, value.to_owned());
            let description = format!("{operation} with {name} = {value:?}");
            outcomes.push((description, request.send().await));
        }
    }
    outcomes
}

#[track_caller]
fn assert_all(outcomes: Outcomes, is_expected: fn(&TestResponse) -> bool) {
    assert!(!outcomes.is_empty());
    let failures: Vec<String> = outcomes
        .iter()
        .filter(|(_, response)| !is_expected(response))
        .map(|(description, response)| format!("{description}: {}", response.status))
        .collect();
    assert!(failures.is_empty(), "{failures:#?}");
}

fn is_client_error(response: &TestResponse) -> bool {
    let body: Value = serde_json::from_slice(&response.body).unwrap_or_default();
    response.status.is_client_error() && body["code"].is_string() && body["message"].is_string()
}

fn is_success_or_client_error(response: &TestResponse) -> bool {
    response.status.is_success() || is_client_error(response)
}

#[sqlx::test]
async fn every_route_rejects_malformed_json(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    for body in [
        "{",
        "[]",
        "null",
        "{} {}",
        r#"{"a": "\ud800"}"#,
        &r#"{"a":"#.repeat(5000),
    ] {
        assert_all(send_as_each_body(&school, body).await, is_client_error);
    }
}

#[sqlx::test]
async fn every_json_route_rejects_a_body_over_64_kib(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let outcomes = send_in_each_body_field(&school, json!("x".repeat(64 * 1024))).await;

    assert_all(outcomes, |response| {
        response.status == 413 && is_client_error(response)
    });
}

#[sqlx::test]
async fn every_body_field_rejects_a_wrong_type(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let outcomes = send_in_each_body_field(&school, json!(1.5)).await;

    assert_all(outcomes, |response| {
        response.status == 422 && is_client_error(response)
    });
}

#[sqlx::test]
async fn every_input_rejects_a_nul_character(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let mut outcomes = send_in_each_body_field(&school, json!("a\0b")).await;
    outcomes.extend(send_in_each_query_parameter(&school, "a\0b").await);

    // Logout succeeds for every unknown token.
    outcomes.retain(|(description, _)| !description.starts_with("POST /auth/logout"));
    // The sample requests the current currency, so its expected value is not read.
    outcomes.retain(|(description, _)| !description.contains("with expected_currency"));
    assert_all(outcomes, is_client_error);
}

#[sqlx::test]
async fn no_extreme_body_field_causes_a_server_error(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let numbers = [i64::MIN, i32::MAX.into(), i64::MAX].map(Value::from);
    let others = [Value::Null, json!("é".repeat(10_000))];

    for value in EXTREME_TEXTS
        .map(Value::from)
        .into_iter()
        .chain(numbers)
        .chain(others)
    {
        let outcomes = send_in_each_body_field(&school, value).await;
        assert_all(outcomes, is_success_or_client_error);
    }
}

#[sqlx::test]
async fn no_extreme_query_parameter_causes_a_server_error(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    for value in EXTREME_TEXTS {
        let outcomes = send_in_each_query_parameter(&school, value).await;
        assert_all(outcomes, is_success_or_client_error);
    }
}

#[sqlx::test]
async fn every_path_parameter_rejects_a_malformed_id(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let mut outcomes = Vec::new();
    for operation in list_operations() {
        for parameter in operation.list_parameters("path") {
            let name = parameter["name"].as_str().unwrap();
            let mut request = SampleRequest::new(&school, &operation).await;
            request.path_parameters.insert(name, "1%00".to_owned());
            outcomes.push((operation.to_string(), request.send().await));
        }
    }

    assert_all(outcomes, is_client_error);
}
