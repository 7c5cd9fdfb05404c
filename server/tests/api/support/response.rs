use axum::body::Bytes;
use axum::http::{HeaderMap, StatusCode};
use serde_json::Value;

#[derive(Debug)]
pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    /// Asserts success and parses the body.
    #[track_caller]
    pub fn json(&self) -> Value {
        self.assert_success();
        self.parse_body()
    }

    #[track_caller]
    pub fn assert_success(&self) {
        assert!(self.status.is_success(), "{}: {}", self.status, self.text());
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.status, expected_status, "{}", self.text());
        assert_eq!(self.parse_body()["code"], expected_code);
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, expected_code: &str, expected_field: &str) {
        self.assert_error(422, expected_code);
        assert_eq!(self.parse_body()["field"], expected_field);
    }

    #[track_caller]
    pub fn parse_body(&self) -> Value {
        serde_json::from_slice(&self.body).expect("the body is JSON")
    }
}
