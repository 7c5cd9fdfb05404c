use serde_json::json;
use sqlx::PgPool;

use crate::support::{PASSWORD, TestApp};

#[sqlx::test]
async fn a_correct_password_gives_a_working_access_token(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let body = json!({"email": staff.email, "password": PASSWORD});
    let tokens = app.anonymous.post("/auth/login", body).await.json();

    let client = app
        .anonymous
        .with_access_token(tokens["access_token"].as_str().unwrap());
    assert_eq!(client.get("/me").await.json(), tokens["user"]);
}
