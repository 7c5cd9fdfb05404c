//! The OpenAPI document, from which the app's API types are generated.
//!
//! An operation requires a bearer token unless it declares `security(())`. An admin-only
//! operation declares `security(("bearer" = ["admin"]))`. The handler's extractors enforce
//! access, and the integration tests check that they agree with these declarations.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, PathItem, Ref, ResponseBuilder};

use crate::config::DEFAULT_REQUEST_TIMEOUT;
use crate::error::ErrorBody;
use crate::live::{LiveAuthentication, LiveMessage};
use crate::router::collect_routes;

#[derive(OpenApi)]
#[openapi(
    info(title = "Ledgerline API"),
    security(("bearer" = [])),
    components(schemas(ErrorBody, LiveAuthentication, LiveMessage))
)]
struct BaseDocument;

pub fn build_document() -> openapi::OpenApi {
    let routes = collect_routes(DEFAULT_REQUEST_TIMEOUT);
    let mut document = BaseDocument::openapi().merge_from(routes.into_openapi());
    // utoipa emits an empty license for a package that declares none.
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme("bearer", bearer_scheme);
    document
        .paths
        .paths
        .values_mut()
        .for_each(add_error_responses);
    document
}

fn add_error_responses(path: &mut PathItem) {
    let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let response = ResponseBuilder::new()
        .description("An error")
        .content("application/json", content)
        .build();
    let operations = [
        &mut path.get,
        &mut path.post,
        &mut path.put,
        &mut path.patch,
        &mut path.delete,
    ];
    for operation in operations.into_iter().flatten() {
        let responses = &mut operation.responses.responses;
        responses.insert("default".to_owned(), response.clone().into());
    }
}
