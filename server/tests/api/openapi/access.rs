use sqlx::PgPool;

use super::document::{Access, list_operations};
use super::sample_request::SampleRequest;
use crate::ledger::fixtures::TestSchool;

#[test]
fn only_the_expected_routes_are_public() {
    let public_routes: Vec<String> = list_operations()
        .iter()
        .filter(|operation| operation.get_access() == Access::Public)
        .map(ToString::to_string)
        .collect();

    let expected_routes = [
        "GET /.well-known/apple-app-site-association",
        "GET /.well-known/assetlinks.json",
        "POST /auth/deletion-states",
        "POST /auth/login",
        "POST /auth/logout",
        "POST /auth/passkey-challenge",
        "POST /auth/password-reset",
        "POST /auth/refresh",
        "POST /auth/set-password",
        "GET /health",
        "GET /legal/privacy",
        "GET /legal/terms",
        "GET /live",
    ];
    assert_eq!(public_routes, expected_routes);
}

#[sqlx::test]
async fn exactly_the_non_public_routes_reject_an_anonymous_caller(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    for operation in list_operations() {
        let mut request = SampleRequest::new(&school, &operation).await;
        request.client = &school.app.anonymous;

        let response = request.send().await;

        let is_rejected = response.status == 401 && response.parse_body()["code"] == "unauthorized";
        let is_protected = operation.get_access() != Access::Public;
        assert_eq!(is_rejected, is_protected, "{operation}: {response:?}");
    }
}

#[sqlx::test]
async fn exactly_the_admin_routes_reject_staff(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    for operation in list_operations() {
        // A deletion request ends its caller's session.
        school
            .app
            .execute_sql("UPDATE sessions SET revoked_at = NULL")
            .await;
        let mut request = SampleRequest::new(&school, &operation).await;
        request.client = &school.staff;

        let response = request.send().await;

        let is_admin_route = operation.get_access() == Access::Admin;
        assert_eq!(
            response.status == 403,
            is_admin_route,
            "{operation}: {response:?}"
        );
    }
}
