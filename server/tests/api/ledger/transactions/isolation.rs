//! Staff never read another user's transactions.

use serde_json::json;
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, get_path, list_numbers};
use crate::support::TODAY;

#[sqlx::test]
async fn another_users_transaction_is_indistinguishable_from_a_missing_one(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_approved(json!({})).await;

    let inaccessible = school.staff.get(&get_path(&transaction)).await;
    let missing = school
        .staff
        .get(&format!("/transactions/{}", uuid::Uuid::new_v4()))
        .await;

    inaccessible.assert_error(404, "not_found");
    assert_eq!(inaccessible.body, missing.body);
}

#[sqlx::test]
async fn staff_list_their_own_transactions_and_admins_list_all(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_pending(json!({})).await;
    school.create_approved(json!({})).await;

    assert_eq!(list_numbers(&school.staff, "").await, [1]);
    assert_eq!(list_numbers(&school.admin, "").await, [2, 1]);
}

#[sqlx::test]
async fn no_filter_widens_the_access_of_staff(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .create_approved(json!({"description": "Salary"}))
        .await;

    let creator_query = format!("created_by={}", school.admin.id);
    for query in [
        &creator_query,
        "q=salary",
        "q=45.50",
        "q=%231",
        "status=approved",
    ] {
        assert_eq!(list_numbers(&school.admin, query).await, [1], "{query}");
        assert!(
            list_numbers(&school.staff, query).await.is_empty(),
            "{query}"
        );
    }
}

#[sqlx::test]
async fn the_staff_dashboard_ignores_other_users(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let before = school.staff.get("/dashboard").await.json();

    for user in [&school.admin, &school.add_staff().await] {
        school
            .post_transaction(user, json!({"date": TODAY}))
            .await
            .assert_success();
    }

    assert_eq!(school.staff.get("/dashboard").await.json(), before);
}

#[sqlx::test]
async fn a_staff_report_ignores_other_users(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = "/reports?period=month&start=2026-03-01";
    let before = school.staff.get(path).await.json();

    for user in [&school.admin, &school.add_staff().await] {
        for date in ["2026-02-10", "2026-03-10"] {
            school
                .post_transaction(user, json!({"date": date}))
                .await
                .assert_success();
        }
    }

    assert_eq!(school.staff.get(path).await.json(), before);
}
