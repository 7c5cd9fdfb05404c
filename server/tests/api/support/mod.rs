//! The test harness.

mod app;
mod client;
mod response;

pub use app::{PASSWORD, TestApp, TestUser};
pub use client::TestClient;
pub use response::TestResponse;
