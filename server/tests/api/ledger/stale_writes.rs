//! Writes from a screen that has not seen another admin's change.

use ledgerline_server::identity::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields};
use crate::support::TestResponse;

/// Applies `earlier_changes` as the admin Dana Lee, then sends `request` as the school's admin.
async fn patch_after_other_admin(
    school: &TestSchool,
    path: &str,
    earlier_changes: Value,
    request: Value,
) -> TestResponse {
    let other_admin = school.app.create_user("Dana Lee", Role::Admin).await;
    other_admin
        .patch(path, earlier_changes)
        .await
        .assert_success();
    school.admin.patch(path, request).await
}

#[track_caller]
fn assert_conflict(response: &TestResponse, field: &str, current_value: Value) {
    response.assert_error(409, "stale_state");
    assert_eq!(
        response.parse_body()["conflict"],
        json!({"field": field, "current_value": current_value, "changed_by_name": "Dana Lee"})
    );
}

#[sqlx::test]
async fn a_stale_closing_does_not_reopen_a_later_month(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let earlier = json!({"closed_through_date": "2026-01-31"});
    let request =
        json!({"closed_through_date": "2025-12-31", "expected_closed_through_date": null});

    let response = patch_after_other_admin(&school, "/settings", earlier.clone(), request).await;

    assert_conflict(&response, "closed_through_date", json!("2026-01-31"));
    assert_fields(&school.admin.get("/settings").await.json(), earlier);
}

#[sqlx::test]
async fn a_closing_conflicts_with_an_unseen_reopening(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .update_settings(json!({"closed_through_date": "2025-11-30"}))
        .await;
    let earlier = json!({"closed_through_date": null});
    let request =
        json!({"closed_through_date": "2025-12-31", "expected_closed_through_date": "2025-11-30"});

    let response = patch_after_other_admin(&school, "/settings", earlier, request).await;

    assert_conflict(&response, "closed_through_date", Value::Null);
}

#[sqlx::test]
async fn requesting_the_current_value_is_no_conflict(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let earlier = json!({"closed_through_date": "2025-12-31"});
    let request =
        json!({"closed_through_date": "2025-12-31", "expected_closed_through_date": null});

    let response = patch_after_other_admin(&school, "/settings", earlier, request).await;

    response.assert_success();
}

#[sqlx::test]
async fn a_stale_school_rename_conflicts(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let earlier = json!({"school_name": "Riverside"});
    let request = json!({"school_name": "Lakeside", "expected_school_name": "Music School"});

    let response = patch_after_other_admin(&school, "/settings", earlier, request).await;

    assert_conflict(&response, "school_name", json!("Riverside"));
}

#[sqlx::test]
async fn a_stale_category_rename_conflicts(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = format!("/categories/{}", school.get_category_id("Rent"));
    let request = json!({"name": "Hall", "expected_name": "Rent"});

    let response = patch_after_other_admin(&school, &path, json!({"name": "Lease"}), request).await;

    assert_conflict(&response, "name", json!("Lease"));
}

#[sqlx::test]
async fn a_stale_payment_method_rename_conflicts(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = format!("/payment-methods/{}", school.get_payment_method_id("Cash"));
    let request = json!({"name": "Notes", "expected_name": "Cash"});

    let response = patch_after_other_admin(&school, &path, json!({"name": "Till"}), request).await;

    assert_conflict(&response, "name", json!("Till"));
}

#[sqlx::test]
async fn changes_to_different_fields_both_apply(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = format!("/categories/{}", school.get_category_id("Rent"));
    let request = json!({"color": "teal", "expected_color": "amber"});

    let response = patch_after_other_admin(&school, &path, json!({"name": "Lease"}), request).await;

    assert_fields(&response.json(), json!({"name": "Lease", "color": "teal"}));
}

#[sqlx::test]
async fn a_stale_order_conflicts(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let other_admin = school.app.create_user("Dana Lee", Role::Admin).await;
    let category_ids = ["Rent", "Salary", "Marketing"].map(|name| school.get_category_id(name));
    let method_ids =
        ["Cash", "Card", "Bank transfer"].map(|name| school.get_payment_method_id(name));

    for (path, field, [first, second, third]) in [
        ("/categories/order", "category_ids", category_ids),
        ("/payment-methods/order", "payment_method_ids", method_ids),
    ] {
        let earlier = json!({field: [second, first, third]});
        other_admin.put(path, earlier).await.assert_success();
        let request = json!({
            field: [third, first, second],
            format!("expected_{field}"): [first, second, third],
        });

        let response = school.admin.put(path, request).await;

        assert_conflict(&response, field, json!([second, first, third]));
    }
}

#[sqlx::test]
async fn an_order_does_not_conflict_with_the_ids_that_it_omits(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let [rent, repairs] = ["Rent", "Repairs"].map(|name| school.get_category_id(name));
    let request =
        json!({"category_ids": [repairs, rent], "expected_category_ids": [rent, repairs]});

    let response = school.admin.put("/categories/order", request).await;

    response.assert_success();
}
