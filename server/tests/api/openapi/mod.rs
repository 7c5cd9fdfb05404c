//! Tests derived from the OpenAPI document, so that they cover every route, new ones included.

mod access;
mod document;
mod invalid_input;
mod sample_request;

use ledgerline_server::openapi::build_document;

#[test]
fn the_committed_document_matches_the_code() {
    let generated = build_document().to_pretty_json().unwrap();

    let is_current = include_str!("../../../openapi.json").trim_end() == generated;

    assert!(
        is_current,
        "openapi.json is stale: run `npm run generate:api`"
    );
}

#[test]
fn every_operation_has_a_tag() {
    for operation in document::list_operations() {
        assert!(operation.has_tag(), "{operation}");
    }
}
