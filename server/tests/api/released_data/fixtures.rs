use std::fs;
use std::path::Path;

use serde::Deserialize;
use serde_json::Value;
use sqlx::{AssertSqlSafe, Connection, PgPool};

use crate::support::{TestApp, TestClient};

const FIXTURE_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/released/1.0.0");

/// The current server on the released data, with its clock at the time of the recording.
pub struct ReleasedSchool {
    pub app: TestApp,
    /// The tokens, codes and requests that the released server's clients held.
    pub client_state: Value,
}

/// The released server's response to `GET path` by `user`.
#[derive(Deserialize)]
pub struct RecordedResponse {
    pub user: String,
    pub path: String,
    pub body: Value,
}

impl ReleasedSchool {
    pub async fn new(pool: PgPool) -> Self {
        Self::from_app(TestApp::new(pool)).await
    }

    /// The database of `app` must be empty: use `#[sqlx::test(migrations = false)]`.
    pub async fn from_app(app: TestApp) -> Self {
        restore_database(&app.pool).await;
        restore_receipts(&app.state.config.media_directory);
        sqlx::migrate!().run(&app.pool).await.unwrap();

        let client_state: Value = serde_json::from_str(&read_fixture("client.json")).unwrap();
        let recorded_at = client_state["recorded_at"].as_str().unwrap();
        app.clock.set_time(recorded_at.parse().unwrap());
        Self { app, client_state }
    }

    /// `user` is `admin` or `staff`.
    pub fn get_client(&self, user: &str) -> TestClient {
        let access_token = self.client_state["access_tokens"][user].as_str().unwrap();
        self.app.anonymous.with_access_token(access_token)
    }

    pub fn get_credential(&self, name: &str) -> &str {
        self.client_state[name].as_str().unwrap()
    }
}

pub fn list_recorded_responses() -> Vec<RecordedResponse> {
    read_fixture("responses.jsonl")
        .lines()
        .map(|line| serde_json::from_str(line).unwrap())
        .collect()
}

/// Asserts deep equality, except that an object in `actual` may have additional fields.
pub fn assert_json_includes(actual: &Value, expected: &Value, location: &str) {
    match (actual, expected) {
        (Value::Object(actual), Value::Object(expected)) => {
            for (field, value) in expected {
                let location = format!("{location}.{field}");
                assert!(actual.contains_key(field), "{location} is missing");
                assert_json_includes(&actual[field], value, &location);
            }
        }
        (Value::Array(actual), Value::Array(expected)) => {
            assert_eq!(actual.len(), expected.len(), "length of {location}");
            for (index, value) in expected.iter().enumerate() {
                assert_json_includes(&actual[index], value, &format!("{location}[{index}]"));
            }
        }
        _ => assert_eq!(actual, expected, "{location}"),
    }
}

fn read_fixture(file_name: &str) -> String {
    fs::read_to_string(Path::new(FIXTURE_DIRECTORY).join(file_name)).unwrap()
}

pub async fn restore_database(pool: &PgPool) {
    // The dump clears `search_path`, so this connection must not return to the pool.
    let mut connection = pool.acquire().await.unwrap().detach();
    let dump = AssertSqlSafe(read_fixture("database.sql"));
    sqlx::raw_sql(dump).execute(&mut connection).await.unwrap();
    connection.close().await.unwrap();
}

fn restore_receipts(media_directory: &Path) {
    let output_directory = media_directory.join("receipts");
    fs::create_dir(&output_directory).unwrap();
    for entry in fs::read_dir(Path::new(FIXTURE_DIRECTORY).join("media/receipts")).unwrap() {
        let entry = entry.unwrap();
        fs::copy(entry.path(), output_directory.join(entry.file_name())).unwrap();
    }
}
